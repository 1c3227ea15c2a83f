import { createApi } from './api';
import { billing } from './billing';
import { camera } from './camera';
import { clock } from './clock';
import { createCrashReporter } from './crashReporter';
import { device } from './device';
import { files } from './files';
import { health } from './health';
import { keepAwake } from './keepAwake';
import { network } from './network';
import { notifications } from './notifications';
import { pedometer } from './pedometer';
import { speech } from './speech';
import { storage } from './storage';
import { tokenStore } from './tokenStore';

/** @typedef {ReturnType<typeof createServices>} Services */

/** Returns the real adapter for every external system. */
export function createServices({ apiUrl, sentryDsn }) {
  return {
    api: createApi({ baseUrl: apiUrl, tokenStore }),
    billing,
    camera,
    clock,
    crashReporter: createCrashReporter({ dsn: sentryDsn }),
    device,
    files,
    health,
    keepAwake,
    network,
    notifications,
    pedometer,
    speech,
    storage,
    tokenStore,
  };
}
