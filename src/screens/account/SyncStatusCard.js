import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { ListGroup } from 'components/ListGroup';
import { ListRow } from 'components/ListRow';
import { selectUser } from 'store/account/slice';
import { selectCurrentDate, selectIsOnline } from 'store/app/slice';
import { selectPendingEntries } from 'store/records/selectors';
import { selectSyncState, syncRequested } from 'store/sync/slice';
import { selectSyncStatus } from 'store/sync/statusSlice';
import { getLocalDate, getLocalTime } from 'utils/dates';
import { formatCount, formatDate, formatTime } from 'utils/format';

function selectLastSyncText(state) {
  const { lastSyncedAt } = selectSyncState(state);
  if (lastSyncedAt === null) return 'Not synced yet.';
  const date = getLocalDate(lastSyncedAt);
  const dateText = date === selectCurrentDate(state) ? 'today' : `on ${formatDate(date)}`;
  return `Last synced ${dateText} at ${formatTime(getLocalTime(lastSyncedAt))}.`;
}

function selectProblemText(state) {
  const { errorCode, rejectedCount } = selectSyncStatus(state);
  if (!selectIsOnline(state)) return 'You’re offline.';
  if (errorCode !== null) return 'We couldn’t reach your account.';
  return rejectedCount > 0
    ? `${formatCount(rejectedCount, 'record')} could only be kept on this phone.`
    : null;
}

export function SyncStatusCard() {
  const dispatch = useDispatch();
  const { email } = useSelector(selectUser);
  const { isSyncing } = useSelector(selectSyncStatus);
  const pendingCount = useSelector((state) => selectPendingEntries(state).length);
  const lastSyncText = useSelector(selectLastSyncText);
  const problemText = useSelector(selectProblemText);

  return (
    <ListGroup>
      <ListRow icon="mail-outline" title="Signed in as" description={email} />
      <ListRow
        icon={problemText ? 'cloud-offline-outline' : 'cloud-done-outline'}
        title={
          pendingCount === 0
            ? 'All changes saved'
            : `${formatCount(pendingCount, 'change')} waiting`
        }
        description={problemText ? `${problemText} ${lastSyncText}` : lastSyncText}
      />
      {problemText && (
        <Button
          variant="text"
          label="Retry"
          isLoading={isSyncing}
          onPress={() => dispatch(syncRequested())}
        />
      )}
    </ListGroup>
  );
}
