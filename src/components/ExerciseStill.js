import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { FIGURE_ASSETS } from 'content/figures/assets.generated';
import { LIGHT_COLORS } from 'theme/colors';
import { RADIUS } from 'theme/tokens';

/** A decorative thumbnail of an exercise. Its tile is light in both themes. */
export function ExerciseStill({ exerciseId, size }) {
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      <Image source={FIGURE_ASSETS[exerciseId].still} accessibilityLabel="" style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    overflow: 'hidden',
    borderRadius: RADIUS.small,
    backgroundColor: LIGHT_COLORS.figureBackdrop,
  },
  image: { flex: 1 },
});
