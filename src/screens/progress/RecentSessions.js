import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { CardHeader } from 'components/CardHeader';
import { ListGroup } from 'components/ListGroup';
import { selectSessionLogsInRange } from 'store/progress/selectors';
import { EmptyCard } from './EmptyCard';
import { SessionLogRow } from './history/SessionLogRow';

const RECENT_SESSION_COUNT = 3;

export function RecentSessions({ range }) {
  const navigation = useNavigation();
  const sessionLogs = useSelector((state) => selectSessionLogsInRange(state, range));
  const historyButton = (
    <Button
      label="All sessions"
      variant="text"
      onPress={() => navigation.navigate('SessionHistory')}
    />
  );

  if (sessionLogs.length === 0) {
    return (
      <EmptyCard
        icon="body-outline"
        title="Recent sessions"
        message="Each session you finish will appear here."
      >
        {historyButton}
      </EmptyCard>
    );
  }

  return (
    <>
      <CardHeader title="Recent sessions" />
      <ListGroup>
        {sessionLogs
          .slice(-RECENT_SESSION_COUNT)
          .reverse()
          .map((sessionLog) => (
            <SessionLogRow key={sessionLog.id} record={sessionLog} />
          ))}
        {historyButton}
      </ListGroup>
    </>
  );
}
