import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { IconBadge } from 'components/IconBadge';
import { IconButton } from 'components/IconButton';
import { MealPlate } from 'components/plate/MealPlate';
import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { createStyles } from 'context/ThemeContext';
import { useLayout } from 'hooks/useLayout';
import { selectCurrentDate } from 'store/app/slice';
import { SPACING } from 'theme/tokens';
import { formatPortion, formatSlotHeading, formatSlotTime } from './foodTexts';
import { useMealActions } from './useMealActions';

const SLOT_ICONS = { first: 'sunny-outline', dinner: 'restaurant-outline', snack: 'moon-outline' };

// Not a toggle: a press on an eaten meal only offers Undo again, so a double tap cannot revert.
function MarkEatenButton({ date, mealSlot: { slot, name, log } }) {
  const styles = useStyles();
  const { markEaten } = useMealActions();

  return (
    <IconButton
      icon="checkmark"
      label={log ? `${name} eaten` : `Mark ${name.toLowerCase()} eaten`}
      color={log ? 'surface' : 'primary'}
      backgroundColor={log ? 'success' : 'transparent'}
      style={!log && styles.outlined}
      onPress={() => markEaten({ date, slot })}
    />
  );
}

/** One element of `selectMealSlots`. A slot without a meal shows only its time. */
export function MealRow({ date, mealSlot, hasDivider }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isLargeText, isNarrow } = useLayout();
  const currentDate = useSelector(selectCurrentDate);
  const { slot, name, meal, log } = mealSlot;

  if (!meal) {
    return (
      <View style={styles.row}>
        <IconBadge icon={SLOT_ICONS[slot]} size={40} />
        <Text>{formatSlotHeading(mealSlot)}</Text>
      </View>
    );
  }

  return (
    <View style={[styles.row, hasDivider && styles.divider]}>
      <Touchable
        style={[styles.row, styles.fill]}
        onPress={() => navigation.navigate('MealDetail', { date, slot })}
      >
        {!isLargeText && <MealPlate meal={meal} size={isNarrow ? 48 : 60} />}
        <View style={styles.fill}>
          <View style={styles.heading}>
            <Text variant="secondary" color="textSecondary">{`${name} · `}</Text>
            <Text variant="secondary" color="textSecondary">
              {formatSlotTime(mealSlot)}
            </Text>
          </View>
          <Text variant="bodyStrong">{meal.name}</Text>
          <Text variant="secondary" color="textSecondary">
            {formatPortion(meal.kcal, meal.portionGrams)}
          </Text>
        </View>
      </Touchable>
      {(log || date <= currentDate) && <MarkEatenButton date={date} mealSlot={mealSlot} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  divider: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.border },
  fill: { flex: 1 },
  // Wraps before a time range, not inside it.
  heading: { flexDirection: 'row', flexWrap: 'wrap' },
  outlined: { borderWidth: 2, borderColor: colors.primary },
}));
