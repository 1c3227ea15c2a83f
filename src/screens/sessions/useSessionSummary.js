import { useSelector } from 'react-redux';
import { getSessionRemainingMinutes } from 'domain/playback';
import { calculateLoggedMinutes, calculateSessionMinutes } from 'domain/sessions';
import { selectNow } from 'store/app/slice';
import {
  selectEntryPlayback,
  selectSession,
  selectSessionLog,
  selectSessionStatus,
} from 'store/sessions/selectors';

function selectLengthText(state, entry) {
  const log = selectSessionLog(state, entry);
  if (log) return `${calculateLoggedMinutes(log)} min`;
  const playback = selectEntryPlayback(state, entry);
  return playback
    ? `${getSessionRemainingMinutes(playback, selectNow(state))} min left`
    : `${calculateSessionMinutes(selectSession(state, entry))} min`;
}

/** Returns the `session` of `entry`, its `status`, and its planned, remaining or logged length. */
export function useSessionSummary(entry) {
  return {
    session: useSelector((state) => selectSession(state, entry)),
    status: useSelector((state) => selectSessionStatus(state, entry)),
    lengthText: useSelector((state) => selectLengthText(state, entry)),
  };
}
