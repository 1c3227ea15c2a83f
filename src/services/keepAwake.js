import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/**
 * @typedef {object} KeepAwakeService
 * @property {(isEnabled: boolean) => Promise<void>} setEnabled Suspends the screen's auto-lock.
 */

const TAG = 'session';

/** @type {KeepAwakeService} */
export const keepAwake = {
  setEnabled: (isEnabled) => (isEnabled ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG)),
};
