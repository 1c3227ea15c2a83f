import { Fragment } from 'react';
import { useSelector } from 'react-redux';
import { Card } from 'components/Card';
import { Notice } from 'components/Notice';
import { selectCurrentDate } from 'store/app/slice';
import { selectMealSlots } from 'store/food/mealSelectors';
import { MealRow } from '../MealRow';

const GUIDANCE_ICONS = { first: 'cafe-outline', dinner: 'walk-outline', snack: 'moon-outline' };

export function MealSlotsCard({ date }) {
  const mealSlots = useSelector((state) => selectMealSlots(state, date));
  const isPast = date < useSelector(selectCurrentDate);

  return (
    <Card>
      {mealSlots.map((mealSlot, index) => (
        <Fragment key={mealSlot.slot}>
          <MealRow date={date} mealSlot={mealSlot} hasDivider={isPast && index > 0} />
          {mealSlot.meal && !isPast && (
            <Notice icon={GUIDANCE_ICONS[mealSlot.slot]} message={mealSlot.guidance} />
          )}
        </Fragment>
      ))}
    </Card>
  );
}
