/**
 * `elapsedDayCount` is the number of days since the programme started, each with a history.
 * `reviewCount` reviews were confirmed on their due dates.
 */
export const SCENARIOS = {
  fresh: { description: 'A new installation', stage: 'fresh' },
  onboarded: { description: 'Before the free session', stage: 'onboarded' },
  locked: { description: 'Free session done, no account', stage: 'locked' },
  'first-day': {
    description: 'Just subscribed, Food not set up',
    stage: 'subscribed',
    elapsedDayCount: 0,
    hasMeasurements: false,
  },
  subscribed: { description: 'Day 1, target 1,600 kcal', stage: 'subscribed', elapsedDayCount: 0 },
  overeaten: {
    description: '1,900 kcal eaten yesterday',
    stage: 'subscribed',
    elapsedDayCount: 1,
    previousDayKcal: 1900,
  },
  'one-week': { description: 'A week of history', stage: 'subscribed', elapsedDayCount: 8 },
  'week-6': { description: 'The first review is due', stage: 'subscribed', elapsedDayCount: 35 },
  'week-7': { description: 'Phase 2', stage: 'subscribed', elapsedDayCount: 46, reviewCount: 1 },
  'phase-3': {
    description: 'Window 10:00–20:00',
    stage: 'subscribed',
    elapsedDayCount: 85,
    reviewCount: 2,
  },
  'week-24': {
    description: 'The last review is due',
    stage: 'subscribed',
    elapsedDayCount: 161,
    reviewCount: 3,
  },
  'week-25': {
    description: 'Maintenance',
    stage: 'subscribed',
    elapsedDayCount: 171,
    reviewCount: 4,
  },
  'five-years': {
    description: 'Five years of history',
    stage: 'subscribed',
    elapsedDayCount: 1828,
    reviewCount: 4,
  },
};
