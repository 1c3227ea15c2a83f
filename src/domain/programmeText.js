import { PHASES } from 'content/phases';

import { PROGRAMME_WEEK_COUNT } from './programme';

export function formatPhase({ phase, isMaintenance }) {
  return isMaintenance ? 'Maintenance' : `Phase ${phase} · ${PHASES[phase - 1].name}`;
}

export function formatWeek(week) {
  return week > PROGRAMME_WEEK_COUNT ? `Week ${week}` : `Week ${week} of ${PROGRAMME_WEEK_COUNT}`;
}
