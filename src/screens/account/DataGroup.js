import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { ListGroup } from 'components/ListGroup';
import { ListRow } from 'components/ListRow';
import { showToast } from 'components/Toast';
import { useAsyncAction } from 'hooks/useAsyncAction';
import { useSignOut } from 'screens/auth/useSignOut';
import { exportData } from 'store/account/export';
import { selectIsSignedIn, selectUser } from 'store/account/slice';

export function DataGroup() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const hasAccount = useSelector(selectUser) !== null;
  const { requestSignOut, isChecking, signOutDialog } = useSignOut();

  const dataExport = useAsyncAction(async () => {
    try {
      const includesServerRecords = await dispatch(exportData());
      if (hasAccount && !includesServerRecords)
        showToast('We couldn’t reach your account, so the file has the records on this phone.');
    } catch {
      showToast('We couldn’t make the file. Check your phone has free space, then try again.');
    }
  });

  return (
    <>
      <ListGroup>
        <ListRow
          icon="share-outline"
          title="Export my data"
          value={dataExport.isPending && 'Preparing…'}
          onPress={dataExport.run}
        />
        {isSignedIn ? (
          <ListRow
            icon="log-out-outline"
            title="Sign out"
            value={isChecking && 'Syncing first…'}
            onPress={requestSignOut}
          />
        ) : (
          <ListRow
            icon="log-in-outline"
            title="Sign in"
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        <ListRow
          icon="trash-outline"
          title={hasAccount ? 'Delete account' : 'Delete my data'}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      {signOutDialog}
    </>
  );
}
