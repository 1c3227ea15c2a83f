import { REGION_IDS, REGION_NAMES } from 'content/regions';
import { capitalizeText, formatList } from 'utils/format';

const BACK_REGION_IDS = ['upperBack', 'lowerBack'];
const MAX_TITLE_LENGTH = 24;
const OPENING_GLIDE_PHRASES = [
  null,
  'an opening glide for stiffness',
  'two opening glides for stiffness',
];

/** Returns the most specific title for `regionIds` that fits MAX_TITLE_LENGTH. */
export function formatReleaseTitle(regionIds) {
  const sortedIds = REGION_IDS.filter((id) => regionIds.includes(id));
  const fullNames = sortedIds.map((id) => REGION_NAMES[id]);
  const shortNames = sortedIds.map((id) =>
    BACK_REGION_IDS.includes(id) ? 'Back' : REGION_NAMES[id],
  );
  const titles = [fullNames, [...new Set(shortNames)]].map((names) =>
    capitalizeText(formatList(names).toLowerCase()),
  );
  return titles.find((title) => title.length <= MAX_TITLE_LENGTH) ?? 'Whole body';
}

export function formatReleaseSummary({ minutes, openingGlideCount, hasLongerBreathing }) {
  const phrases = [
    OPENING_GLIDE_PHRASES[openingGlideCount],
    'slow holds',
    hasLongerBreathing ? 'longer breathing to unwind' : 'a minute of breathing',
  ];
  return `Shaped for your ${minutes} minutes: ${formatList(phrases.filter(Boolean))}.`;
}
