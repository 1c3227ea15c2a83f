import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ExerciseFigure } from 'components/ExerciseFigure';
import { IconButton } from 'components/IconButton';
import { getExercise } from 'content/exercises';
import { getCurrentBlock, getCurrentStep, isBreakStep } from 'domain/playback';
import { getFigureSpeed } from 'domain/sessions';
import { SPACING } from 'theme/tokens';
import { useSessionNavigation } from '../useSessionNavigation';
import { usePlayerLayout } from './usePlayerLayout';

export function PlayerFigure({ playback }) {
  const navigation = useNavigation();
  const { figureSize, isCompact } = usePlayerLayout();
  const { openExercise } = useSessionNavigation(playback.session);
  const step = getCurrentStep(playback);
  const block = getCurrentBlock(playback);
  const { exerciseId, mode } = block;
  const isPacing = mode === 'repetitions';
  const isBetweenSets = isPacing && step.type === 'rest';

  return (
    <View style={[styles.container, !isCompact && styles.regular]}>
      <ExerciseFigure
        // One loop is one repetition, so each set remounts the figure at its first frame.
        key={isPacing ? playback.stepIndex : 'continuous'}
        exerciseId={exerciseId}
        size={figureSize}
        isPlaying={!playback.isPaused && !isBetweenSets}
        isMirrored={step.side === 'right'}
        speed={getFigureSpeed(block)}
        hasGlow={!isBreakStep(step)}
        accessibilityLabel={`Demonstration of ${getExercise(exerciseId).name}`}
      />
      <IconButton
        icon="medkit-outline"
        label="When to stop"
        color="textSecondary"
        backgroundColor="transparent"
        onPress={() => navigation.navigate('StopSigns')}
        style={styles.leftButton}
      />
      <IconButton
        icon="information-circle-outline"
        label="How to do it, or swap it"
        color="textSecondary"
        backgroundColor="transparent"
        onPress={() => openExercise(step.blockIndex)}
        style={styles.rightButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  regular: { marginTop: SPACING.sm },
  leftButton: { position: 'absolute', top: 0, left: 0 },
  rightButton: { position: 'absolute', top: 0, right: 0 },
});
