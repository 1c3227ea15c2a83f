import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from './Button';
import { Dialog } from './Dialog';

/** While `hasUnsavedChanges` is true, asks before any navigation action removes the screen. */
export function DiscardGuard({ hasUnsavedChanges }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  if (blockedAction === null) return null;

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <Dialog
      title="Leave without saving?"
      message="Your changes won’t be kept."
      dismissLabel="Keep editing"
      onDismiss={() => setBlockedAction(null)}
    >
      <Button variant="danger" label="Discard" onPress={discardChanges} />
    </Dialog>
  );
}
