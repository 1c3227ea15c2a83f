import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { Dialog } from 'components/Dialog';
import { useHasElapsed } from 'hooks/useHasElapsed';
import { useUnits } from 'hooks/useUnits';
import {
  safeguardAcknowledged,
  selectSafeguardAnnouncement,
  selectSafeguardRevision,
} from 'store/health/slice';
import { selectCurrentPlan } from 'store/programme/selectors';
import { formatNumber } from 'utils/format';
import { formatWeight } from 'utils/units';

// iOS cannot present a dialog while the previous one is still closing.
const PRESENTATION_DELAY_MS = 500;

function AnnouncementDialog({ announcement }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { weightUnit } = useUnits();
  const revision = useSelector(selectSafeguardRevision);
  const plan = useSelector(selectCurrentPlan);
  if (!useHasElapsed(PRESENTATION_DELAY_MS)) return null;

  const targetText = `${formatNumber(plan.baseKcal)} kcal`;
  const acknowledgeChange = () => dispatch(safeguardAcknowledged());

  function correctWeight() {
    acknowledgeChange();
    navigation.navigate('WeightEntry', { date: revision.date });
  }

  if (announcement === 'reverted') {
    return (
      <Dialog
        title="Your plan is back as it was"
        message={`Now that weight is put right, your daily target is ${targetText} again.`}
        dismissLabel="OK"
        onDismiss={acknowledgeChange}
      />
    );
  }

  return (
    <Dialog
      title="Let’s keep your weight steady"
      message={`At ${formatWeight(revision.weightKg, weightUnit)} you’re on the light side for your height, so your plan won’t aim to lose any. Your daily target is now ${targetText}. If you weren’t expecting this weight, it’s worth a chat with your doctor.`}
      dismissLabel="OK"
      onDismiss={acknowledgeChange}
    >
      <Button variant="secondary" label="Correct that weight" onPress={correctWeight} />
    </Dialog>
  );
}

/** Explains a change of target that a low weight, or its correction, has caused. */
export function SafeguardDialog() {
  const isFocused = useIsFocused();
  const announcement = useSelector(selectSafeguardAnnouncement);
  // The dialog waits until a session or form above the tabs has closed.
  return announcement !== null && isFocused && <AnnouncementDialog announcement={announcement} />;
}
