import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';
import { Button } from 'components/Button';
import { Dialog } from 'components/Dialog';
import { useAsyncAction } from 'hooks/useAsyncAction';
import { selectAccessLevel } from 'store/access';
import { selectUser } from 'store/account/slice';
import { completeSignIn, countUnsyncedChanges, selectHasOtherOwner } from 'store/account/thunks';
import { formatCount } from 'utils/format';

const FIRST_AUTH_ROUTE_NAMES = ['SignIn', 'SignUp'];

function describeConflict({ email, unsyncedCount }) {
  if (unsyncedCount === 0)
    return `The records on this phone belong to ${email}. They stay saved in that account, and switching clears them from this phone.`;
  return `This phone has ${formatCount(unsyncedCount, 'change')} not yet saved to ${email}. Switching clears this phone. To keep everything, go back and sign in with that address.`;
}

/**
 * Signs in with the `Session` that `requestSession(formValues)` resolves with. Returns the
 * `submission`, and a `warningDialog` to render, which appears when signing in would clear
 * another account's records from this phone.
 */
export function useAuthentication(requestSession, { isNewAccount = false } = {}) {
  const store = useStore();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { nextRoute = null } = useRoute().params ?? {};
  const [conflict, setConflict] = useState(null);

  async function signIn(session) {
    const stateBefore = store.getState();
    await dispatch(completeSignIn(session, { isNewAccount, nextRoute }));

    // A wipe or a new access level replaces the whole stack, this screen included.
    const isStackReplaced =
      selectHasOtherOwner(stateBefore, session.user) ||
      selectAccessLevel(stateBefore) !== selectAccessLevel(store.getState());
    if (isStackReplaced) return;

    const { routes } = navigation.getState();
    const firstAuthIndex = routes.findIndex(({ name }) => FIRST_AUTH_ROUTE_NAMES.includes(name));
    navigation.pop(routes.length - firstAuthIndex);
    if (nextRoute) navigation.navigate(nextRoute.name, nextRoute.params);
  }

  const submission = useAsyncAction(async (formValues) => {
    const session = await requestSession(formValues);
    if (selectHasOtherOwner(store.getState(), session.user)) {
      const unsyncedCount = await dispatch(countUnsyncedChanges());
      const { email } = selectUser(store.getState());
      const isConfirmed = await new Promise((resolve) =>
        setConflict({ email, unsyncedCount, resolve }),
      );
      setConflict(null);
      if (!isConfirmed) return;
    }
    await signIn(session);
  });

  const warningDialog = conflict && (
    <Dialog
      title="Switch account?"
      message={describeConflict(conflict)}
      dismissLabel="Go back"
      onDismiss={() => conflict.resolve(false)}
    >
      <Button variant="danger" label="Clear and switch" onPress={() => conflict.resolve(true)} />
    </Dialog>
  );

  return { submission, warningDialog };
}
