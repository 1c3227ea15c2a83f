import { View } from 'react-native';
import { createStyles } from 'context/ThemeContext';
import { RADIUS, SPACING } from 'theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A compact radio group for short `options`: `{ value, title, accessibilityLabel? }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="secondaryStrong" color={isSelected ? 'onPrimary' : 'text'} isCentered>
              {option.title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  selected: { backgroundColor: colors.primary },
}));
