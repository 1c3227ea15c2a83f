import { StyleSheet, View } from 'react-native';
import { SPACING } from 'theme/tokens';
import { toggleItem } from 'utils/arrays';
import { OptionCard } from './OptionCard';

// In both groups, each of `options` is a `value` plus the props of an OptionCard.

export function RadioGroup({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <OptionCard
          key={option.value}
          {...option}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

export function CheckboxGroup({ label, options, values, onChange }) {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <OptionCard
          key={option.value}
          {...option}
          role="checkbox"
          isSelected={values.includes(option.value)}
          onPress={() => onChange(toggleItem(values, option.value))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
});
