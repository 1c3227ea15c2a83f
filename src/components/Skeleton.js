import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { createStyles, useTheme } from 'context/ThemeContext';
import { RADIUS } from 'theme/tokens';

const PULSE_DURATION_MS = 700;

/** A pulsing block of `height`, shown while content loads. */
export function Skeleton({ height, label = 'Loading', style }) {
  const styles = useStyles();
  const { isMotionReduced } = useTheme();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const createFade = (toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: false });
    const pulse = Animated.loop(Animated.sequence([createFade(0.5), createFade(1)]));
    pulse.start();
    return pulse.stop;
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.block, { height, opacity }, style]}
    />
  );
}

const useStyles = createStyles((colors) => ({
  block: { borderRadius: RADIUS.card, backgroundColor: colors.border },
}));
