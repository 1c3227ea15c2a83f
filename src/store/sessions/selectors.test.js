import { clockTicked } from 'store/app/slice';
import { selectLatestRecord } from 'store/records/selectors';
import { saveRecord } from 'store/records/thunks';
import { addDays, getTimestamp } from 'utils/dates';
import { createTestStore, TEST_DATE } from '../../../dev/testing/testStore';
import {
  selectNextSession,
  selectScheduledSession,
  selectSession,
  selectSessionStatus,
} from './selectors';
import { playSession, saveCheckIn } from './thunks';

const NEXT_DATE = addDays(TEST_DATE, 1);
const RELEASE = { sessionType: 'release', scheduledDate: TEST_DATE };

const saveLog = (sessionType) =>
  saveRecord('sessionLogs', { ...RELEASE, sessionType, id: sessionType, date: TEST_DATE });

describe('selectSession', () => {
  test('keeps its identity when an unrelated record is saved', async () => {
    const { store } = await createTestStore();
    const session = selectSession(store.getState(), RELEASE);

    store.dispatch(saveLog('walk'));

    expect(selectSession(store.getState(), { ...RELEASE })).toBe(session);
  });

  test('ignores a check-in once the session is started', async () => {
    const { store } = await createTestStore();
    store.dispatch(playSession(RELEASE));

    store.dispatch(saveCheckIn({ minutes: 30 }));

    expect(selectSession(store.getState(), RELEASE).maxDurationSec).toBe(15 * 60);
  });

  test('eases strength after a rating of tooHard', async () => {
    const { store } = await createTestStore({ scenario: 'one-week' });
    const entry = { sessionType: 'strength', scheduledDate: TEST_DATE };
    const isStrength = ({ sessionType }) => sessionType === 'strength';
    const log = selectLatestRecord(store.getState(), 'sessionLogs', isStrength);
    expect(selectSession(store.getState(), entry).blocks[1].repetitionCount).toBe(9);

    store.dispatch(saveRecord('sessionLogs', { ...log, effortRating: 'tooHard' }));

    expect(selectSession(store.getState(), entry).blocks[1].repetitionCount).toBe(8);
  });
});

describe('selectScheduledSession', () => {
  test.each([
    ['subscribed', NEXT_DATE],
    ['onboarded', TEST_DATE],
  ])('in scenario %s, the day after an unfinished release, gives %s', async (scenario, date) => {
    const { store } = await createTestStore({ scenario });
    store.dispatch(playSession(RELEASE));

    store.dispatch(clockTicked(getTimestamp(NEXT_DATE)));

    const entry = selectScheduledSession(store.getState(), { sessionType: 'release' });
    expect(entry.scheduledDate).toBe(date);
  });

  test('replaces a sessionType that is not scheduled today', async () => {
    const { store } = await createTestStore();

    const entry = selectScheduledSession(store.getState(), { sessionType: 'posture' });

    expect(entry.sessionType).toBe('walk');
  });
});

test.each([
  ['release', -2, 'done'],
  ['posture', -2, 'missed'],
  ['release', 0, 'unfinished'],
  ['strength', 0, 'due'],
  ['row', 1, 'upcoming'],
])('selectSessionStatus of %s at day offset %i is %s', async (sessionType, dayOffset, expected) => {
  const { store } = await createTestStore({ scenario: 'week-7' });
  store.dispatch(playSession(RELEASE));

  const entry = { sessionType, scheduledDate: addDays(TEST_DATE, dayOffset) };

  expect(selectSessionStatus(store.getState(), entry)).toBe(expected);
});

test.each([
  [['release'], { sessionType: 'walk', scheduledDate: TEST_DATE }],
  [['release', 'walk'], { sessionType: 'strength', scheduledDate: NEXT_DATE }],
])('selectNextSession after %j is %j', async (loggedTypes, expected) => {
  const { store } = await createTestStore();

  loggedTypes.forEach((sessionType) => store.dispatch(saveLog(sessionType)));

  expect(selectNextSession(store.getState())).toMatchObject(expected);
});
