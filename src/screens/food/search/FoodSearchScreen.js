import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton } from 'components/IconButton';
import { Notice } from 'components/Notice';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { Text } from 'components/Text';
import { TextField } from 'components/TextField';
import { prepareFoodSearch } from 'domain/foodSearch';
import { useDateRollover } from 'hooks/useDateRollover';
import { selectCurrentDate } from 'store/app/slice';
import { selectDayTarget, selectEatenKcal } from 'store/food/selectors';
import { selectRecordsOnDate } from 'store/records/selectors';
import { SPACING } from 'theme/tokens';
import { formatDayTotal } from '../foodTexts';
import { LogDateCard } from '../LogDateCard';
import { FoodResults } from './FoodResults';

/** Takes the optional params `date` and `notice`, a sentence to show above the results. */
export function FoodSearchScreen({ navigation, route: { params } }) {
  const currentDate = useSelector(selectCurrentDate);
  const date = params?.date ?? currentDate;
  useDateRollover();
  const totalText = useSelector((state) =>
    formatDayTotal(selectEatenKcal(state, date), selectDayTarget(state, date)),
  );
  const logCount = useSelector((state) => selectRecordsOnDate(state, 'mealLogs', date).length);
  const [query, setQuery] = useState('');
  const [hasAddedFood, setHasAddedFood] = useState(false);

  // The screen stays open after a food is added, with an empty query for the next one.
  const [previous, setPrevious] = useState({ date, logCount });
  if (previous.date !== date || previous.logCount !== logCount) {
    setPrevious({ date, logCount });
    if (previous.date === date && previous.logCount < logCount) {
      setQuery('');
      setHasAddedFood(true);
    }
  }

  // The timeout lets the screen's transition start before the index blocks the JavaScript thread.
  useEffect(() => {
    const timeoutId = setTimeout(prepareFoodSearch);
    return () => clearTimeout(timeoutId);
  }, []);

  function openEntry(routeName, entryParams) {
    Keyboard.dismiss();
    navigation.navigate(routeName, { ...entryParams, date });
  }

  const doneButton = hasAddedFood && (
    <IconButton
      icon="checkmark"
      label="Done"
      color="onPrimary"
      backgroundColor="primary"
      onPress={navigation.goBack}
    />
  );
  const clearButton = query !== '' && (
    <IconButton
      icon="close-circle"
      label="Clear the search"
      color="textSecondary"
      backgroundColor="transparent"
      onPress={() => setQuery('')}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader title="Add food" action={doneButton}>
          <Text variant="secondary" color="textSecondary" isCentered>
            {totalText}
          </Text>
        </ScreenHeader>
      }
    >
      <TextField
        aria-label="Search foods and drinks"
        placeholder="Search foods"
        value={query}
        onChangeText={setQuery}
        autoCorrect={false}
        enterKeyHint="search"
        accessory={clearButton}
        style={styles.field}
      />
      <FoodResults
        query={query}
        onOpenEntry={openEntry}
        header={
          <View style={styles.header}>
            {params?.notice ? <Notice tone="notice" message={params.notice} /> : null}
            <LogDateCard
              date={date}
              onChange={(nextDate) => navigation.setParams({ date: nextDate })}
            />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.page, paddingVertical: SPACING.xs },
  header: { gap: SPACING.md },
});
