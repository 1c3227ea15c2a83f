import { StyleSheet, View } from 'react-native';
import { useHasElapsed } from 'hooks/useHasElapsed';
import { DOUBLE_TAP_INTERVAL_MS } from 'utils/dates';

/**
 * Covers its parent briefly after mounting, so that the second tap of a double tap cannot reach a
 * control that has just appeared under the finger.
 */
export function DoubleTapGuard() {
  if (useHasElapsed(DOUBLE_TAP_INTERVAL_MS)) return null;
  return <View onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />;
}
