import { startAccountListeners } from './account/listeners';
import { startFastingListeners } from './fasting/listeners';
import { startFoodListeners } from './food/listeners';
import { startHealthListeners } from './health/listeners';
import { startPersistenceListeners } from './persistence/listeners';
import { startPhotoListeners } from './photos/listeners';
import { startProgrammeListeners } from './programme/listeners';
import { startReminderListeners } from './reminders/listeners';
import { startSessionListeners } from './sessions/listeners';
import { startSyncListeners } from './sync/listeners';

/** Each takes the listener middleware's `startListening`. */
export const ALL_LISTENERS = [
  startAccountListeners,
  startFastingListeners,
  startFoodListeners,
  startHealthListeners,
  startPersistenceListeners,
  startPhotoListeners,
  startProgrammeListeners,
  startReminderListeners,
  startSessionListeners,
  startSyncListeners,
];
