import { addDays, addMinutesToTime, getTimestamp, MINUTES_PER_HOUR } from 'utils/dates';

/** @typedef {'first' | 'dinner' | 'snack'} MealSlot */

export const MEAL_SLOT_NAMES = { first: 'First meal', dinner: 'Dinner', snack: 'Snack' };

const DINNER_HOURS_BEFORE_CLOSE = 3;
const SNACK_HOURS_BEFORE_CLOSE = 1;

const GUIDANCE_AFTER_SLOT = {
  first: 'Until dinner: water, tea or coffee.',
  dinner: 'Until your snack: water, and a stroll if you fancy one.',
  snack: 'Until tomorrow: water or herbal tea.',
};

// A health condition may be a fluid limit or rule out fasting, so these prompt neither.
const HEALTH_CONDITION_GUIDANCE_AFTER_SLOT = {
  first: 'These times are a guide. Eat sooner if you need to.',
  dinner: 'Until your snack: a rest or a gentle stroll.',
  snack: 'Hungry later on? It’s fine to eat.',
};

function getTimeBeforeClose({ windowStart, windowHours }, hourCount) {
  return addMinutesToTime(windowStart, (windowHours - hourCount) * MINUTES_PER_HOUR);
}

/** Returns the time at which the window of `plan` closes; '00:00' for midnight. */
export function getWindowClose(plan) {
  return getTimeBeforeClose(plan, 0);
}

/** Returns the instants at which the window of `plan` opens and closes for `date`. */
export function getWindowTimestamps(plan, date) {
  const closeTime = getWindowClose(plan);
  const closeDate = closeTime < plan.windowStart ? addDays(date, 1) : date;
  return {
    opensAt: getTimestamp(date, plan.windowStart),
    closesAt: getTimestamp(closeDate, closeTime),
  };
}

/**
 * Returns the day's three slots in order. Only the snack has an `endTime`. `guidance` covers the
 * hours from that slot to the next.
 * @returns {{ slot: MealSlot, name: string, time: string, endTime: string | null, guidance: string }[]}
 */
export function listMealSlots(plan) {
  const guidanceBySlot =
    plan.safeguard === 'healthCondition'
      ? HEALTH_CONDITION_GUIDANCE_AFTER_SLOT
      : GUIDANCE_AFTER_SLOT;
  const createSlot = (slot, time, endTime = null) => ({
    slot,
    name: MEAL_SLOT_NAMES[slot],
    time,
    endTime,
    guidance: guidanceBySlot[slot],
  });

  return [
    createSlot('first', plan.windowStart),
    createSlot('dinner', getTimeBeforeClose(plan, DINNER_HOURS_BEFORE_CLOSE)),
    createSlot('snack', getTimeBeforeClose(plan, SNACK_HOURS_BEFORE_CLOSE), getWindowClose(plan)),
  ];
}
