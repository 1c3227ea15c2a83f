import { createProfile } from '../profile';
import { calculateAdherence } from './adherence';

// Day 1 of the programme: a release and a walk.
const DATE = '2027-01-04';
const MET = { metCount: 1, totalCount: 1 };
const UNMET = { metCount: 0, totalCount: 1 };
const UNSCORED = { metCount: 0, totalCount: 0 };

const EMPTY_DAY = {
  date: DATE,
  isToday: false,
  plan: { windowStart: '10:00', windowHours: 10 },
  sessionLogs: [],
  mealLogs: [],
  eatenKcal: 0,
  targetKcal: 1600,
  waterMl: 0,
};

function scoreDay(fields, healthConditions = []) {
  return calculateAdherence([{ ...EMPTY_DAY, ...fields }], {
    profile: createProfile({ startDate: DATE, healthConditions }),
    hasFluidLimit: healthConditions.includes('fluidLimit'),
  });
}

const createSessionLog = (sessionType) => ({ scheduledDate: DATE, sessionType });
const createMealLog = (time, kcalTotal = 500) => ({ time, kcalTotal, approved: true });

test('a day without logs is in no count', () => {
  expect(scoreDay({})).toEqual({
    sessions: UNSCORED,
    calories: UNSCORED,
    window: UNSCORED,
    water: UNSCORED,
  });
});

test('today counts only results that are final', () => {
  const scores = scoreDay({
    isToday: true,
    sessionLogs: [createSessionLog('release')],
    mealLogs: [createMealLog('12:00')],
    eatenKcal: 1500,
    waterMl: 500,
  });

  expect(scores).toEqual({ sessions: MET, calories: UNSCORED, window: UNSCORED, water: UNSCORED });
});

test('a repeated session counts once', () => {
  const { sessions } = scoreDay({ sessionLogs: ['release', 'release'].map(createSessionLog) });

  expect(sessions).toEqual({ metCount: 1, totalCount: 2 });
});

test('the sessions of a day with only a water log are in the total', () => {
  expect(scoreDay({ waterMl: 250 }).sessions).toEqual({ metCount: 0, totalCount: 2 });
});

test.each([
  [{ eatenKcal: 1700 }, MET],
  [{ eatenKcal: 1701 }, UNMET],
  [{ eatenKcal: 1200 }, MET],
  [{ eatenKcal: 1199 }, UNSCORED],
  [{ eatenKcal: 1600, targetKcal: null }, UNSCORED],
])('calories of %j score %j', (fields, expectedScore) => {
  expect(scoreDay(fields).calories).toEqual(expectedScore);
});

test.each([
  [['09:30', '20:30'], MET],
  [['09:29', '17:00'], UNMET],
  [['10:00', '20:31'], UNMET],
  [[null], UNSCORED],
])('meals at %j in a 10:00–20:00 window score %j', (times, expectedScore) => {
  expect(scoreDay({ mealLogs: times.map((time) => createMealLog(time)) }).window).toEqual(
    expectedScore,
  );
});

test('a window that closes at midnight includes a meal at 23:50', () => {
  const plan = { windowStart: '12:00', windowHours: 12 };

  expect(scoreDay({ plan, mealLogs: [createMealLog('23:50')] }).window).toEqual(MET);
});

test('a 15 kcal drink outside the window is ignored', () => {
  const mealLogs = [createMealLog('07:00', 15), createMealLog('12:00')];

  expect(scoreDay({ mealLogs }).window).toEqual(MET);
});

test.each([
  [{ waterMl: 2000 }, MET],
  [{ waterMl: 1750 }, UNMET],
  [{ waterMl: 2000, isToday: true }, MET],
])('water of %j scores %j', (fields, expectedScore) => {
  expect(scoreDay(fields).water).toEqual(expectedScore);
});

test.each([
  ['eatingDisorder', ['sessions', 'water']],
  ['fluidLimit', ['sessions']],
])('health condition %s leaves only %j', (healthCondition, expectedHabits) => {
  expect(Object.keys(scoreDay({}, [healthCondition]))).toEqual(expectedHabits);
});
