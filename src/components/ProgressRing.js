import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { useTheme } from 'context/ThemeContext';
import { PROGRESS_ANIMATION_MS } from 'theme/tokens';
import { clampValue } from 'utils/numbers';

/**
 * A ring filled to `fraction` (0–1), with `children` in its centre. The ring is decorative: text
 * inside or beside it states the value. Both colours are keys of the theme's colours.
 */
export function ProgressRing({
  fraction,
  size,
  strokeWidth,
  color = 'primary',
  trackColor = 'primaryTint',
  children,
}) {
  const { colors, isMotionReduced } = useTheme();

  return (
    <AnimatedCircularProgress
      fill={clampValue(fraction, 0, 1) * 100}
      size={size}
      width={strokeWidth}
      rotation={0}
      lineCap="round"
      tintColor={colors[color]}
      backgroundColor={colors[trackColor]}
      duration={isMotionReduced ? 0 : PROGRESS_ANIMATION_MS}
    >
      {() => children}
    </AnimatedCircularProgress>
  );
}
