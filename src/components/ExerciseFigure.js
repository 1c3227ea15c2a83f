import LottieView from 'lottie-react-native';
import { StyleSheet, View } from 'react-native';

import { FIGURE_ASSETS } from 'content/figures/assets.generated';
import { LIGHT_COLORS } from 'theme/colors';

// An animation is two square panels side by side: the plain figure, then the figure with its glow.
// Time segments cannot do this, because iOS discards the segment when playback resumes.
const PANEL_COUNT = 2;

// Pausing by speed holds the frame in every player: pause() is dropped while the file loads, and a
// later prop change undoes it. The speed is above zero because some players ignore zero.
const PAUSED_SPEED = 0.0001;

/** The unequal corners give the backdrop its irregular outline. */
function getBackdropOutline(size) {
  return {
    borderTopLeftRadius: size * 0.54,
    borderTopRightRadius: size * 0.46,
    borderBottomRightRadius: size * 0.49,
    borderBottomLeftRadius: size * 0.46,
  };
}

/**
 * The looping figure of an exercise. `hasGlow` adds the working muscle, direction arrows and breath
 * cue. Without its backdrop it is clipped to a circle of diameter `size`, and needs a light surface.
 */
export function ExerciseFigure({
  exerciseId,
  size,
  isPlaying = true,
  isMirrored = false,
  hasGlow = false,
  hasBackdrop = true,
  speed = 1,
  accessibilityLabel,
}) {
  const accessibilityProps = accessibilityLabel
    ? { accessible: true, role: 'img', 'aria-label': accessibilityLabel }
    : { 'aria-hidden': true };
  const outline = hasBackdrop ? getBackdropOutline(size) : { borderRadius: size / 2 };
  const animationSize = { width: size * PANEL_COUNT, height: size };
  // Mirroring also swaps the two panels.
  const translateX = hasGlow === isMirrored ? 0 : -size;
  const transform = [{ translateX }, { scaleX: isMirrored ? -1 : 1 }];

  return (
    <View
      {...accessibilityProps}
      style={[
        styles.viewport,
        { width: size, height: size },
        outline,
        hasBackdrop && styles.backdrop,
      ]}
    >
      <View testID="figure-panels" style={[animationSize, { transform }]}>
        <LottieView
          key={exerciseId}
          source={FIGURE_ASSETS[exerciseId].animation}
          autoPlay
          loop
          speed={isPlaying ? speed : PAUSED_SPEED}
          style={animationSize}
          webStyle={animationSize}
        />
      </View>
      <View style={[StyleSheet.absoluteFill, styles.rim, outline]} />
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  backdrop: { backgroundColor: LIGHT_COLORS.figureBackdrop },
  // Separates the cropped edge of a close-up from a dark page.
  rim: { borderWidth: 3, borderColor: LIGHT_COLORS.figureBackdrop },
});
