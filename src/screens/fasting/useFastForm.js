import { useState } from 'react';
import { useSelector } from 'react-redux';
import {
  getFastMinutes,
  getNextWindowOpening,
  isFastOverdue,
  MAX_FAST_DAYS,
  validateFast,
} from 'domain/fasting';
import { selectNow } from 'store/app/slice';
import { selectRecentFasts } from 'store/fasting/selectors';
import { selectPlanForDate } from 'store/programme/selectors';
import { getLocalDate, getLocalTime, getTimestamp } from 'utils/dates';

const ERROR_MESSAGES = {
  futureStart: 'That start is in the future. Choose an earlier time.',
  futureEnd: 'That end is in the future. Choose an earlier time.',
  endBeforeStart: 'A fast has to end after it starts. Check the days and times.',
  tooLong: `That’s more than ${MAX_FAST_DAYS} days. Check the start and end days.`,
  overlap: 'Those times overlap another fast. Change them, or edit that fast first.',
  skippedTime: 'The clocks went forward and skipped that time. Choose another.',
};

/** Holds a `dateTime`, `{ date, time }`. Until it is edited, `timestamp` is `defaultTimestamp`. */
function useDateTimeField(defaultTimestamp) {
  const [edited, onChange] = useState(null);
  if (edited === null) {
    const dateTime = defaultTimestamp && {
      date: getLocalDate(defaultTimestamp),
      time: getLocalTime(defaultTimestamp),
    };
    return { dateTime, timestamp: defaultTimestamp, isEdited: false, isSkipped: false, onChange };
  }

  const timestamp = getTimestamp(edited.date, edited.time);
  return {
    dateTime: edited,
    timestamp,
    isEdited: true,
    isSkipped: getLocalTime(timestamp) !== edited.time,
    onChange,
  };
}

/** Holds the edited times of `fast`. An overdue fast's end defaults to the next window opening. */
export function useFastForm(fast) {
  const now = useSelector(selectNow);
  const fasts = useSelector(selectRecentFasts);
  const plan = useSelector((state) => selectPlanForDate(state, fast.date));
  const start = useDateTimeField(fast.startedAt);
  const end = useDateTimeField(
    isFastOverdue(fast, now) ? getNextWindowOpening(plan, fast.startedAt) : fast.endedAt,
  );

  const times = { startedAt: start.timestamp, endedAt: end.timestamp };
  const errorCode =
    start.isSkipped || end.isSkipped
      ? 'skippedTime'
      : validateFast({ ...fast, ...times }, { fasts, now });

  return {
    start,
    end,
    times,
    isDirty: start.isEdited || end.isEdited,
    minutes: getFastMinutes(times, now),
    errorMessage: ERROR_MESSAGES[errorCode],
  };
}
