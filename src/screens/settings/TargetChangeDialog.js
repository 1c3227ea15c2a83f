import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { Dialog } from 'components/Dialog';
import { Icon } from 'components/Icon';
import { Text } from 'components/Text';
import { createStyles } from 'context/ThemeContext';
import { useLayout } from 'hooks/useLayout';
import { selectCurrentPlan } from 'store/programme/selectors';
import { selectCorrectedPlan } from 'store/settings/corrections';
import { RADIUS, SPACING } from 'theme/tokens';
import { formatNumber } from 'utils/format';

function TargetValue({ label, kcal, color }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${formatNumber(kcal)} kcal`}>
      <Text variant="secondary" color="textSecondary" isCentered>
        {label}
      </Text>
      <Text variant="heading" color={color} isCentered>
        {formatNumber(kcal)}
      </Text>
      <Text variant="secondary" color="textSecondary" isCentered>
        kcal
      </Text>
    </View>
  );
}

/** Shows the calorie target before and after `correction`. */
export function TargetChangeDialog({ correction, onConfirm, onDismiss }) {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const currentKcal = useSelector(selectCurrentPlan).baseKcal;
  const correctedKcal = useSelector((state) => selectCorrectedPlan(state, correction).baseKcal);

  return (
    <Dialog
      title="Change your daily target?"
      message="Your portions would follow from today. Nothing changes until you confirm."
      dismissLabel="Keep editing"
      onDismiss={onDismiss}
    >
      <View style={[styles.comparison, !isLargeText && styles.row]}>
        <TargetValue label="Now" kcal={currentKcal} color="textSecondary" />
        <Icon name={isLargeText ? 'arrow-down' : 'arrow-forward'} color="textSecondary" />
        <TargetValue label="New" kcal={correctedKcal} color="primary" />
      </View>
      <Button label="Confirm" onPress={onConfirm} />
    </Dialog>
  );
}

const useStyles = createStyles((colors) => ({
  comparison: {
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primaryTint,
  },
  row: { flexDirection: 'row', justifyContent: 'space-evenly' },
}));
