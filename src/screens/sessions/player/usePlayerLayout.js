import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from 'hooks/useLayout';
import { SPACING } from 'theme/tokens';
import { clampValue } from 'utils/numbers';

const COMPACT_HEIGHT = 700;
const MIN_FIGURE_SIZE = 160;

// `reservedHeight` is the height of everything but the figure, with the longest instruction. The
// figure therefore keeps one size from step to step.
const REGULAR_LAYOUT = {
  reservedHeight: 492,
  ringSize: 136,
  nameVariant: 'title',
  instructionVariant: 'body',
  timerVariant: 'display',
};
const COMPACT_LAYOUT = {
  reservedHeight: 396,
  ringSize: 92,
  nameVariant: 'heading',
  instructionVariant: 'secondary',
  timerVariant: 'title',
};

/** Returns the sizes that fit the whole Player in the window. */
export function usePlayerLayout() {
  const { width, height, isLargeText } = useLayout();
  const insets = useSafeAreaInsets();
  const availableHeight = height - insets.top - insets.bottom;
  const isCompact = availableHeight < COMPACT_HEIGHT && !isLargeText;
  const { reservedHeight, ...layout } = isCompact ? COMPACT_LAYOUT : REGULAR_LAYOUT;
  const figureSize = isLargeText
    ? MIN_FIGURE_SIZE
    : clampValue(availableHeight - reservedHeight, MIN_FIGURE_SIZE, width - 4 * SPACING.page);

  return { ...layout, figureSize, isCompact, isLargeText };
}
