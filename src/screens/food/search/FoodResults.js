import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import { useSelector } from 'react-redux';
import { CardHeader } from 'components/CardHeader';
import { Icon } from 'components/Icon';
import { ListGroup } from 'components/ListGroup';
import { ListRow } from 'components/ListRow';
import { StatusView } from 'components/StatusView';
import { hasFood } from 'content/foods';
import { createStyles } from 'context/ThemeContext';
import { searchFoods } from 'domain/foodSearch';
import { normalizeItemName } from 'domain/mealItems';
import { calculateNutrition } from 'domain/meals/nutrition';
import { selectRecentItems } from 'store/food/mealSelectors';
import { RADIUS, SPACING } from 'theme/tokens';
import { capitalizeText } from 'utils/format';
import { formatPortion } from '../foodTexts';

const NO_RESULTS_STATUS = {
  title: 'We couldn’t find that',
  message: 'Try a simpler word, such as “soup” or “biscuit”, or enter it from the packet.',
};
const NO_RECENT_ITEMS_STATUS = {
  title: 'What did you have?',
  message: 'Search everyday foods, drinks and dishes. What you add will wait here for next time.',
};

function createFoodRow(food) {
  const [{ label, grams }] = food.servings;
  return {
    name: food.name,
    description: `${formatPortion(calculateNutrition(food, grams).kcal)} · ${label}`,
    routeName: 'FoodAmount',
    params: { foodName: food.name, grams },
  };
}

function createRecentRow(item) {
  const { name, grams, kcal, proteinGrams } = item;
  // A typed or photographed item has no protein value, even if it shares a name with a table row.
  const isFromTable = hasFood(name) && grams !== null && proteinGrams !== undefined;
  return {
    name,
    description: formatPortion(kcal, grams),
    routeName: isFromTable ? 'FoodAmount' : 'QuickEntry',
    params: isFromTable ? { foodName: name, grams } : { item },
  };
}

/** The foods that match `query`; for a blank query, `header` and the recent foods. */
export function FoodResults({ query, header, onOpenEntry }) {
  const styles = useStyles();
  const listRef = useRef(null);
  const recentItems = useSelector(selectRecentItems);
  const text = normalizeItemName(query);
  const isSearching = text !== '';
  const rows = useMemo(
    () => (isSearching ? searchFoods(text).map(createFoodRow) : recentItems.map(createRecentRow)),
    [isSearching, text, recentItems],
  );

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [text]);

  const quickEntryRow = (
    <ListGroup>
      <ListRow
        icon="create-outline"
        title="Enter it yourself"
        description="Just a name and the calories"
        onPress={() => onOpenEntry('QuickEntry', { name: capitalizeText(text) })}
      />
    </ListGroup>
  );

  const renderRow = ({ item: row, index }) => (
    <View style={[styles.row, index === 0 && styles.first, row === rows.at(-1) && styles.last]}>
      <View style={index > 0 && styles.divider}>
        <ListRow
          title={row.name}
          description={row.description}
          trailing={<Icon name="add-circle-outline" color="primary" size={28} />}
          onPress={() => onOpenEntry(row.routeName, row.params)}
        />
      </View>
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.name}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        isSearching ? null : (
          <View style={styles.header}>
            {header}
            {quickEntryRow}
            {rows.length > 0 && <CardHeader title="Recent" />}
          </View>
        )
      }
      ListEmptyComponent={
        <View>
          <StatusView
            icon="search"
            {...(isSearching ? NO_RESULTS_STATUS : NO_RECENT_ITEMS_STATUS)}
          />
        </View>
      }
      ListFooterComponent={isSearching ? <View style={styles.footer}>{quickEntryRow}</View> : null}
    />
  );
}

const useStyles = createStyles((colors) => ({
  content: { paddingHorizontal: SPACING.page, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  footer: { paddingTop: SPACING.md },
  row: { paddingHorizontal: SPACING.lg, backgroundColor: colors.surface },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
