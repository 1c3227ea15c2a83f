import { View } from 'react-native';
import { Card } from 'components/Card';
import { IconButton } from 'components/IconButton';
import { LiveText } from 'components/LiveText';
import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { createStyles } from 'context/ThemeContext';
import { useLayout } from 'hooks/useLayout';
import { SIZE, SPACING } from 'theme/tokens';
import { addDays, DAYS_PER_WEEK, getWeekStartDate, listDates } from 'utils/dates';
import { formatDate, formatNumber } from 'utils/format';

const DAY_CIRCLE_SIZE = 38;
// Seven 48-point targets do not fit a narrow window, which shows the days around the chosen one.
const FULL_WEEK_MIN_WIDTH = DAYS_PER_WEEK * SIZE.touchTarget + 2 * SPACING.md;
const NARROW_ADJACENT_DAY_COUNT = 2;

function listVisibleDates(date, isNarrow) {
  if (isNarrow)
    return listDates(
      addDays(date, -NARROW_ADJACENT_DAY_COUNT),
      addDays(date, NARROW_ADJACENT_DAY_COUNT),
    );
  const startDate = getWeekStartDate(date);
  return listDates(startDate, addDays(startDate, DAYS_PER_WEEK - 1));
}

function DayButton({ date, isSelected, isToday, onPress }) {
  const styles = useStyles();
  const dayOfMonth = Number(date.split('-').at(-1));

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDate(date, 'full')}${isToday ? ', today' : ''}`}
      onPress={onPress}
      style={styles.day}
    >
      <Text variant="label" color={isToday ? 'primary' : 'textSecondary'}>
        {formatDate(date, 'shortWeekday')}
      </Text>
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          variant="secondaryStrong"
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={1.3}
        >
          {formatNumber(dayOfMonth)}
        </Text>
      </View>
    </Touchable>
  );
}

/** Chooses `date` from its calendar week, with buttons for the adjacent weeks and `currentDate`. */
export function WeekStrip({ date, currentDate, onChange }) {
  const styles = useStyles();
  const isNarrow = useLayout().width < FULL_WEEK_MIN_WIDTH;

  return (
    <Card style={[styles.card, !isNarrow && styles.fullWeek]}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label="Previous week"
          color="primary"
          backgroundColor="transparent"
          onPress={() => onChange(addDays(date, -DAYS_PER_WEEK))}
        />
        <View style={styles.title}>
          <LiveText variant="secondaryStrong">
            {date === currentDate ? `Today, ${formatDate(date)}` : formatDate(date, 'short')}
          </LiveText>
          {date !== currentDate && (
            <Touchable onPress={() => onChange(currentDate)} style={styles.link}>
              <Text variant="secondaryStrong" color="primary">
                Back to today
              </Text>
            </Touchable>
          )}
        </View>
        <IconButton
          icon="chevron-forward"
          label="Next week"
          color="primary"
          backgroundColor="transparent"
          onPress={() => onChange(addDays(date, DAYS_PER_WEEK))}
        />
      </View>
      <View role="radiogroup" aria-label="Day" style={styles.row}>
        {listVisibleDates(date, isNarrow).map((weekDate) => (
          <DayButton
            key={weekDate}
            date={weekDate}
            isSelected={weekDate === date}
            isToday={weekDate === currentDate}
            onPress={() => onChange(weekDate)}
          />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: 0, paddingHorizontal: 0, paddingTop: 0, paddingBottom: SPACING.md },
  // The card may extend into the page margins to fit all seven targets.
  fullWeek: { alignSelf: 'center', width: '100%', minWidth: DAYS_PER_WEEK * SIZE.touchTarget },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.md,
  },
  link: { justifyContent: 'center' },
  day: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  circle: {
    width: DAY_CIRCLE_SIZE,
    height: DAY_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DAY_CIRCLE_SIZE / 2,
    backgroundColor: colors.surfaceMuted,
  },
  today: { borderWidth: 2, borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
}));
