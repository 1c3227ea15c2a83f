import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from 'components/Button';
import { Dialog } from 'components/Dialog';
import { showErrorToast } from 'components/Toast';
import { useAsyncAction } from 'hooks/useAsyncAction';
import { countUnsyncedChanges, signOut } from 'store/account/thunks';
import { formatCount } from 'utils/format';

function SignOutDialog({ unsyncedCount, onDismiss }) {
  const dispatch = useDispatch();
  const confirmation = useAsyncAction(() => dispatch(signOut()).catch(showErrorToast));
  const hasUnsyncedChanges = unsyncedCount > 0;

  return (
    <Dialog
      title="Sign out?"
      message={
        hasUnsyncedChanges
          ? `This phone has ${formatCount(unsyncedCount, 'change')} not yet saved to your account. Signing out now discards anything unsaved.`
          : 'Your records are saved to your account. Signing out clears them from this phone until you sign in again.'
      }
      dismissLabel="Stay signed in"
      onDismiss={onDismiss}
    >
      <Button
        variant={hasUnsyncedChanges ? 'danger' : 'primary'}
        label={hasUnsyncedChanges ? 'Discard and sign out' : 'Sign out'}
        isLoading={confirmation.isPending}
        onPress={confirmation.run}
      />
    </Dialog>
  );
}

/** `requestSignOut` syncs, then opens `signOutDialog`, which the caller renders. */
export function useSignOut() {
  const dispatch = useDispatch();
  const [unsyncedCount, setUnsyncedCount] = useState(null);
  const check = useAsyncAction(() =>
    dispatch(countUnsyncedChanges()).then(setUnsyncedCount, showErrorToast),
  );

  return {
    requestSignOut: check.run,
    isChecking: check.isPending,
    signOutDialog: unsyncedCount !== null && (
      <SignOutDialog unsyncedCount={unsyncedCount} onDismiss={() => setUnsyncedCount(null)} />
    ),
  };
}
