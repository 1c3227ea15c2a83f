import { useSelector } from 'react-redux';
import {
  selectIsFastingEnabled,
  selectRunningFast,
  selectWindowCountdown,
} from 'store/fasting/selectors';
import { getLocalTime } from 'utils/dates';
import { formatMinutes, formatTime } from 'utils/format';

function selectCaption(state) {
  const { isWindowOpen, edgeAt } = selectWindowCountdown(state);
  if (!selectIsFastingEnabled(state) || (isWindowOpen && selectRunningFast(state))) {
    return `until ${formatTime(getLocalTime(edgeAt))}`;
  }
  return isWindowOpen ? 'until you fast' : 'until you eat';
}

/** Returns the countdown to the next edge of the eating window: its `title` and its `ring` props. */
export function useFastingRing() {
  const { fraction, remainingMinutes } = useSelector(selectWindowCountdown);
  const isFastingEnabled = useSelector(selectIsFastingEnabled);
  const caption = useSelector(selectCaption);

  return {
    title: isFastingEnabled ? 'Fasting' : 'Meal times',
    ring: { color: 'fasting', fraction, value: formatMinutes(remainingMinutes), caption },
  };
}
