import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { ListGroup } from 'components/ListGroup';
import { ListRow } from 'components/ListRow';
import { listNextTimestamps } from 'domain/reminders';
import { useUnits } from 'hooks/useUnits';
import { HealthDataRow } from 'screens/health/HealthDataRow';
import { selectNow } from 'store/app/slice';
import { selectScheduledNotifications } from 'store/reminders/slice';

function selectScheduledCount(state) {
  return listNextTimestamps(selectScheduledNotifications(state), selectNow(state)).length;
}

export function SettingsGroup() {
  const navigation = useNavigation();
  const scheduledCount = useSelector(selectScheduledCount);
  const { weightUnit } = useUnits();

  return (
    <ListGroup>
      <ListRow
        icon="notifications-outline"
        title="Reminders"
        value={scheduledCount > 0 ? `${scheduledCount} set` : 'Off'}
        onPress={() => navigation.navigate('Reminders')}
      />
      <HealthDataRow />
      <ListRow
        icon="body-outline"
        title="About you"
        onPress={() => navigation.navigate('AboutYou')}
      />
      <ListRow icon="leaf-outline" title="Comfort" onPress={() => navigation.navigate('Comfort')} />
      <ListRow
        icon="options-outline"
        title="Units and display"
        value={weightUnit}
        onPress={() => navigation.navigate('Display')}
      />
    </ListGroup>
  );
}
