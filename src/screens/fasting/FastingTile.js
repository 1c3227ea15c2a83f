import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { RingTile } from 'components/RingTile';
import { useLayout } from 'hooks/useLayout';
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
  const { isNarrow } = useLayout();
  // A narrow tile fits '10 h 40', but not '10 h 40 min'.
  const value = isNarrow ? ring.value.replace(/( h \d+) min$/, '$1') : ring.value;

  return (
    <RingTile
      name={overdueFast ? `${title}, a fast needs an end time` : title}
      icon={overdueFast ? 'help' : icon}
      {...ring}
      value={value}
      onPress={() => navigation.navigate('Fasting')}
    />
  );
}
