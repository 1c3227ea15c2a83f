import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_FONT_SCALE = 1.3;
const NARROW_WINDOW_WIDTH = 360;

/** Returns the window size and the two conditions under which layouts reflow. */
export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    isNarrow: width < NARROW_WINDOW_WIDTH,
    isLargeText: fontScale >= LARGE_TEXT_FONT_SCALE,
  };
}
