import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from 'components/Card';
import { CardHeader } from 'components/CardHeader';
import { ProgressBar } from 'components/ProgressBar';
import { Text } from 'components/Text';
import { selectAdherence } from 'store/progress/adherence';
import { SPACING } from 'theme/tokens';
import { formatCount, formatNumber } from 'utils/format';

const HABITS = {
  sessions: {
    title: 'Sessions',
    color: 'primary',
    formatTotal: (count) => `${formatNumber(count)} so far`,
  },
  calories: { title: 'Calorie target', color: 'steps' },
  window: { title: 'Eating window', color: 'fasting' },
  water: { title: 'Water', color: 'water' },
};

const formatDayCount = (count) => formatCount(count, 'day');

function HabitRow({ title, color, formatTotal = formatDayCount, metCount, totalCount }) {
  const hasScore = totalCount > 0;

  return (
    <View accessible style={styles.row}>
      <View style={styles.labels}>
        <Text variant="secondaryStrong">{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {hasScore ? `${formatNumber(metCount)} of ${formatTotal(totalCount)}` : 'Nothing yet'}
        </Text>
      </View>
      <ProgressBar fraction={hasScore ? metCount / totalCount : 0} color={color} />
    </View>
  );
}

export function AdherenceCard({ title, range }) {
  const adherence = useSelector((state) => selectAdherence(state, range));

  return (
    <Card>
      <CardHeader title={title} />
      {Object.entries(adherence).map(([habit, score]) => (
        <HabitRow key={habit} {...HABITS[habit]} {...score} />
      ))}
      <Text variant="secondary" color="textSecondary">
        Days with nothing logged are left out. Meals count once the day is over.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
