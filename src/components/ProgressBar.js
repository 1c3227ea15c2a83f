import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { createStyles, useTheme } from 'context/ThemeContext';
import { PROGRESS_ANIMATION_MS, RADIUS } from 'theme/tokens';

/** A bar filled to `fraction` (0–1). It is decorative: text beside it states the value. */
export function ProgressBar({ fraction, color = 'primary', style }) {
  const styles = useStyles();
  const { colors, isMotionReduced } = useTheme();
  const [animatedFraction] = useState(() => new Animated.Value(fraction));

  useEffect(() => {
    const animation = Animated.timing(animatedFraction, {
      toValue: fraction,
      duration: isMotionReduced ? 0 : PROGRESS_ANIMATION_MS,
      useNativeDriver: false,
    });
    animation.start();
    return animation.stop;
  }, [animatedFraction, fraction, isMotionReduced]);

  const width = animatedFraction.interpolate({
    inputRange: [0, 1],
    outputRange: ['0%', '100%'],
    extrapolate: 'clamp',
  });

  return (
    <View style={[styles.track, style]}>
      <Animated.View style={[styles.fill, { width, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    height: 7,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: RADIUS.pill },
}));
