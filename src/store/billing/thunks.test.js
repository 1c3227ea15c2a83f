import { completeSignIn } from 'store/account/thunks';
import { startProgrammeListeners } from 'store/programme/listeners';
import { selectProfile } from 'store/programme/selectors';
import { MS_PER_DAY } from 'utils/dates';
import { createTestStore } from '../../../dev/testing/testStore';
import { purchaseProduct } from './thunks';

test('an active subscriber is not charged again', async () => {
  const { store, services } = await createTestStore();
  const purchase = jest.spyOn(services.billing, 'purchase');

  await store.dispatch(purchaseProduct('six_month'));

  expect(purchase).not.toHaveBeenCalled();
});

test('week 1 starts on the day of the first purchase', async () => {
  const { store, services } = await createTestStore({
    scenario: 'locked',
    listeners: [startProgrammeListeners],
  });
  await store.dispatch(completeSignIn(await services.api.register(), { isNewAccount: true }));
  services.clock.advanceTime(3 * MS_PER_DAY);

  await store.dispatch(purchaseProduct('monthly'));

  expect(selectProfile(store.getState()).startDate).toBe('2027-01-11');
});
