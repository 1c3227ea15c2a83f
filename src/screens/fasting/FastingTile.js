import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { RingTile } from 'components/RingTile';
import {
  selectOverdueFast,
  selectRunningFast,
  selectWindowCountdown,
} from 'store/fasting/selectors';
import { useFastingRing } from './useFastingRing';

function selectIcon(state) {
  const isEatingTime = selectWindowCountdown(state).isWindowOpen && !selectRunningFast(state);
  return isEatingTime ? 'restaurant' : 'moon';
}

export function FastingTile() {
  const navigation = useNavigation();
  const icon = useSelector(selectIcon);
  const overdueFast = useSelector(selectOverdueFast);
  const { title, ring } = useFastingRing();

  return (
    <RingTile
      name={overdueFast ? `${title}, a fast needs an end time` : title}
      icon={overdueFast ? 'help' : icon}
      {...ring}
      onPress={() => navigation.navigate('Fasting')}
    />
  );
}
