import { createHealthSample } from 'domain/healthSamples';
import { createProfile } from 'domain/profile';
import { createAppStore } from 'store';
import { completeSignIn } from 'store/account/thunks';
import { clearLocalData } from 'store/app/thunks';
import { completeStorageOperations } from 'store/persistence/thunks';
import { createProgramme } from 'store/programme/thunks';
import { saveRecord, saveRecords } from 'store/records/thunks';
import { settingsChanged } from 'store/settings/slice';
import { syncRecords } from 'store/sync/thunks';
import { addDays, getLocalDate, MS_PER_DAY } from 'utils/dates';
import { SCENARIOS } from './definitions';
import { createSampleHistory, createSampleSessionLog } from './history';
import { createSampleProgramme, SAMPLE_ANSWERS, SAMPLE_HEIGHT_CM } from './programme';

const SCENARIO_PASSWORD = 'midstride-demo';

function createSubscriberRecords(scenario, { clock, device }) {
  const { elapsedDayCount, reviewCount = 0, hasMeasurements = true } = scenario;
  const startDate = addDays(getLocalDate(clock.now()), -elapsedDayCount);
  const measurements = hasMeasurements ? { heightCm: SAMPLE_HEIGHT_CM, healthConditions: [] } : {};
  const profile = createProfile({ ...SAMPLE_ANSWERS, ...measurements, startDate });
  const { plans, reviews } = createSampleProgramme(profile, reviewCount);
  const history = createSampleHistory({
    ...scenario,
    profile,
    plans,
    createUuid: device.createUuid,
  });

  if (hasMeasurements) {
    history.healthSamples.push(
      createHealthSample({
        date: startDate,
        type: 'weight',
        source: 'manual',
        value: plans[0].weightKg,
      }),
    );
  }
  return { plans, profile: [profile], reviews, ...history };
}

const createSubscriber = (scenario, devState) => async (dispatch, _getState, services) => {
  const { api, clock, device } = services;
  const purchasedAt = clock.now() - scenario.elapsedDayCount * MS_PER_DAY;
  await devState.setValues({ subscription: { productId: 'monthly', purchasedAt, hasTrial: true } });

  for (const [collection, records] of Object.entries(createSubscriberRecords(scenario, services))) {
    await dispatch(saveRecords(collection, records));
  }
  if (scenario.hasMeasurements !== false)
    dispatch(settingsChanged({ weightUnit: 'kg', heightUnit: 'cm' }));

  const email = `ann-${device.createUuid().split('-')[0]}@midstride.test`;
  const session = await api.register({ email, password: SCENARIO_PASSWORD });
  await dispatch(completeSignIn(session, { isNewAccount: true }));
  await dispatch(syncRecords());
};

/** Replaces the stored data with scenario `name`. A subscriber gets a new account on the server. */
export async function loadScenario(name, { devState, services }) {
  const scenario = SCENARIOS[name];
  if (!scenario)
    throw new Error(`scenario is "${name}", expected one of ${Object.keys(SCENARIOS).join(', ')}`);

  const { dispatch } = createAppStore(services, []);
  await dispatch(clearLocalData());
  await devState.setValues({ subscription: null });

  if (scenario.stage === 'subscribed') await dispatch(createSubscriber(scenario, devState));
  if (scenario.stage === 'onboarded' || scenario.stage === 'locked')
    dispatch(createProgramme(SAMPLE_ANSWERS));
  if (scenario.stage === 'locked') {
    const day = {
      date: getLocalDate(services.clock.now()),
      profile: SAMPLE_ANSWERS,
      createUuid: services.device.createUuid,
    };
    dispatch(saveRecord('sessionLogs', createSampleSessionLog(day, 'release')));
  }
  await dispatch(completeStorageOperations());
}
