import { StyleSheet, View } from 'react-native';
import { Icon } from 'components/Icon';
import { ProgressRing } from 'components/ProgressRing';
import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import {
  getCurrentBlock,
  getCurrentRepetition,
  getCurrentStep,
  getStepDurationMs,
  getStepRemainingSec,
  isBreakStep,
} from 'domain/playback';
import { MS_PER_SECOND } from 'utils/dates';
import { formatTimer } from 'utils/format';
import { usePlaybackValue } from './usePlaybackValue';
import { usePlayerLayout } from './usePlayerLayout';

/** The pause button: a ring with the time left in the step, or the repetition in progress. */
export function StepTimer({ playback, onPress }) {
  const { ringSize, timerVariant, isCompact } = usePlayerLayout();
  const remainingSec = usePlaybackValue(playback, getStepRemainingSec);
  const repetition = usePlaybackValue(playback, getCurrentRepetition);
  const { repetitionCount } = getCurrentBlock(playback);
  const color = isBreakStep(getCurrentStep(playback)) ? 'success' : 'primary';

  return (
    <Touchable
      aria-label={playback.isPaused ? 'Resume' : 'Pause'}
      accessibilityHint={
        repetition === null ? `${remainingSec} seconds left` : `${repetition} of ${repetitionCount}`
      }
      onPress={onPress}
    >
      <ProgressRing
        fraction={(remainingSec * MS_PER_SECOND) / getStepDurationMs(playback)}
        size={ringSize}
        strokeWidth={isCompact ? 6 : 8}
        color={color}
        trackColor={`${color}Tint`}
      >
        <View style={styles.content}>
          <Text testID="step-timer" variant={timerVariant} isTabular>
            {repetition ?? formatTimer(remainingSec)}
            {repetition !== null && (
              <Text variant="heading" color="textSecondary">{`/${repetitionCount}`}</Text>
            )}
          </Text>
          <Icon
            name={playback.isPaused ? 'play' : 'pause'}
            color={color}
            size={isCompact ? 20 : 26}
          />
        </View>
      </ProgressRing>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingTop: 6 },
});
