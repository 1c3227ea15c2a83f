import { StyleSheet, View } from 'react-native';
import { IconButton } from 'components/IconButton';
import { pausePlayback, resumePlayback, rewindBlock, skipBlock } from 'domain/playback';
import { SIZE, SPACING } from 'theme/tokens';
import { StepTimer } from './StepTimer';
import { usePlayerLayout } from './usePlayerLayout';

export function PlayerControls({ playback, onTransition }) {
  const { isCompact } = usePlayerLayout();

  return (
    <View style={[styles.controls, !isCompact && styles.regular]}>
      <IconButton
        icon="play-skip-back"
        label="Go back"
        onPress={() => onTransition(rewindBlock)}
        style={styles.button}
      />
      <StepTimer
        playback={playback}
        onPress={() => onTransition(playback.isPaused ? resumePlayback : pausePlayback)}
      />
      <IconButton
        icon="play-skip-forward"
        label="Skip"
        onPress={() => onTransition(skipBlock)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.page,
  },
  regular: { marginBottom: SPACING.md },
  button: { width: SIZE.button, height: SIZE.button },
});
