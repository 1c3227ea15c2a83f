import { StyleSheet, View } from 'react-native';
import { Button } from 'components/Button';
import { Pill } from 'components/Pill';
import { Text } from 'components/Text';
import {
  BREAK_EXTENSION_SEC,
  describeStep,
  extendBreak,
  getCurrentStep,
  isBreakStep,
  resumePlayback,
  skipBreak,
} from 'domain/playback';
import { SIZE, SPACING } from 'theme/tokens';
import { usePlayerLayout } from './usePlayerLayout';

const endBreak = (playback, now) => resumePlayback(skipBreak(playback, now), now);

/** The step's label, name and instruction. During a break, buttons extend it or end it. */
export function StepDetails({ playback, onTransition }) {
  const { nameVariant, instructionVariant, isLargeText } = usePlayerLayout();
  const { name, label, instruction } = describeStep(playback);
  const isBreak = isBreakStep(getCurrentStep(playback));
  const pill = playback.isPaused ? (
    <Pill label="Paused" tone="notice" />
  ) : (
    <Pill label={label} tone={isBreak ? 'success' : 'primary'} />
  );
  const breakControls = isBreak && (
    <View style={styles.row}>
      <Button
        variant="text"
        label={`+${BREAK_EXTENSION_SEC} sec`}
        onPress={() => onTransition(extendBreak)}
        style={styles.breakButton}
      />
      {!isLargeText && pill}
      <Button
        variant="text"
        label="I’m ready"
        onPress={() => onTransition(endBreak)}
        style={styles.breakButton}
      />
    </View>
  );

  return (
    <>
      {isBreak && !isLargeText ? breakControls : <View style={styles.row}>{pill}</View>}
      <Text role="heading" variant={nameVariant} isCentered style={styles.text}>
        {name}
      </Text>
      <Text variant={instructionVariant} color="textSecondary" isCentered style={styles.text}>
        {instruction}
      </Text>
      {isLargeText && breakControls}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: SIZE.touchTarget,
  },
  breakButton: { flex: 1, paddingHorizontal: 0 },
  text: { flexShrink: 0 },
});
