import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { network } from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const OFFLINE_STATE = { type: 'NONE', isConnected: false, isInternetReachable: false };

test.each([
  [OFFLINE_STATE, false],
  [{ type: 'WIFI', isConnected: true, isInternetReachable: true }, true],
  [{ type: 'UNKNOWN' }, true],
])('reports the initial state %j as isOnline=%s', async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await new Promise(network.subscribeToConnectivity)).toBe(expected);
});

test('reports a lost connection', () => {
  getNetworkStateAsync.mockReturnValue(new Promise(() => {}));
  const listener = jest.fn();
  network.subscribeToConnectivity(listener);

  const [emitState] = addNetworkStateListener.mock.lastCall;
  emitState(OFFLINE_STATE);

  expect(listener).toHaveBeenCalledWith(false);
});
