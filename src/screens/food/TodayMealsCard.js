import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { Card } from 'components/Card';
import { CardHeader } from 'components/CardHeader';
import { Text } from 'components/Text';
import { getWindowClose } from 'domain/eatingWindow';
import { selectCurrentDate } from 'store/app/slice';
import { selectMealSlots } from 'store/food/mealSelectors';
import { selectIsFoodSetUp } from 'store/food/selectors';
import { selectCurrentPlan } from 'store/programme/selectors';
import { formatTimeRange } from 'utils/format';
import { MealRow } from './MealRow';

export function TodayMealsCard() {
  const navigation = useNavigation();
  const date = useSelector(selectCurrentDate);
  const plan = useSelector(selectCurrentPlan);
  const isSetUp = useSelector(selectIsFoodSetUp);
  const mealSlots = useSelector((state) => selectMealSlots(state, date));

  return (
    <Card>
      <CardHeader title="Meals">
        <Text variant="secondary" color="textSecondary">
          {formatTimeRange(plan.windowStart, getWindowClose(plan))}
        </Text>
      </CardHeader>
      {mealSlots.map((mealSlot, index) => (
        <MealRow key={mealSlot.slot} date={date} mealSlot={mealSlot} hasDivider={index > 0} />
      ))}
      {!isSetUp && (
        <>
          <Text variant="secondary" color="textSecondary">
            Answer a few quick questions and we’ll portion each meal for you.
          </Text>
          <Button
            variant="secondary"
            label="Set up my meals"
            onPress={() => navigation.navigate('FoodSetup')}
          />
        </>
      )}
    </Card>
  );
}
