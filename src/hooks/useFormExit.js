import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Button } from 'components/Button';
import { Dialog } from 'components/Dialog';

/**
 * Controls how a form's screen is left. While `isDirty`, going back opens `discardDialog`, which the
 * screen renders. `finishForm(action)` runs `action` and goes back without asking; later calls do
 * nothing, so a double tap submits once. While `goToPreviousStep` is given, going back calls it.
 */
export function useFormExit(isDirty = false, { goToPreviousStep = null } = {}) {
  const navigation = useNavigation();
  const isFinishedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty || goToPreviousStep !== null, ({ data: { action } }) => {
    if (isFinishedRef.current) navigation.dispatch(action);
    else if (goToPreviousStep) goToPreviousStep();
    else setBlockedAction(action);
  });

  function finishForm(action) {
    if (isFinishedRef.current) return;
    isFinishedRef.current = true;
    action?.();
    navigation.goBack();
  }

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  const discardDialog = blockedAction && (
    <Dialog
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      dismissLabel="Keep editing"
      onDismiss={() => setBlockedAction(null)}
    >
      <Button variant="danger" label="Discard" onPress={discardChanges} />
    </Dialog>
  );

  return { finishForm, discardDialog };
}
