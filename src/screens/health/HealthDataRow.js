import { useNavigation } from '@react-navigation/native';
import { ListRow } from 'components/ListRow';
import { useHealthStatus } from './useHealthStatus';

export function HealthDataRow() {
  const navigation = useNavigation();
  const { summary } = useHealthStatus();

  return (
    <ListRow
      icon="heart-outline"
      title="Health data"
      value={summary}
      onPress={() => navigation.navigate('HealthData')}
    />
  );
}
