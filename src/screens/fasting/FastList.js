import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon } from 'components/Icon';
import { ListRow } from 'components/ListRow';
import { Notice } from 'components/Notice';
import { createStyles } from 'context/ThemeContext';
import { getFastMinutes, listFinishedFasts } from 'domain/fasting';
import { selectCurrentDate, selectNow } from 'store/app/slice';
import { selectOverdueFast, selectRecentFasts, selectRunningFast } from 'store/fasting/selectors';
import { getLocalDate, getLocalTime } from 'utils/dates';
import {
  formatDate,
  formatMinutes,
  formatRelativeDate,
  formatTime,
  formatTimeRange,
} from 'utils/format';

const MAX_FINISHED_FAST_COUNT = 3;

function FastRow({ fast, onPress }) {
  const styles = useStyles();
  const now = useSelector(selectNow);
  const currentDate = useSelector(selectCurrentDate);
  const isRunning = fast.endedAt === null;
  const duration = formatMinutes(getFastMinutes(fast, now));
  const startTime = getLocalTime(fast.startedAt);
  const times = isRunning
    ? `from ${formatTime(startTime)}`
    : formatTimeRange(startTime, getLocalTime(fast.endedAt));

  return (
    <View style={styles.row}>
      <ListRow
        icon={isRunning ? 'moon' : 'checkmark-circle-outline'}
        title={isRunning ? `Fasting for ${duration}` : `Fasted for ${duration}`}
        description={`${formatRelativeDate(getLocalDate(fast.startedAt), currentDate)}, ${times}`}
        trailing={<Icon name="create-outline" color="primary" />}
        accessibilityHint="Edit the times"
        onPress={onPress}
      />
    </View>
  );
}

/** The question about an overdue fast, the running fast and the last finished ones. */
export function FastList() {
  const navigation = useNavigation();
  const overdueFast = useSelector(selectOverdueFast);
  const runningFast = useSelector(selectRunningFast);
  const finishedFasts = listFinishedFasts(useSelector(selectRecentFasts))
    .slice(-MAX_FINISHED_FAST_COUNT)
    .reverse();
  const fasts = runningFast ? [runningFast, ...finishedFasts] : finishedFasts;
  const editFast = ({ id, date }) => navigation.navigate('FastEdit', { id, date });

  return (
    <>
      {overdueFast && (
        <Notice
          tone="notice"
          icon="help-circle-outline"
          title="When did your fast end?"
          message={`It started on ${formatDate(overdueFast.date, 'full')} and has no end time yet.`}
          actionLabel="Set the end time"
          onAction={() => editFast(overdueFast)}
        />
      )}
      {fasts.length > 0 && (
        <View>
          {fasts.map((fast) => (
            <FastRow key={fast.id} fast={fast} onPress={() => editFast(fast)} />
          ))}
        </View>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  row: { borderTopWidth: 1, borderTopColor: colors.border },
}));
