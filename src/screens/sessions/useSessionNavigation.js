import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { selectHasSeenStopSigns } from 'store/sessions/slice';
import { playSession } from 'store/sessions/thunks';

/** Returns the functions that open the screens of a Session or ScheduledSession. */
export function useSessionNavigation({ sessionType, scheduledDate }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const hasSeenStopSigns = useSelector(selectHasSeenStopSigns);
  const entry = { sessionType, scheduledDate };

  return {
    openOverview: () => navigation.navigate('SessionOverview', entry),
    openExercise: (blockIndex) => navigation.navigate('Exercise', { entry, blockIndex }),
    /** Starts or resumes the session. Before the first one, the signs to stop come first. */
    openPlayer() {
      if (hasSeenStopSigns) {
        navigation.navigate('Player', { playbackId: dispatch(playSession(entry)) }, { pop: true });
      } else {
        navigation.navigate('StopSigns', { entry });
      }
    },
  };
}
