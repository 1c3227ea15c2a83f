import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import { createApi } from 'services/api';
import { camera } from 'services/camera';
import { device } from 'services/device';
import { files } from 'services/files';
import { health as androidHealth } from 'services/health/index.android';
import { health as iosHealth } from 'services/health/index.ios';
import { keepAwake } from 'services/keepAwake';
import { network } from 'services/network';
import { notifications } from 'services/notifications';
import { pedometer } from 'services/pedometer';
import { speech } from 'services/speech';
import { storage } from 'services/storage';
import { tokenStore } from 'services/tokenStore';
import { createBrowserCamera } from './browser/camera';
import { browserFiles } from './browser/files';
import { browserStorage } from './browser/storage';
import { createFakeBilling } from './fakes/billing';
import { createOffsetClock } from './fakes/clock';
import { createPhoneOnlyFakes } from './fakes/phoneOnly';
import { addOfflineSwitchToApi, addOfflineSwitchToNetwork } from './offlineSwitch';

const consoleCrashReporter = {
  reportError: (error) => console.error(error),
  recordNavigation() {},
};

// Metro inlines requires, so an adapter's native module loads only when its import is read.
function createPhoneServices(dependencies) {
  const services = {
    camera,
    files,
    keepAwake,
    notifications,
    pedometer,
    speech,
    storage,
    tokenStore,
  };
  // Expo Go has every native module except the two health libraries.
  if (isRunningInExpoGo())
    return { ...services, health: createPhoneOnlyFakes(dependencies).health };
  return { ...services, health: Platform.OS === 'ios' ? iosHealth : androidHealth };
}

function createBrowserServices(dependencies) {
  return {
    ...createPhoneOnlyFakes(dependencies),
    camera: createBrowserCamera(dependencies),
    files: browserFiles,
    storage: browserStorage,
  };
}

/** @returns {import('services').Services} */
export function createDevServices({ devState, apiUrl }) {
  const clock = createOffsetClock({ devState });
  const createPlatformServices =
    Platform.OS === 'web' ? createBrowserServices : createPhoneServices;
  const platformServices = createPlatformServices({ devState, clock });
  const api = createApi({ baseUrl: apiUrl, tokenStore: platformServices.tokenStore });

  return {
    ...platformServices,
    api: addOfflineSwitchToApi(api, devState),
    billing: createFakeBilling({ devState, clock, device }),
    clock,
    crashReporter: consoleCrashReporter,
    device,
    network: addOfflineSwitchToNetwork(network, devState),
  };
}
