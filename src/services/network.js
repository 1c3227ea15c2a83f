import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

/**
 * @typedef {object} NetworkService
 * @property {(listener: (isOnline: boolean) => void) => () => void} subscribeToConnectivity
 *   Reports the current state and every change. Returns the unsubscriber.
 */

/** @type {NetworkService} */
export const network = {
  subscribeToConnectivity(listener) {
    const reportState = ({ isConnected }) => listener(isConnected !== false);
    getNetworkStateAsync().then(reportState);
    const subscription = addNetworkStateListener(reportState);
    return () => subscription.remove();
  },
};
