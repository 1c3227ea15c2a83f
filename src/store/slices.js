import { accountSlice } from './account/slice';
import { appSlice } from './app/slice';
import { billingSlice } from './billing/slice';
import { shoppingListSlice } from './food/shoppingListSlice';
import { pedometerSlice } from './health/pedometerSlice';
import { healthSlice } from './health/slice';
import { onboardingSlice } from './onboarding/slice';
import { persistenceSlice } from './persistence/slice';
import { photosSlice } from './photos/slice';
import { recordsSlice } from './records/slice';
import { remindersSlice } from './reminders/slice';
import { sessionsSlice } from './sessions/slice';
import { settingsSlice } from './settings/slice';
import { syncSlice } from './sync/slice';
import { syncStatusSlice } from './sync/statusSlice';

/**
 * Each is stored whole under one key, in this order. `sync` precedes `account`, so that a sign-in
 * is never stored without its instruction to pull first.
 */
export const PERSISTED_SLICES = [
  syncSlice,
  accountSlice,
  billingSlice,
  healthSlice,
  onboardingSlice,
  photosSlice,
  sessionsSlice,
  settingsSlice,
  shoppingListSlice,
];

const TRANSIENT_SLICES = [
  appSlice,
  pedometerSlice,
  persistenceSlice,
  remindersSlice,
  syncStatusSlice,
];

/** `records` is stored too, as one key per partition. */
export const ALL_SLICES = [recordsSlice, ...PERSISTED_SLICES, ...TRANSIENT_SLICES];
