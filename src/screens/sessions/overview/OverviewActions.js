import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { Dialog } from 'components/Dialog';
import { Notice } from 'components/Notice';
import { selectPlaybackId } from 'store/sessions/selectors';
import { playbackRemoved } from 'store/sessions/slice';
import { formatDate } from 'utils/format';
import { useSessionNavigation } from '../useSessionNavigation';

function RestartButton({ playbackId }) {
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button variant="text" label="Change or start again" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <Dialog
          title="Back to the beginning?"
          message="You’ll lose your place, and can adjust the session before you start again."
          dismissLabel="Keep my place"
          onDismiss={() => setIsConfirming(false)}
        >
          <Button
            variant="danger"
            label="Back to the beginning"
            onPress={() => dispatch(playbackRemoved(playbackId))}
          />
        </Dialog>
      )}
    </>
  );
}

export function OverviewActions({ entry, status }) {
  const playbackId = useSelector((state) => selectPlaybackId(state, entry));
  const { openPlayer } = useSessionNavigation(entry);

  if (playbackId) {
    return (
      <>
        <Button icon="play" label="Resume" onPress={openPlayer} />
        <RestartButton playbackId={playbackId} />
      </>
    );
  }
  if (status === 'upcoming') {
    const weekday = formatDate(entry.scheduledDate, 'weekday');
    return <Notice icon="calendar-outline" message={`This will be ready for you on ${weekday}.`} />;
  }
  if (status === 'done') {
    return <Button variant="secondary" icon="refresh" label="Do it again" onPress={openPlayer} />;
  }
  return <Button icon="play" label="Start" onPress={openPlayer} />;
}
