import { useSelector } from 'react-redux';
import { ExerciseStill } from 'components/ExerciseStill';
import { ListRow } from 'components/ListRow';
import { SESSION_TYPES } from 'content/sessionTypes';
import { calculateLoggedMinutes } from 'domain/sessions/timing';
import { useLayout } from 'hooks/useLayout';
import { selectCurrentDate } from 'store/app/slice';
import { SIZE } from 'theme/tokens';
import { formatMinutes, formatRelativeDate } from 'utils/format';

// A SessionLog does not store its exercises, so each type has one representative picture.
const EXERCISE_IDS_BY_TYPE = {
  release: 'standing-side-reach',
  strength: 'goblet-squat',
  posture: 'wall-angel',
  walk: 'brisk-walk',
  incline: 'incline-walk',
  row: 'rowing',
};

export function SessionLogRow({ record: { date, sessionType, durationSec } }) {
  const { isLargeText, isNarrow } = useLayout();
  const currentDate = useSelector(selectCurrentDate);
  const exerciseId = EXERCISE_IDS_BY_TYPE[sessionType];

  return (
    <ListRow
      accessible
      leading={
        !isLargeText &&
        !isNarrow && <ExerciseStill exerciseId={exerciseId} size={SIZE.touchTarget} />
      }
      title={SESSION_TYPES[sessionType].name}
      description={formatRelativeDate(date, currentDate)}
      value={formatMinutes(calculateLoggedMinutes({ durationSec }))}
    />
  );
}
