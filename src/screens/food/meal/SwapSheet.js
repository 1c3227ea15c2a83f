import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Icon } from 'components/Icon';
import { ListRow } from 'components/ListRow';
import { MealPlate } from 'components/plate/MealPlate';
import { Sheet } from 'components/Sheet';
import { Text } from 'components/Text';
import { showToast } from 'components/Toast';
import { useFormExit } from 'hooks/useFormExit';
import { selectMealSlot, selectSwapOptions } from 'store/food/mealSelectors';
import { swapMeal } from 'store/food/thunks';
import { formatMinutes } from 'utils/format';
import { formatPortion } from '../foodTexts';

export function SwapSheet({ route }) {
  const { date, slot } = route.params;
  const dispatch = useDispatch();
  const { finishForm } = useFormExit();
  const { name, meal } = useSelector((state) => selectMealSlot(state, date, slot));
  const options = useSelector((state) => selectSwapOptions(state, date, slot));

  function undoSwap() {
    const isRestored = dispatch(swapMeal({ date, slot, mealId: meal.mealId }));
    if (!isRestored) showToast('Your meals have changed since, so that swap stays.');
  }

  function applySwap(option) {
    dispatch(swapMeal({ date, slot, mealId: option.mealId }));
    showToast(`Swapped to ${option.name}.`, { actionLabel: 'Undo', onAction: undoSwap });
  }

  return (
    <Sheet title={`Swap ${name.toLowerCase()}`}>
      <Text variant="secondary" color="textSecondary">
        {options.length > 0
          ? 'Each is portioned for this day. Meals from the day before or after are left out.'
          : 'This meal is marked as eaten, so it can’t be swapped.'}
      </Text>
      <View>
        {options.map((option) => (
          <ListRow
            key={option.mealId}
            leading={<MealPlate meal={option} size={60} />}
            title={option.name}
            description={`${formatPortion(option.kcal)} · ${formatMinutes(option.minutes)}`}
            trailing={<Icon name="swap-horizontal-outline" color="primary" size={20} />}
            onPress={() => finishForm(() => applySwap(option))}
          />
        ))}
      </View>
    </Sheet>
  );
}
