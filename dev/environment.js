import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { createDevState } from './devState';
import { loadScenario } from './scenarios/loadScenario';
import { createDevServices } from './services';

const DEV_STATE_KEY = 'midstride-dev';

/** The dev server runs on the machine that serves the bundle. */
function getDefaultApiUrl() {
  const { hostUri, extra } = Constants.expoConfig;
  const hostname = hostUri?.split(':')[0] ?? globalThis.location.hostname;
  return `http://${hostname}:${extra.apiPort}`;
}

/** Creates the dev state and services, and loads the scenario that the URL or the panel names. */
export async function startEnvironment({ scenarioName }) {
  const storedValues = JSON.parse((await AsyncStorage.getItem(DEV_STATE_KEY)) ?? '{}');
  const devState = createDevState(storedValues, (values) =>
    AsyncStorage.setItem(DEV_STATE_KEY, JSON.stringify(values)),
  );
  const apiUrl = storedValues.apiUrl ?? getDefaultApiUrl();
  const services = createDevServices({ devState, apiUrl });

  const requestedScenarioName = scenarioName ?? storedValues.nextScenarioName;
  if (requestedScenarioName) {
    await devState.setValues({ nextScenarioName: null });
    // Separate services keep the scenario's store from observing the app's requests.
    await loadScenario(requestedScenarioName, {
      devState,
      services: createDevServices({ devState, apiUrl }),
    });
  }

  const environment = { devState, services, apiUrl };
  // Browser tests and the debugger's console reach the fakes through this global.
  globalThis.midstrideDev = environment;
  return environment;
}
