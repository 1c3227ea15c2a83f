import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { Notice } from 'components/Notice';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { StatusView } from 'components/StatusView';
import { showErrorToast, showToast } from 'components/Toast';
import { DEFAULT_PRODUCT_ID } from 'content/products';
import { useAsyncAction } from 'hooks/useAsyncAction';
import { selectIsSignedIn, selectIsSignInExpired } from 'store/account/slice';
import { deleteAccount } from 'store/account/thunks';
import { clearLocalData } from 'store/app/thunks';
import { selectEntitlement } from 'store/billing/slice';
import { openSubscriptionManagement } from 'store/billing/thunks';
import { describeError, isConnectionError } from 'utils/errors';

const DELETIONS = {
  account: {
    title: 'Delete your account?',
    message:
      'This erases your account, records and photos from our servers and from this phone. It can’t be undone, so export first if you’d like a copy.',
    confirmLabel: 'Delete everything',
    doneMessage: 'Your account has been deleted.',
    createAction: deleteAccount,
  },
  expiredSignIn: {
    title: 'You’re signed out',
    message:
      'To delete your account and everything on our servers, sign in first. Clearing this phone leaves your account as it is, and discards anything not yet synced.',
    confirmLabel: 'Clear this phone only',
    doneMessage: 'This phone is cleared. Your account still exists.',
    createAction: clearLocalData,
  },
  noAccount: {
    title: 'Delete your data?',
    message:
      'You have no account, so your answers and sessions are only on this phone. Deleting them can’t be undone.',
    confirmLabel: 'Delete everything',
    doneMessage: 'Your data has been deleted.',
    createAction: clearLocalData,
  },
};

function selectDeletionType(state) {
  if (selectIsSignedIn(state)) return 'account';
  return selectIsSignInExpired(state) ? 'expiredSignIn' : 'noAccount';
}

export function DeleteAccountScreen({ navigation }) {
  const dispatch = useDispatch();
  const deletionType = useSelector(selectDeletionType);
  const productId = useSelector(selectEntitlement)?.productId ?? DEFAULT_PRODUCT_ID;
  const { title, message, confirmLabel, doneMessage, createAction } = DELETIONS[deletionType];
  const { run, isPending, error } = useAsyncAction(async () => {
    await dispatch(createAction());
    showToast(doneMessage);
  });

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <>
          {error && (
            <Notice tone="danger" title="Deleting didn’t finish." message={describeError(error)} />
          )}
          {deletionType === 'expiredSignIn' && (
            <Button
              label="Sign in to delete everything"
              onPress={() =>
                navigation.navigate('SignIn', { nextRoute: { name: 'DeleteAccount' } })
              }
            />
          )}
          <Button
            variant="danger"
            label={isConnectionError(error) ? 'Retry' : confirmLabel}
            isLoading={isPending}
            onPress={run}
          />
          <Button
            variant="text"
            label="Keep my data"
            disabled={isPending}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <StatusView icon="trash-outline" tone="danger" title={title} message={message}>
        <Notice
          tone="notice"
          icon="card-outline"
          message="A subscription is cancelled separately, in the store. Deleting doesn’t stop payments."
          actionLabel="Open store subscriptions"
          onAction={() => dispatch(openSubscriptionManagement(productId)).catch(showErrorToast)}
        />
      </StatusView>
    </Screen>
  );
}
