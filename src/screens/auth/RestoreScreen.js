import { ActivityIndicator } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { Screen } from 'components/Screen';
import { StatusView } from 'components/StatusView';
import { useTheme } from 'context/ThemeContext';
import { selectIsOnline } from 'store/app/slice';
import { syncRequested } from 'store/sync/slice';
import { selectSyncStatus } from 'store/sync/statusSlice';
import { describeError } from 'utils/errors';
import { formatCount } from 'utils/format';
import { useSignOut } from './useSignOut';

function RestoreFailure({ errorCode, isRetrying }) {
  const dispatch = useDispatch();
  const { requestSignOut, isChecking, signOutDialog } = useSignOut();

  return (
    <Screen
      footer={
        <>
          <Button label="Retry" isLoading={isRetrying} onPress={() => dispatch(syncRequested())} />
          <Button variant="text" label="Sign out" isLoading={isChecking} onPress={requestSignOut} />
        </>
      }
    >
      <StatusView
        icon="cloud-offline-outline"
        tone="notice"
        title="Restoring has paused"
        message={`${describeError({ code: errorCode })} Your records are safe in your account.`}
      />
      {signOutDialog}
    </Screen>
  );
}

export function RestoreScreen() {
  const { colors } = useTheme();
  const isOnline = useSelector(selectIsOnline);
  const { errorCode, isSyncing, receivedCount } = useSelector(selectSyncStatus);
  if (errorCode || !isOnline)
    return <RestoreFailure errorCode={errorCode ?? 'network'} isRetrying={isSyncing} />;

  return (
    <Screen>
      <StatusView
        icon="cloud-download-outline"
        title="Restoring your records"
        message={
          receivedCount === 0
            ? 'This should only take a moment.'
            : `${formatCount(receivedCount, 'record')} so far.`
        }
      >
        <ActivityIndicator aria-label="Restoring" size="large" color={colors.primary} />
      </StatusView>
    </Screen>
  );
}
