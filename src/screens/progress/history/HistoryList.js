import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { CardHeader } from 'components/CardHeader';
import { ScrollBody } from 'components/ScrollBody';
import { Skeleton } from 'components/Skeleton';
import { StatusView } from 'components/StatusView';
import { Text } from 'components/Text';
import { createStyles } from 'context/ThemeContext';
import { selectIsHistoryLoaded } from 'store/persistence/slice';
import { RADIUS, SPACING } from 'theme/tokens';
import { groupBy } from 'utils/arrays';
import { getMonth } from 'utils/dates';
import { formatDate } from 'utils/format';

/** Returns a header item per month, followed by an item per record, newest first. */
function listItems(records) {
  const recordsByMonth = groupBy([...records].reverse(), ({ date }) => getMonth(date));
  return Object.entries(recordsByMonth).flatMap(([month, monthRecords]) => [
    { type: 'header', key: month, monthRecords },
    ...monthRecords.map((record, index) => ({
      type: 'record',
      key: record.id,
      record,
      isFirst: index === 0,
      isLast: index === monthRecords.length - 1,
    })),
  ]);
}

/**
 * Lists `records`, given oldest first, as one card per month. `Row` receives a `record`,
 * `describeMonth(records)` returns a month's caption, and `emptyState` holds StatusView's props.
 */
export function HistoryList({ records, Row, describeMonth, emptyState }) {
  const styles = useStyles();
  const isHistoryLoaded = useSelector(selectIsHistoryLoaded);
  const items = useMemo(() => listItems(records), [records]);

  if (!isHistoryLoaded || items.length === 0) {
    return (
      <ScrollBody>
        {isHistoryLoaded ? (
          <StatusView {...emptyState} />
        ) : (
          <Skeleton height={400} label="Loading your history" />
        )}
      </ScrollBody>
    );
  }

  function renderItem({ item }) {
    if (item.type === 'header') {
      return (
        <View style={styles.header}>
          <CardHeader title={formatDate(item.monthRecords[0].date, 'monthAndYear')}>
            <Text variant="secondary" color="textSecondary">
              {describeMonth(item.monthRecords)}
            </Text>
          </CardHeader>
        </View>
      );
    }
    return (
      <View style={[styles.row, item.isFirst && styles.firstRow, item.isLast && styles.lastRow]}>
        <View style={!item.isFirst && styles.divider}>
          <Row record={item.record} />
        </View>
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      // A new month is inserted above the first item, and has to appear on screen.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      tabIndex={0}
    />
  );
}

const useStyles = createStyles((colors) => ({
  content: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.lg },
  header: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
  row: { paddingHorizontal: SPACING.lg, backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
