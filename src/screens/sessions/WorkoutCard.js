import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { IconBadge } from 'components/IconBadge';
import { ListGroup } from 'components/ListGroup';
import { ListRow } from 'components/ListRow';
import { selectCurrentDate } from 'store/app/slice';
import { selectDaySessions } from 'store/sessions/selectors';
import { SessionCard } from './SessionCard';

/** Today's session after the release, or the rest day. */
export function WorkoutCard() {
  const navigation = useNavigation();
  const [, entry] = useSelector((state) => selectDaySessions(state, selectCurrentDate(state)));
  if (entry) return <SessionCard entry={entry} />;

  return (
    <ListGroup>
      <ListRow
        leading={<IconBadge icon="leaf-outline" tone="success" />}
        title="Rest day"
        description="Just your release today."
        onPress={() => navigation.navigate('Programme')}
      />
    </ListGroup>
  );
}
