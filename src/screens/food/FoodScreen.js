import { useState } from 'react';
import { useSelector } from 'react-redux';
import { IconButton } from 'components/IconButton';
import { Screen } from 'components/Screen';
import { ScreenTitle } from 'components/ScreenTitle';
import { Skeleton } from 'components/Skeleton';
import { PhotoDraftList } from 'screens/photo/PhotoDraftList';
import { selectCurrentDate } from 'store/app/slice';
import { selectIsDayLoaded } from 'store/food/mealSelectors';
import { selectIsFoodSetUp } from 'store/food/selectors';
import { ExtraLogsCard } from './day/ExtraLogsCard';
import { MealSlotsCard } from './day/MealSlotsCard';
import { TargetCard } from './day/TargetCard';
import { WeekStrip } from './day/WeekStrip';
import { SetupPrompt } from './setup/SetupPrompt';

/** Returns the selected date and its setter. A selection expires when `currentDate` changes. */
function useSelectedDate(currentDate) {
  const [selection, setSelection] = useState(null);
  return [
    selection?.currentDate === currentDate ? selection.date : currentDate,
    (date) => setSelection({ date, currentDate }),
  ];
}

export function FoodScreen({ navigation }) {
  const currentDate = useSelector(selectCurrentDate);
  const [date, setDate] = useSelectedDate(currentDate);
  const isSetUp = useSelector(selectIsFoodSetUp);
  const isLoaded = useSelector((state) => selectIsDayLoaded(state, date));
  const isFuture = date > currentDate;

  const actions = (
    <>
      {isSetUp && (
        <IconButton
          icon="basket-outline"
          label="Shopping list"
          onPress={() => navigation.navigate('ShoppingList')}
        />
      )}
      <IconButton
        icon="camera-outline"
        label="Log a meal from a photo"
        onPress={() => navigation.navigate('PhotoSource', { date: isFuture ? currentDate : date })}
      />
    </>
  );

  return (
    <Screen>
      <ScreenTitle title="Food" actions={actions} />
      {isSetUp ? (
        <WeekStrip date={date} currentDate={currentDate} onChange={setDate} />
      ) : (
        <SetupPrompt />
      )}
      {isLoaded ? (
        <>
          {isSetUp && <TargetCard date={date} />}
          <PhotoDraftList />
          <MealSlotsCard date={date} />
          <ExtraLogsCard date={date} canAdd={!isFuture} />
        </>
      ) : (
        <Skeleton height={360} label="Loading this day" />
      )}
    </Screen>
  );
}
