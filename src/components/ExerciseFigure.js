import LottieView from 'lottie-react-native';
import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIGURE_ASSETS } from 'content/figures/assets.generated';
import { LIGHT_COLORS } from 'theme/colors';

// An animation is two square panels side by side: the plain figure, then the figure with its glow.
// Time segments cannot do this, because resume() on iOS discards the segment.
const PANEL_COUNT = 2;

/** The unequal corners give the backdrop its irregular outline. */
function getBackdropOutline(size) {
  return {
    borderTopLeftRadius: size * 0.54,
    borderTopRightRadius: size * 0.45,
    borderBottomRightRadius: size * 0.42,
    borderBottomLeftRadius: size * 0.44,
  };
}

const LoopingAnimation = memo(function LoopingAnimation({ source, size, isPlaying, speed }) {
  const animationRef = useRef(null);
  // Android rewinds whenever autoPlay turns true, so it keeps its initial value.
  const [shouldAutoPlay] = useState(isPlaying);
  const [isLoaded, setIsLoaded] = useState(false);
  const markLoaded = useCallback(() => setIsLoaded(true), []);

  // Players drop commands while the file is loading, so this also runs once it has loaded.
  useEffect(() => {
    if (isPlaying) animationRef.current.resume();
    else animationRef.current.pause();
  }, [isPlaying, isLoaded]);

  const dimensions = { width: size * PANEL_COUNT, height: size };
  return (
    <LottieView
      ref={animationRef}
      source={source}
      autoPlay={shouldAutoPlay}
      loop
      speed={speed}
      onAnimationLoaded={markLoaded}
      style={dimensions}
      webStyle={dimensions}
    />
  );
});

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
      <View testID="figure-panels" style={{ width: size * PANEL_COUNT, transform }}>
        <LoopingAnimation
          key={exerciseId}
          source={FIGURE_ASSETS[exerciseId].animation}
          size={size}
          isPlaying={isPlaying}
          speed={speed}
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
