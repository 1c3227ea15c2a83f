import { selectAccessLevel } from 'store/access';
import { selectDayTarget } from 'store/food/selectors';
import { selectProfile } from 'store/programme/selectors';
import { selectPendingEntries } from 'store/records/selectors';
import { selectWaterTotalMl } from 'store/water/selectors';
import { createFakeStorage } from '../../../dev/fakes/storage';
import storageVersion1 from '../../../dev/testing/storageVersion1.json';
import { createTestEnvironment, launchStore } from '../../../dev/testing/testStore';

// The fixture is what a released app stored. A format change needs a migration, not a new fixture.
describe('storage of format version 1', () => {
  let state;

  beforeAll(async () => {
    const entries = Object.entries(storageVersion1).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]);
    const { services } = createTestEnvironment();
    state = (await launchStore({ ...services, storage: createFakeStorage(entries) })).getState();
  });

  test('opens signed in and unlocked', () => {
    expect(selectAccessLevel(state)).toBe('unlocked');
  });

  test('keeps the profile and its edits', () => {
    expect(selectProfile(state)).toMatchObject({ startDate: '2027-01-07', avoidedFoods: ['fish'] });
  });

  test('keeps the plan and meal logs behind the day’s target', () => {
    expect(selectDayTarget(state, '2027-01-08').kcalTarget).toBe(1500);
  });

  test('keeps the water logs', () => {
    expect(selectWaterTotalMl(state, '2027-01-07')).toBe(2000);
  });

  test('keeps an unsynced change pending', () => {
    expect(selectPendingEntries(state)).toMatchObject([{ id: 'avoidedFoods' }]);
  });
});
