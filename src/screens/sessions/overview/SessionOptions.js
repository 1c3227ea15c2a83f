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
    ? 'Leave out floor work or kneeling'
    : `Leaving out ${formatList(avoidedDemands.map((demand) => DEMAND_PHRASES[demand]))}`;
}

export function SessionOptions({ plannedType }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { avoidedDemands, walkSubstitutions } = useSelector(selectProfile);
  if (plannedType === 'walk') return null;

  function toggleWalkSubstitution() {
    const profileChanges = { walkSubstitutions: toggleItem(walkSubstitutions, plannedType) };
    dispatch(updateProgramme({ profileChanges }));
  }

  return (
    <ListGroup>
      {isCardioType(plannedType) ? (
        <SwitchRow
          icon="walk-outline"
          title="Walk instead"
          description={`On every ${SESSION_TYPES[plannedType].name.toLowerCase()} day`}
          isOn={walkSubstitutions.includes(plannedType)}
          onChange={toggleWalkSubstitution}
        />
      ) : (
        <ListRow
          icon="heart-outline"
          title="Comfort options"
          description={describeComfort(avoidedDemands)}
          onPress={() => navigation.navigate('Comfort')}
        />
      )}
    </ListGroup>
  );
}
