import { createApi } from 'services/api';
import { completeSignIn } from 'store/account/thunks';
import { loadAllPartitions } from 'store/persistence/loading';
import { syncRecords } from 'store/sync/thunks';
import { ServiceError } from 'utils/errors';
import { createFakeStorage } from '../fakes/storage';
import { listKillStates } from './recordFixtures';
import { createTestEnvironment, flushWrites, launchStore } from './testStore';

/** The app's real store, storage layer and API client, on a network that a test controls. */
export class SimulatedPhone {
  isOffline = false;
  #isResponseLost = false;
  #onRequestSent = null;

  constructor({ serverUrl, clock }) {
    const { services } = createTestEnvironment();
    const api = createApi({ baseUrl: serverUrl, tokenStore: services.tokenStore });
    this.services = {
      ...services,
      clock,
      api: { ...api, syncRecords: (body) => this.#sendSyncRequest(api, body) },
    };
  }

  async #sendSyncRequest(api, body) {
    if (this.isOffline) throw new ServiceError('network', 'isOffline is true');
    const responsePromise = api.syncRecords(body);
    this.#onRequestSent?.();
    this.#onRequestSent = null;
    const response = await responsePromise;
    if (this.#isResponseLost) throw new ServiceError('timeout', 'isResponseLost is true');
    return response;
  }

  async #launch() {
    this.store = await launchStore(this.services);
    await this.store.dispatch(loadAllPartitions());
  }

  async signIn(credentials) {
    await this.#launch();
    await this.store.dispatch(completeSignIn(await this.services.api.login(credentials)));
  }

  sync({ isResponseLost = false, onRequestSent = null } = {}) {
    this.#isResponseLost = isResponseLost;
    this.#onRequestSent = onRequestSent;
    return this.store.dispatch(syncRecords());
  }

  /** Syncs, and relaunches from the intermediate storage state that `chooseState` returns. */
  async restartDuringSync(chooseState) {
    await flushWrites(this.store);
    const initialState = [...this.services.storage.items];
    const killStates = await listKillStates(this.services, async () => {
      await this.sync();
      await flushWrites(this.store);
    });
    this.services.storage = createFakeStorage(chooseState([initialState, ...killStates]));
    await this.#launch();
  }
}
