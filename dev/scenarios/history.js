import { getWindowTimestamps } from 'domain/eatingWindow';
import { createHealthSample } from 'domain/healthSamples';
import { findPlanForDate } from 'domain/plans';
import { listScheduledSessions } from 'domain/sessions';
import { addDays, getTimestamp, MS_PER_HOUR, SECONDS_PER_MINUTE } from 'utils/dates';
import { createSampleMealLogs } from './mealHistory';
import { getSampleWeightKg } from './programme';

const BLOCK_COUNT = 8;
const MISSED_WORKOUT_INTERVAL_DAYS = 11;
const WATER_TIMES = ['08:00', '11:00', '14:00', '17:00'];
const MEAN_STEP_COUNT = 6500;
const STEP_COUNT_VARIATION = 2200;
const DAYS_PER_STIFFNESS_LEVEL = 45;

export function createSampleSessionLog({ date, profile, createUuid }, sessionType) {
  return {
    id: createUuid(),
    date,
    scheduledDate: date,
    sessionType,
    blocksDone: BLOCK_COUNT,
    blocksTotal: BLOCK_COUNT,
    durationSec: profile.minutesPerDay * SECONDS_PER_MINUTE,
    createdAt: getTimestamp(date, sessionType === 'release' ? '07:30' : '16:00'),
  };
}

function createSessionLogs(day) {
  const isWorkoutMissed = day.dayIndex > 0 && day.dayIndex % MISSED_WORKOUT_INTERVAL_DAYS === 0;
  return listScheduledSessions(day.profile, day.date)
    .filter(({ sessionType }) => sessionType === 'release' || !isWorkoutMissed)
    .map(({ sessionType }) => createSampleSessionLog(day, sessionType));
}

function createWaterLogs({ date, dayIndex, createUuid }) {
  const times = dayIndex % WATER_TIMES.length === 1 ? WATER_TIMES.slice(1) : WATER_TIMES;
  return times.map((time) => ({
    id: createUuid(),
    date,
    ml: 500,
    createdAt: getTimestamp(date, time),
  }));
}

function createFastLogs({ date, plan, isLastDay, createUuid }) {
  // The last day's fast could end later than the present.
  if (isLastDay) return [];
  const startedAt = getWindowTimestamps(plan, date).closesAt - MS_PER_HOUR;
  return [
    {
      id: createUuid(),
      date,
      startedAt,
      endedAt: getWindowTimestamps(plan, addDays(date, 1)).opensAt,
    },
  ];
}

function createCheckIns({ date, dayIndex, profile }) {
  if (dayIndex % 2 === 1) return [];
  const stiffness = Math.max(
    0,
    Math.round(Math.max(0.5, 2.4 - dayIndex / DAYS_PER_STIFFNESS_LEVEL) + Math.sin(dayIndex) / 2),
  );
  return [{ id: date, date, stiffness, stress: profile.tension, minutes: profile.minutesPerDay }];
}

function createHealthSamples({ date, dayIndex }) {
  const createSample = (type, value) => createHealthSample({ date, type, source: 'manual', value });
  const steps = createSample(
    'steps',
    Math.round(MEAN_STEP_COUNT + STEP_COUNT_VARIATION * Math.sin(dayIndex * 2)),
  );
  return dayIndex % 2 === 0
    ? [steps, createSample('weight', getSampleWeightKg(dayIndex))]
    : [steps];
}

/** Returns the records, by collection, of each of the `elapsedDayCount` days before today. */
export function createSampleHistory({
  profile,
  plans,
  elapsedDayCount,
  previousDayKcal,
  createUuid,
}) {
  const days = Array.from({ length: elapsedDayCount }, (_, dayIndex) => {
    const date = addDays(profile.startDate, dayIndex);
    const isLastDay = dayIndex === elapsedDayCount - 1;
    const kcalTotal = isLastDay ? previousDayKcal : undefined;
    return {
      date,
      dayIndex,
      isLastDay,
      kcalTotal,
      profile,
      plan: findPlanForDate(plans, date),
      createUuid,
    };
  });

  return {
    checkIns: days.flatMap(createCheckIns),
    fastLogs: days.flatMap(createFastLogs),
    healthSamples: days.flatMap(createHealthSamples),
    mealLogs: days.flatMap(createSampleMealLogs),
    sessionLogs: days.flatMap(createSessionLogs),
    waterLogs: days.flatMap(createWaterLogs),
  };
}
