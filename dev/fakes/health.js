import { countDaysBetween, listDates } from 'utils/dates';

const REFERENCE_DATE = '2020-01-01';
const MEAN_STEP_COUNT = 6200;
const STEP_COUNT_VARIATION = 1900;
const MEAN_WEIGHT_KG = 66.4;
const WEIGHT_VARIATION_KG = 0.3;
const WEIGHT_INTERVAL_DAYS = 3;

/** Returns values that depend on `date` alone, so that a second import finds no change. */
function generateValues(date) {
  const dayIndex = countDaysBetween(REFERENCE_DATE, date);
  const weightKg = MEAN_WEIGHT_KG + WEIGHT_VARIATION_KG * Math.sin(dayIndex);
  return {
    steps: Math.round(MEAN_STEP_COUNT + STEP_COUNT_VARIATION * Math.sin(dayIndex * 2)),
    weight: dayIndex % WEIGHT_INTERVAL_DAYS === 0 ? Number(weightKg.toFixed(1)) : undefined,
  };
}

/**
 * Dev state: `healthMode` is the store's condition and the answer to its prompt (`partial` allows
 * steps only). `healthValuesByDate`, as `{ [date]: { steps, weight } }`, replaces the generated data.
 * @returns {import('services/health/types').HealthService}
 */
export function createFakeHealth({ devState }) {
  const getMode = () => devState.getValues().healthMode ?? 'granted';

  async function readValues(type, { startDate, endDate }) {
    if (getMode() === 'empty') return [];
    const { healthValuesByDate } = devState.getValues();
    const getValues = (date) =>
      healthValuesByDate ? healthValuesByDate[date] : generateValues(date);
    return listDates(startDate, endDate)
      .map((date) => ({ date, value: getValues(date)?.[type] }))
      .filter(({ value }) => value !== undefined);
  }

  return {
    name: 'Health Connect',
    settingsInstructions: 'In Health Connect, choose Midstride and allow Steps and Weight.',
    getAvailability: async () =>
      ['unavailable', 'updateRequired'].includes(getMode()) ? getMode() : 'available',
    requestPermissions: () => devState.setValues({ wasHealthPermissionRequested: true }),
    getPermissions: async () => ({
      steps: getMode() !== 'denied',
      weight: !['denied', 'partial'].includes(getMode()),
    }),
    readSteps: (range) => readValues('steps', range),
    readWeights: (range) => readValues('weight', range),
    openSettings: () => devState.setValues({ wereHealthSettingsOpened: true }),
  };
}
