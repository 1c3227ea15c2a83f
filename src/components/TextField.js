import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { createStyles, useTheme } from 'context/ThemeContext';
import { RADIUS, SIZE, SPACING } from 'theme/tokens';
import { getMaxFontScale, TEXT_VARIANTS } from 'theme/typography';
import { FieldError } from './FieldError';
import { Text } from './Text';

/** A labelled input with an optional `unit`, `accessory` element, `hint` and `error` message. */
export function TextField({
  label,
  unit,
  accessory,
  hint,
  error,
  isInvalid = Boolean(error),
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={[styles.field, style]}>
      {label && <Text variant="secondaryStrong">{label}</Text>}
      <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={getMaxFontScale('body')}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={styles.input}
          {...inputProps}
        />
        {unit && (
          <Text color="textSecondary" style={styles.unit}>
            {unit}
          </Text>
        )}
        {accessory}
      </View>
      <FieldError message={error} />
      {hint && !error && (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const BORDER_WIDTH = 2;

const useStyles = createStyles((colors) => ({
  field: { gap: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.card,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.button - 2 * BORDER_WIDTH,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.text,
    // The box's border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: { flexShrink: 0, paddingRight: SPACING.lg },
}));
