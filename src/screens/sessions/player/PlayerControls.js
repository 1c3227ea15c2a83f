import { StyleSheet, View } from 'react-native';
import { IconButton } from 'components/IconButton';
import { pausePlayback, resumePlayback, rewindBlock, skipBlock } from 'domain/playback';
import { SIZE, SPACING } from 'theme/tokens';
import { StepTimer } from './StepTimer';

export function PlayerControls({ playback, onTransition }) {
  return (
    <View style={styles.controls}>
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
  button: { width: SIZE.button, height: SIZE.button },
});
