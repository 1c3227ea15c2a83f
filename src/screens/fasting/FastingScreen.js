import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { Notice } from 'components/Notice';
import { RingGauge } from 'components/RingGauge';
import { Sheet } from 'components/Sheet';
import { Text } from 'components/Text';
import { getWindowClose } from 'domain/eatingWindow';
import {
  selectIsFastingEnabled,
  selectRecentFasts,
  selectRunningFast,
} from 'store/fasting/selectors';
import { endFast, startFast } from 'store/fasting/thunks';
import { selectCurrentPlan } from 'store/programme/selectors';
import { SPACING } from 'theme/tokens';
import { formatTimeRange } from 'utils/format';
import { FastList } from './FastList';
import { useFastingRing } from './useFastingRing';

export function FastingScreen() {
  const dispatch = useDispatch();
  const plan = useSelector(selectCurrentPlan);
  const runningFast = useSelector(selectRunningFast);
  const hasFasts = useSelector(selectRecentFasts).length > 0;
  const isFastingEnabled = useSelector(selectIsFastingEnabled);
  const { title, ring } = useFastingRing();

  const footer = runningFast ? (
    <Button icon="sunny" label="End fast" onPress={() => dispatch(endFast())} />
  ) : (
    isFastingEnabled && (
      <Button icon="moon" label="Start fast" onPress={() => dispatch(startFast())} />
    )
  );

  return (
    <Sheet title={title} footer={footer}>
      <RingGauge {...ring} trackColor="border" />
      <View accessible style={styles.window}>
        <Text color="textSecondary">Eating window</Text>
        <Text variant="bodyStrong">{formatTimeRange(plan.windowStart, getWindowClose(plan))}</Text>
      </View>
      {!isFastingEnabled && (
        <Notice message="Because of your health answers, we don’t suggest fasting. These times are only a guide, so eat whenever you need to." />
      )}
      {isFastingEnabled && !hasFasts && (
        <Notice message="A fast starts by itself when you mark your snack eaten, and ends when you log your next meal." />
      )}
      <FastList />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  window: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});
