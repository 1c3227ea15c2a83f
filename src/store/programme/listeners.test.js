import { confirmReview } from 'store/reviews/thunks';
import { receiveRecords } from '../../../dev/testing/recordFixtures';
import { createTestStore } from '../../../dev/testing/testStore';
import { startProgrammeListeners } from './listeners';
import { selectCurrentPlan, selectProfile } from './selectors';
import { updateProgramme } from './thunks';

describe('when a health condition from another phone arrives after an offline change', () => {
  async function receiveConditionAfter(action) {
    const environment = await createTestStore({
      scenario: 'week-6',
      listeners: [startProgrammeListeners],
    });
    environment.store.dispatch(action);
    await receiveRecords(environment, 'profile', [
      { id: 'healthConditions', value: ['diabetesMedication'] },
    ]);
    return environment.store.getState();
  }

  test('the profile keeps both edits', async () => {
    const state = await receiveConditionAfter(
      updateProgramme({ profileChanges: { avoidedDemands: ['kneeling'] } }),
    );

    expect(selectProfile(state)).toMatchObject({
      avoidedDemands: ['kneeling'],
      healthConditions: ['diabetesMedication'],
    });
  });

  test('a confirmed review gains the safeguard', async () => {
    const state = await receiveConditionAfter(confirmReview({ week: 6 }));

    expect(selectCurrentPlan(state)).toMatchObject({
      reviewCount: 1,
      safeguard: 'healthCondition',
      windowHours: 12,
    });
  });
});
