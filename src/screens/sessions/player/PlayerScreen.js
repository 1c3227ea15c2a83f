import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { StatusView } from 'components/StatusView';
import { isPlaybackFinished } from 'domain/playback';
import { selectLatestRecord } from 'store/records/selectors';
import { selectPlayback } from 'store/sessions/slice';
import { Player } from './Player';

function selectPlaybackLog(state, playbackId) {
  if (selectPlayback(state, playbackId)) return undefined;
  return selectLatestRecord(state, 'sessionLogs', ({ id }) => id === playbackId);
}

/** Route param: `playbackId`. After the free session, the paywall has already replaced the stack. */
export function PlayerScreen({ navigation, route }) {
  const { playbackId } = route.params;
  const playback = useSelector((state) => selectPlayback(state, playbackId));
  const log = useSelector((state) => selectPlaybackLog(state, playbackId));
  const logDate = log?.date;

  useEffect(() => {
    if (!logDate) return;
    const [tabsRoute] = navigation.getState().routes;
    const doneRoute = { name: 'SessionDone', params: { id: playbackId, date: logDate } };
    navigation.reset({ index: 1, routes: [tabsRoute, doneRoute] });
  }, [logDate, navigation, playbackId]);

  if (playback && !isPlaybackFinished(playback)) {
    return <Player key={playbackId} playbackId={playbackId} playback={playback} />;
  }
  if (playback || log) return <Screen />;

  // Reached from the notification of a session that has since been discarded.
  return (
    <Screen header={<ScreenHeader dismissType="close" />}>
      <StatusView
        icon="time-outline"
        title="That session has ended"
        message="You’ll find your next one on Today."
      />
    </Screen>
  );
}
