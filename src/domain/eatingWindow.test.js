import { getTimestamp } from 'utils/dates';

import { getWindowClose, getWindowTimestamps, listMealSlots } from './eatingWindow';

const PLAN = { windowStart: '10:00', windowHours: 10, safeguard: null };
const MIDNIGHT_PLAN = { ...PLAN, windowStart: '12:00', windowHours: 12 };

test('closes the window windowHours after windowStart', () => {
  expect(getWindowClose({ windowStart: '07:30', windowHours: 11 })).toBe('18:30');
});

test('schedules a 10:00–20:00 window at 10:00, 17:00 and 19:00–20:00', () => {
  expect(listMealSlots(PLAN)).toMatchObject([
    { slot: 'first', name: 'First meal', time: '10:00', endTime: null },
    { slot: 'dinner', name: 'Dinner', time: '17:00', endTime: null },
    { slot: 'snack', name: 'Snack', time: '19:00', endTime: '20:00' },
  ]);
});

test('schedules the snack before a midnight close', () => {
  expect(listMealSlots(MIDNIGHT_PLAN).at(-1)).toMatchObject({ time: '23:00', endTime: '00:00' });
});

test('returns both window edges on the given date', () => {
  expect(getWindowTimestamps(PLAN, '2027-01-08')).toEqual({
    opensAt: getTimestamp('2027-01-08', '10:00'),
    closesAt: getTimestamp('2027-01-08', '20:00'),
  });
});

test('returns a midnight close as the start of the next date', () => {
  const { closesAt } = getWindowTimestamps(MIDNIGHT_PLAN, '2027-01-08');

  expect(closesAt).toBe(getTimestamp('2027-01-09'));
});

test('suggests drinks between the first meal and dinner', () => {
  expect(listMealSlots(PLAN)[0].guidance).toBe('Until dinner: water, tea or coffee.');
});

test('omits drink prompts under the health condition safeguard', () => {
  const slots = listMealSlots({ ...PLAN, safeguard: 'healthCondition' });

  expect(slots.map((slot) => slot.guidance).join(' ')).not.toMatch(/water|tea|coffee/);
});
