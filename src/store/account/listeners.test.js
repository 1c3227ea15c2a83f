import { selectAccessLevel } from 'store/access';
import { clockTicked, connectivityChanged } from 'store/app/slice';
import { getTimestamp } from 'utils/dates';
import { createTestStore } from '../../../dev/testing/testStore';
import { startAccountListeners } from './listeners';

test('reconnecting unlocks a subscriber whose renewal passed while offline', async () => {
  const {
    store,
    services: { clock },
    devState,
  } = await createTestStore({ listeners: [startAccountListeners] });
  async function setOnline(isOnline) {
    await devState.setValues({ isOffline: !isOnline });
    store.dispatch(connectivityChanged(isOnline));
    store.dispatch(clockTicked(clock.now()));
    await new Promise(setImmediate);
  }
  await setOnline(true);
  clock.setTime(getTimestamp('2027-02-15'));
  await setOnline(false);
  expect(selectAccessLevel(store.getState())).toBe('locked');

  await setOnline(true);

  expect(selectAccessLevel(store.getState())).toBe('unlocked');
});
