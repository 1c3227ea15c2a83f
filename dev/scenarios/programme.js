import { createPlan } from 'domain/plans';
import { PHASE_COUNT, WEEKS_PER_PHASE } from 'domain/programme';
import { addDays, DAYS_PER_WEEK, getTimestamp } from 'utils/dates';

export const SAMPLE_ANSWERS = {
  ageBand: '45-54',
  stiffness: 1,
  tension: 1,
  minutesPerDay: 15,
  tensionRegions: ['shoulders', 'lowerBack'],
  windowStart: '10:00',
  targetWindowHours: 8,
};

export const SAMPLE_HEIGHT_CM = 163;
const INITIAL_WEIGHT_KG = 66.5;
const TOTAL_WEIGHT_LOSS_KG = 6;
const WEIGHT_LOSS_TIME_CONSTANT_DAYS = 140;
const WEIGHT_NOISE_KG = 0.3;

/** Returns a weight that falls and levels off, with day-to-day noise. */
export function getSampleWeightKg(dayIndex) {
  const lossKg = TOTAL_WEIGHT_LOSS_KG * (1 - Math.exp(-dayIndex / WEIGHT_LOSS_TIME_CONSTANT_DAYS));
  return Number((INITIAL_WEIGHT_KG - lossKg + WEIGHT_NOISE_KG * Math.sin(dayIndex)).toFixed(1));
}

/** Returns the `plans` and `reviews` after `reviewCount` reviews, each confirmed when due. */
export function createSampleProgramme(profile, reviewCount) {
  const plans = [
    createPlan(profile, {
      effectiveDate: profile.startDate,
      weightKg: profile.heightCm && INITIAL_WEIGHT_KG,
    }),
  ];
  const reviews = [];

  for (let reviewNumber = 1; reviewNumber <= reviewCount; reviewNumber += 1) {
    const week = reviewNumber * WEEKS_PER_PHASE;
    const dayIndex = (week - 1) * DAYS_PER_WEEK;
    const date = addDays(profile.startDate, dayIndex);
    const plan = createPlan(profile, {
      effectiveDate: date,
      reviewCount: reviewNumber,
      confirmedAt: getTimestamp(date, '09:00'),
      isMaintenance: reviewNumber === PHASE_COUNT,
      weightKg: getSampleWeightKg(dayIndex),
    });
    plans.push(plan);
    reviews.push({
      id: `week-${week}`,
      week,
      status: 'confirmed',
      answeredDate: date,
      proposed: plan,
    });
  }
  return { plans, reviews };
}
