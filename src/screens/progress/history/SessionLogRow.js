import { useSelector } from 'react-redux';
import { ExerciseStill } from 'components/ExerciseStill';
import { ListRow } from 'components/ListRow';
import { useLayout } from 'hooks/useLayout';
import { selectCurrentDate } from 'store/app/slice';
import { SIZE } from 'theme/tokens';
import { SECONDS_PER_MINUTE } from 'utils/dates';
import { formatMinutes, formatRelativeDate } from 'utils/format';

// A SessionLog does not store its exercises, so each type has one representative picture.
const SESSION_TYPES = {
  release: { title: 'Release', exerciseId: 'standing-side-reach' },
  strength: { title: 'Strength', exerciseId: 'goblet-squat' },
  posture: { title: 'Posture', exerciseId: 'wall-angel' },
  walk: { title: 'Interval walk', exerciseId: 'brisk-walk' },
  incline: { title: 'Incline walk', exerciseId: 'incline-walk' },
  row: { title: 'Rowing', exerciseId: 'rowing' },
};

export function SessionLogRow({ record: { date, sessionType, durationSec } }) {
  const { isLargeText, isNarrow } = useLayout();
  const currentDate = useSelector(selectCurrentDate);
  const { title, exerciseId } = SESSION_TYPES[sessionType];

  return (
    <ListRow
      accessible
      leading={
        !isLargeText &&
        !isNarrow && <ExerciseStill exerciseId={exerciseId} size={SIZE.touchTarget} />
      }
      title={title}
      description={formatRelativeDate(date, currentDate)}
      value={formatMinutes(Math.max(1, Math.round(durationSec / SECONDS_PER_MINUTE)))}
    />
  );
}
