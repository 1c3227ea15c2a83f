import { AVOIDED_FOOD_OPTIONS } from 'content/meals/avoidedFoods';
import {
  AGE_BAND_OPTIONS,
  MINUTES_OPTIONS,
  STIFFNESS_OPTIONS,
  TENSION_OPTIONS,
} from 'content/profileOptions';
import { REGION_IDS, REGION_NAMES } from 'content/regions';
import { capitalizeText, formatCount, formatList, formatTime } from 'utils/format';
import { formatHeight, formatWeight } from 'utils/units';

/**
 * A row of About you.
 * @typedef {object} Detail
 * @property {string} id The ID of its Question, or MEASUREMENTS_DETAIL_ID.
 * @property {string} icon
 * @property {string} title
 * @property {(profile: object, context: { weightKg: number | null, units: object }) => string} describeAnswer
 */

export const MEASUREMENTS_DETAIL_ID = 'measurements';

function createChoiceDetail({ options, ...detail }) {
  const describeAnswer = (profile) =>
    options.find(({ value }) => value === profile[detail.id]).title;
  return { ...detail, describeAnswer };
}

function formatLabels(labels) {
  return capitalizeText(formatList(labels).toLowerCase());
}

function describeMeasurements({ heightCm }, { weightKg, units }) {
  const texts = [
    weightKg && formatWeight(weightKg, units.weightUnit),
    heightCm && formatHeight(heightCm, units.heightUnit),
  ];
  return texts.filter(Boolean).join(' · ') || 'Not added yet';
}

function describeHealthConditions({ healthConditions }) {
  if (healthConditions === null) return 'Not answered yet';
  if (healthConditions.length === 0) return 'Nothing to allow for';
  return `${formatCount(healthConditions.length, 'thing')} to allow for`;
}

function describeRegions({ tensionRegions }) {
  const regionIds = REGION_IDS.filter((regionId) => tensionRegions.includes(regionId));
  return formatLabels(regionIds.map((regionId) => REGION_NAMES[regionId]));
}

function describeWindow({ windowStart, targetWindowHours }) {
  return `From ${formatTime(windowStart)} · ${targetWindowHours}-hour goal`;
}

function describeAvoidedFoods({ avoidedFoods }) {
  const options = AVOIDED_FOOD_OPTIONS.filter(({ id }) => avoidedFoods.includes(id));
  return formatLabels(options.map(({ label }) => label)) || 'None';
}

/** @type {{ title: string, details: Detail[] }[]} */
export const DETAIL_SECTIONS = [
  {
    title: 'Your body',
    details: [
      createChoiceDetail({
        id: 'ageBand',
        icon: 'person-outline',
        title: 'Age',
        options: AGE_BAND_OPTIONS,
      }),
      {
        id: MEASUREMENTS_DETAIL_ID,
        icon: 'scale-outline',
        title: 'Weight and height',
        describeAnswer: describeMeasurements,
      },
      {
        id: 'healthConditions',
        icon: 'medkit-outline',
        title: 'Your health',
        describeAnswer: describeHealthConditions,
      },
    ],
  },
  {
    title: 'Your sessions',
    details: [
      createChoiceDetail({
        id: 'stiffness',
        icon: 'partly-sunny-outline',
        title: 'Morning stiffness',
        options: STIFFNESS_OPTIONS,
      }),
      createChoiceDetail({
        id: 'tension',
        icon: 'pulse-outline',
        title: 'Daytime tension',
        options: TENSION_OPTIONS,
      }),
      createChoiceDetail({
        id: 'minutesPerDay',
        icon: 'time-outline',
        title: 'Session length',
        options: MINUTES_OPTIONS,
      }),
      {
        id: 'tensionRegions',
        icon: 'body-outline',
        title: 'Tight areas',
        describeAnswer: describeRegions,
      },
    ],
  },
  {
    title: 'Your meals',
    details: [
      {
        id: 'window',
        icon: 'moon-outline',
        title: 'Eating window',
        describeAnswer: describeWindow,
      },
      {
        id: 'avoidedFoods',
        icon: 'restaurant-outline',
        title: 'Foods you avoid',
        describeAnswer: describeAvoidedFoods,
      },
    ],
  },
];
