import { useNavigation } from '@react-navigation/native';
import { RingTile } from 'components/RingTile';
import { useWaterRing } from './useWaterRing';

export function WaterTile() {
  const navigation = useNavigation();
  const ring = useWaterRing();

  return (
    <RingTile name="Water" icon="water" {...ring} onPress={() => navigation.navigate('Water')} />
  );
}
