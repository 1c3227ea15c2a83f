import { getTimestamp } from 'utils/dates';
import { createTestStore, launchStore } from '../../dev/testing/testStore';
import { selectAccessLevel } from './access';
import { tokenRefused } from './account/slice';
import { refreshEntitlement } from './billing/thunks';

async function getOfflineAccessLevel({ services, devState }, date) {
  await devState.setValues({ isOffline: true });
  services.clock.setTime(getTimestamp(date, '09:00'));
  const store = await launchStore(services);
  await store.dispatch(refreshEntitlement());
  return selectAccessLevel(store.getState());
}

test.each([
  ['fresh', 'onboarding'],
  ['onboarded', 'freeSession'],
  ['locked', 'locked'],
  ['subscribed', 'unlocked'],
])('the scenario %s has the access level %s', async (scenario, expected) => {
  const { store } = await createTestStore({ scenario });

  expect(selectAccessLevel(store.getState())).toBe(expected);
});

test('a refused token locks an active subscriber', async () => {
  const { store } = await createTestStore();

  store.dispatch(tokenRefused());

  expect(selectAccessLevel(store.getState())).toBe('locked');
});

test.each([
  ['2027-02-11', 'unlocked'],
  ['2027-02-12', 'locked'],
])('offline on %s, an entitlement cached until 8 February is %s', async (date, expected) => {
  expect(await getOfflineAccessLevel(await createTestStore(), date)).toBe(expected);
});

test('offline, a missing entitlement cache locks the app', async () => {
  const environment = await createTestStore();
  environment.services.storage.items.delete('state/billing');

  expect(await getOfflineAccessLevel(environment, '2027-01-09')).toBe('locked');
});

test('a free session from months ago still locks the app', async () => {
  expect(
    await getOfflineAccessLevel(await createTestStore({ scenario: 'locked' }), '2027-06-01'),
  ).toBe('locked');
});
