import * as fc from 'fast-check';

import { getExercise } from 'content/exercises';
import { REGION_IDS } from 'content/regions';
import { createPlan } from 'domain/plans';
import { createProfile } from 'domain/profile';
import { PHASE_COUNT, WEEKS_PER_PHASE } from 'domain/programme';
import { composeSession } from 'domain/sessions';
import { addDays, DAYS_PER_WEEK } from 'utils/dates';

const START_DATE = '2027-01-08';
const PROPERTY_SEED = 45;

export const ALL_DEMANDS = ['kneeling', 'floor', 'wrists'];

/**
 * Returns the inputs of `composeSession` for `day` of `week`. By default every review was confirmed
 * at the end of its phase. Remaining options override fields of the profile.
 */
export function createSessionInputs({
  week = 1,
  day = 1,
  reviewCount = Math.min(Math.floor((week - 1) / WEEKS_PER_PHASE), PHASE_COUNT),
  checkIn,
  effortRatings,
  ...profileFields
} = {}) {
  const profile = createProfile({
    ageBand: '55-64',
    stiffness: 0,
    tension: 0,
    minutesPerDay: 15,
    tensionRegions: ['shoulders', 'lowerBack'],
    windowStart: '08:00',
    targetWindowHours: 10,
    startDate: START_DATE,
    ...profileFields,
  });
  const effectiveDate = addDays(START_DATE, reviewCount * WEEKS_PER_PHASE * DAYS_PER_WEEK);
  return {
    scheduledDate: addDays(START_DATE, (week - 1) * DAYS_PER_WEEK + day - 1),
    profile,
    plan: createPlan(profile, { effectiveDate, reviewCount }),
    checkIn,
    effortRatings,
  };
}

export function composeTestSession(sessionType, options) {
  return composeSession({ sessionType, ...createSessionInputs(options) });
}

export function listSessionExercises(session) {
  return session.blocks.map((block) => getExercise(block.exerciseId));
}

const optionsArbitrary = fc.record({
  week: fc.integer({ min: 1, max: 26 }),
  day: fc.integer({ min: 1, max: DAYS_PER_WEEK }),
  ageBand: fc.constantFrom('45-54', '55-64', '65+'),
  stiffness: fc.nat(3),
  tension: fc.nat(3),
  minutesPerDay: fc.constantFrom(10, 15, 20, 30),
  tensionRegions: fc.shuffledSubarray(REGION_IDS, { minLength: 1 }),
  avoidedDemands: fc.subarray(ALL_DEMANDS),
  effortRatings: fc.array(fc.constantFrom('tooEasy', 'aboutRight', 'tooHard')),
});

/** Calls `assertOptions` with `runCount` seeded random options for `createSessionInputs`. */
export function assertForAllOptions(runCount, assertOptions) {
  fc.assert(fc.property(optionsArbitrary, assertOptions), {
    seed: PROPERTY_SEED,
    numRuns: runCount,
  });
}
