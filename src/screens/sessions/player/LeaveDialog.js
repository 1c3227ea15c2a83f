import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from 'components/Button';
import { Dialog } from 'components/Dialog';
import { pausePlayback, resumePlayback } from 'domain/playback';

/** Pauses and asks before the Close button, Android's back or a notification leaves the Player. */
export function LeaveDialog({ onTransition }) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState(null);

  usePreventRemove(true, ({ data }) => {
    onTransition(pausePlayback);
    setPendingAction(data.action);
  });

  function leaveSession() {
    setPendingAction(null);
    navigation.dispatch(pendingAction);
  }

  function continueSession() {
    setPendingAction(null);
    onTransition(resumePlayback);
  }

  if (!pendingAction) return null;
  return (
    <Dialog
      title="Stop for now?"
      message="We’ll keep your place, so you can pick up where you left off."
      dismissLabel="Keep going"
      onDismiss={continueSession}
    >
      <Button label="Stop for now" onPress={leaveSession} />
    </Dialog>
  );
}
