import { TransitionPresets } from '@react-navigation/stack';

const SHEET_OVERLAY_OPACITY = 0.5;

function interpolateSheetStyle({ current: { progress }, layouts }) {
  const interpolateProgress = (outputRange) =>
    progress.interpolate({ inputRange: [0, 1], outputRange, extrapolate: 'clamp' });
  return {
    cardStyle: { transform: [{ translateY: interpolateProgress([layouts.screen.height, 0]) }] },
    overlayStyle: { opacity: interpolateProgress([0, SHEET_OVERLAY_OPACITY]) },
  };
}

const OPTIONS_BY_PRESENTATION = {
  // A full-screen task that is left by its Close button, not by an accidental swipe.
  modal: { ...TransitionPresets.ModalSlideFromBottomIOS, gestureEnabled: false },
  // Sheet has its own drag gesture.
  sheet: {
    presentation: 'transparentModal',
    animation: 'slide_from_bottom',
    gestureEnabled: false,
    cardOverlayEnabled: true,
    cardStyleInterpolator: interpolateSheetStyle,
  },
};

export function getScreenOptions({ presentation, isMotionReduced }) {
  return {
    headerShown: false,
    // Without this, a route that follows a sheet is presented as a modal.
    presentation: 'card',
    cardStyle: { flex: 1 },
    ...OPTIONS_BY_PRESENTATION[presentation],
    ...(isMotionReduced && { animation: 'none' }),
  };
}
