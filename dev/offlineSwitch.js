import { ServiceError } from 'utils/errors';

/** The methods of the API service that send no HTTP request. */
const LOCAL_API_METHODS = ['getPhotoSource', 'streamSyncEvents', 'subscribeToUnauthorized'];

/** Throws a network error while the `isOffline` switch is on or the browser is offline. */
export function assertOnline(devState) {
  if (devState.getValues().isOffline || globalThis.navigator?.onLine === false) {
    throw new ServiceError('network', 'the device is offline');
  }
}

export function addOfflineSwitchToApi(api, devState) {
  const methods = Object.entries(api).map(([name, method]) => {
    async function callWhenOnline(...args) {
      assertOnline(devState);
      return method(...args);
    }
    return [name, LOCAL_API_METHODS.includes(name) ? method : callWhenOnline];
  });
  return Object.fromEntries(methods);
}

export function addOfflineSwitchToNetwork(network, devState) {
  return {
    subscribeToConnectivity(listener) {
      let isConnected = true;
      const reportState = () => listener(isConnected && !devState.getValues().isOffline);
      const unsubscribers = [
        devState.subscribe((changes) => 'isOffline' in changes && reportState()),
        network.subscribeToConnectivity((isOnline) => {
          isConnected = isOnline;
          reportState();
        }),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
