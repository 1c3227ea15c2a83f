import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { ListRow } from 'components/ListRow';
import { ProgressRing } from 'components/ProgressRing';
import { Sheet } from 'components/Sheet';
import { scaleItem, sumItemKcal } from 'domain/mealItems';
import { useFormExit } from 'hooks/useFormExit';
import { selectMealSlot } from 'store/food/mealSelectors';
import { formatPortion } from '../foodTexts';
import { useMealActions } from '../useMealActions';

const PORTIONS = [
  { fraction: 0.75, title: 'Three quarters' },
  { fraction: 0.5, title: 'Half' },
  { fraction: 0.25, title: 'A quarter' },
];

function formatPartKcal(meal, fraction) {
  return formatPortion(sumItemKcal(meal.ingredients.map((item) => scaleItem(item, fraction))));
}

export function PartPortionSheet({ route }) {
  const { date, slot } = route.params;
  const { finishForm } = useFormExit();
  const { markEaten } = useMealActions();
  const { meal, log } = useSelector((state) => selectMealSlot(state, date, slot));

  return (
    <Sheet title="How much did you eat?">
      <View>
        {PORTIONS.map(({ fraction, title }) => (
          <ListRow
            key={fraction}
            leading={<ProgressRing fraction={fraction} size={40} strokeWidth={7} />}
            title={title}
            value={meal && !log && formatPartKcal(meal, fraction)}
            onPress={() => finishForm(() => markEaten({ date, slot, fraction }))}
          />
        ))}
      </View>
    </Sheet>
  );
}
