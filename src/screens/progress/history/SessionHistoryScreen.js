import { useSelector } from 'react-redux';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { selectAllRecords } from 'store/records/selectors';
import { formatCount } from 'utils/format';
import { HistoryList } from './HistoryList';
import { SessionLogRow } from './SessionLogRow';

const EMPTY_STATE = {
  icon: 'body-outline',
  title: 'No sessions yet',
  message: 'Start your release from Today. Each session you finish will be listed here.',
};

export function SessionHistoryScreen() {
  const sessionLogs = useSelector((state) => selectAllRecords(state, 'sessionLogs'));

  return (
    <Screen isScrollable={false} header={<ScreenHeader title="Your sessions" />}>
      <HistoryList
        records={sessionLogs}
        Row={SessionLogRow}
        describeMonth={(monthLogs) => formatCount(monthLogs.length, 'session')}
        emptyState={EMPTY_STATE}
      />
    </Screen>
  );
}
