import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useLayout } from 'hooks/useLayout';
import { SPACING } from 'theme/tokens';
import { describeAcceptedRange, parseQuantity, UNITS } from 'utils/units';
import { FieldError } from './FieldError';
import { Text } from './Text';
import { TextField } from './TextField';

/**
 * A validated number field for `unit`, a key of UNITS; stones and feet have two inputs. The form
 * value is one text per input: create it with `getQuantityTexts`, read it with `parseQuantity`.
 */
export function QuantityField({
  control,
  name,
  label,
  unit,
  onChangeTexts,
  autoFocus,
  style,
  ...inputProps
}) {
  const { isLargeText } = useLayout();
  const {
    field: { ref, value: texts, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control,
    name,
    rules: {
      validate: (value) => parseQuantity(value, unit) !== null || describeAcceptedRange(unit),
    },
  });
  const { parts } = UNITS[unit];

  function changeText(changedIndex, text) {
    const nextTexts = parts.map((_, index) => (index === changedIndex ? text : texts[index]));
    onChange(nextTexts);
    onChangeTexts?.(nextTexts);
  }

  return (
    <View style={[styles.field, style]}>
      <Text variant="secondaryStrong">{label}</Text>
      <View style={[styles.inputs, !isLargeText && styles.row]}>
        {parts.map((part, index) => (
          <TextField
            key={part.symbol}
            ref={index === 0 ? ref : undefined}
            autoFocus={autoFocus && index === 0}
            aria-label={`${label} in ${part.name}`}
            inputMode="decimal"
            enterKeyHint="done"
            selectTextOnFocus
            unit={part.symbol}
            value={texts[index]}
            isInvalid={Boolean(error)}
            onChangeText={(text) => changeText(index, text)}
            onBlur={onBlur}
            style={!isLargeText && styles.rowInput}
            {...inputProps}
          />
        ))}
      </View>
      <FieldError message={error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  inputs: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  rowInput: { flex: 1 },
});
