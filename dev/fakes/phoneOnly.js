import { createFakeHealth } from './health';
import { createFakeKeepAwake } from './keepAwake';
import { createFakeNotifications } from './notifications';
import { createFakePedometer } from './pedometer';
import { createFakeSpeech } from './speech';
import { createFakeTokenStore } from './tokenStore';

/** Returns the fakes that the browser preview and the tests share. */
export function createPhoneOnlyFakes(dependencies) {
  return {
    health: createFakeHealth(dependencies),
    keepAwake: createFakeKeepAwake(dependencies),
    notifications: createFakeNotifications(dependencies),
    pedometer: createFakePedometer(dependencies),
    speech: createFakeSpeech(dependencies),
    tokenStore: createFakeTokenStore(dependencies),
  };
}
