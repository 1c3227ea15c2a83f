import { Fragment } from 'react';
import { Share } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { Card } from 'components/Card';
import { CardHeader } from 'components/CardHeader';
import { ListGroup } from 'components/ListGroup';
import { ProgressBar } from 'components/ProgressBar';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { Text } from 'components/Text';
import { showErrorToast, showToast } from 'components/Toast';
import { formatShoppingList } from 'domain/meals/shoppingList';
import { selectCurrentDate } from 'store/app/slice';
import { resetShoppingList, selectShoppingList } from 'store/food/shoppingList';
import { selectShoppingChecks, shoppingChecksChanged } from 'store/food/shoppingListSlice';
import { countDaysBetween, DAYS_PER_WEEK } from 'utils/dates';
import { formatDate } from 'utils/format';
import { sumBy } from 'utils/numbers';
import { ShoppingRow } from './ShoppingRow';

function listUncheckedSections(sections) {
  return sections
    .map(({ aisle, items }) => ({ aisle, items: items.filter((item) => !item.isChecked) }))
    .filter(({ items }) => items.length > 0);
}

function countItems(sections) {
  return sumBy(sections, ({ items }) => items.length);
}

function NewListButton() {
  const dispatch = useDispatch();
  const checks = useSelector(selectShoppingChecks);

  function startNewList() {
    dispatch(resetShoppingList());
    showToast(`A new list for the next ${DAYS_PER_WEEK} days.`, {
      actionLabel: 'Undo',
      onAction: () => dispatch(shoppingChecksChanged(checks)),
    });
  }

  return <Button variant="text" icon="refresh" label="Start a new list" onPress={startNewList} />;
}

export function ShoppingListScreen() {
  const currentDate = useSelector(selectCurrentDate);
  const { endDate, sections } = useSelector(selectShoppingList);
  const dayCount = countDaysBetween(currentDate, endDate) + 1;
  const isShortened = dayCount < DAYS_PER_WEEK;
  const uncheckedSections = listUncheckedSections(sections);
  const itemCount = countItems(sections);
  const checkedCount = itemCount - countItems(uncheckedSections);
  const isComplete = checkedCount === itemCount;

  function shareList() {
    const title = `Shopping list up to ${formatDate(endDate, 'full')}`;
    Share.share({ message: formatShoppingList(uncheckedSections, title) }).catch(showErrorToast);
  }

  return (
    <Screen
      header={<ScreenHeader title="Shopping list" />}
      footer={
        <Button
          icon="share-outline"
          label={checkedCount > 0 ? 'Share what’s left' : 'Share the list'}
          disabled={isComplete}
          onPress={shareList}
        />
      }
    >
      <Card>
        <CardHeader title={dayCount === 1 ? 'Today' : `The next ${dayCount} days`}>
          <Text variant="secondaryStrong" color={isComplete ? 'success' : 'textSecondary'}>
            {isComplete ? 'You have everything' : `${checkedCount} of ${itemCount} ticked`}
          </Text>
        </CardHeader>
        <ProgressBar fraction={isComplete ? 1 : checkedCount / itemCount} color="success" />
        <Text variant="secondary" color="textSecondary">
          {`For your meals up to ${formatDate(endDate, 'full')}. Tick what you already have.`}
        </Text>
        {isShortened && <NewListButton />}
      </Card>
      {sections.map(({ aisle, items }) => (
        <Fragment key={aisle}>
          <CardHeader title={aisle} />
          <ListGroup>
            {items.map((item) => (
              <ShoppingRow key={item.id} {...item} />
            ))}
          </ListGroup>
        </Fragment>
      ))}
      {!isShortened && checkedCount > 0 && <NewListButton />}
    </Screen>
  );
}
