import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';

/**
 * `undetermined` means that the system can still prompt; after `denied`, only Settings can grant.
 * @typedef {'granted' | 'undetermined' | 'denied' | 'unavailable'} PedometerPermission
 */

/**
 * @typedef {object} PedometerService
 * @property {() => Promise<PedometerPermission>} getPermission Never prompts.
 * @property {() => Promise<PedometerPermission>} requestPermission
 * @property {(listener: (stepCount: number) => void) => () => void} subscribeToSteps Calls `listener` with the steps since its previous call. Returns the unsubscriber.
 */

function parsePermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** @type {PedometerService} */
export const pedometer = {
  async getPermission() {
    if (!(await Pedometer.isAvailableAsync())) return 'unavailable';
    return parsePermission(await Pedometer.getPermissionsAsync());
  },

  requestPermission: async () => parsePermission(await Pedometer.requestPermissionsAsync()),

  subscribeToSteps(listener) {
    // `steps` is cumulative since the subscription, and on Android it starts at 1.
    let previousTotal = Platform.OS === 'android' ? 1 : 0;
    const subscription = Pedometer.watchStepCount(({ steps: total }) => {
      if (total <= previousTotal) return;
      listener(total - previousTotal);
      previousTotal = total;
    });
    return () => subscription.remove();
  },
};
