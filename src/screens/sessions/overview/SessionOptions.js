import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { ListGroup } from 'components/ListGroup';
import { ListRow } from 'components/ListRow';
import { SwitchRow } from 'components/SwitchRow';
import { SESSION_TYPES } from 'content/sessionTypes';
import { isCardioType } from 'domain/sessions';
import { selectProfile } from 'store/programme/selectors';
import { updateProgramme } from 'store/programme/thunks';
import { toggleItem } from 'utils/arrays';
import { formatList } from 'utils/format';

const DEMAND_PHRASES = { kneeling: 'kneeling', floor: 'floor work', wrists: 'weight on wrists' };

function describeComfort(avoidedDemands) {
  return avoidedDemands.length === 0
    ? 'Stay off the floor, your knees or your wrists'
    : `Leaving out ${formatList(avoidedDemands.map((demand) => DEMAND_PHRASES[demand]))}`;
}

/** A started session keeps its blocks, so the options that would change them are hidden. */
export function SessionOptions({ entry: { plannedType }, isStarted }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { avoidedDemands, walkSubstitutions } = useSelector(selectProfile);
  const isCardio = isCardioType(plannedType);

  function toggleWalkSubstitution() {
    const profileChanges = { walkSubstitutions: toggleItem(walkSubstitutions, plannedType) };
    dispatch(updateProgramme({ profileChanges }));
  }

  return (
    <ListGroup>
      {!isStarted && isCardio && plannedType !== 'walk' && (
        <SwitchRow
          icon="walk-outline"
          title="Walk instead"
          description={`We’ll remember this for every ${SESSION_TYPES[plannedType].name.toLowerCase()} day`}
          isOn={walkSubstitutions.includes(plannedType)}
          onChange={toggleWalkSubstitution}
        />
      )}
      {!isStarted && !isCardio && (
        <ListRow
          icon="heart-outline"
          title="Comfort options"
          description={describeComfort(avoidedDemands)}
          onPress={() => navigation.navigate('Comfort')}
        />
      )}
      <ListRow
        icon="medkit-outline"
        title="When to stop"
        onPress={() => navigation.navigate('StopSigns')}
      />
    </ListGroup>
  );
}
