import * as fc from 'fast-check';
import { selectAllRecords, selectEntry, selectPendingEntries } from 'store/records/selectors';
import { deleteRecord, saveRecord } from 'store/records/thunks';
import { addDays, MS_PER_DAY, MS_PER_MINUTE } from 'utils/dates';
import { startDevServer } from '../../../dev/testing/devServer';
import { SimulatedPhone } from '../../../dev/testing/simulatedPhone';
import { TEST_DATE } from '../../../dev/testing/testStore';

const SEED = 45;
const OPERATION_COUNT = 10_000;
const SIMULATION_TIMEOUT_MS = 900_000;
const CLOCK_OFFSETS_MS = [-MS_PER_DAY, 0, MS_PER_DAY];
const LOG_DATE_COUNT = 730;
// Few targets for edits make conflicts between phones frequent.
const CONTESTED_RECORD_COUNT = 20;
const CREDENTIALS = { email: 'ann@midstride.test', password: 'three-phones' };

const phones = [];
let server;
let elapsedMs = 0;

/** Every version that any phone wrote, by collection and ID: the model for the expected result. */
const writtenVersions = { waterLogs: new Map(), checkIns: new Map() };
const createdLogs = [];

function writeRecord(phone, createAction, collection, record) {
  phone.store.dispatch(createAction(collection, record));
  const versions = writtenVersions[collection].get(record.id) ?? [];
  writtenVersions[collection].set(record.id, [
    ...versions,
    selectEntry(phone.store.getState(), collection, record),
  ]);
}

function createLog(phone, value) {
  const log = {
    id: `log-${createdLogs.length}`,
    date: addDays(TEST_DATE, -(value % LOG_DATE_COUNT)),
    ml: value,
  };
  createdLogs.push(log);
  writeRecord(phone, saveRecord, 'waterLogs', log);
}

/** Changes a recent log that `phone` holds, or creates one when it holds none. */
function changeRecentLog(phone, value, createAction) {
  const heldLogs = createdLogs
    .slice(-CONTESTED_RECORD_COUNT)
    .filter((log) => selectEntry(phone.store.getState(), 'waterLogs', log)?.data);
  if (heldLogs.length === 0) createLog(phone, value);
  else
    writeRecord(phone, createAction, 'waterLogs', {
      ...heldLogs[value % heldLogs.length],
      ml: value,
    });
}

function changeCheckIn(phone, value, createAction) {
  const date = addDays(TEST_DATE, -(value % CONTESTED_RECORD_COUNT));
  writeRecord(phone, createAction, 'checkIns', { id: date, date, stiffness: value });
}

const OPERATIONS = {
  createLog: { weight: 36, run: createLog },
  editLog: { weight: 20, run: (phone, value) => changeRecentLog(phone, value, saveRecord) },
  deleteLog: { weight: 8, run: (phone, value) => changeRecentLog(phone, value, deleteRecord) },
  saveCheckIn: { weight: 12, run: (phone, value) => changeCheckIn(phone, value, saveRecord) },
  deleteCheckIn: { weight: 3, run: (phone, value) => changeCheckIn(phone, value, deleteRecord) },
  sync: { weight: 10, run: (phone) => phone.sync() },
  loseResponse: { weight: 3, run: (phone) => phone.sync({ isResponseLost: true }) },
  editDuringPush: {
    weight: 3,
    run(phone, value) {
      createLog(phone, value);
      const editedLog = { ...createdLogs.at(-1), ml: value + 1 };
      return phone.sync({
        onRequestSent: () => writeRecord(phone, saveRecord, 'waterLogs', editedLog),
      });
    },
  },
  restart: {
    weight: 2,
    run: (phone, value) => phone.restartDuringSync((states) => states[value % states.length]),
  },
  disconnect: { weight: 1, run: (phone) => (phone.isOffline = true) },
  reconnect: { weight: 2, run: (phone) => (phone.isOffline = false) },
};

function generateSteps() {
  const operations = Object.values(OPERATIONS).map(({ weight, run }) => ({
    weight,
    arbitrary: fc.constant(run),
  }));
  const step = fc.record({
    run: fc.oneof(...operations),
    phoneIndex: fc.nat(CLOCK_OFFSETS_MS.length - 1),
    value: fc.nat(),
  });
  return fc.sample(step, { seed: SEED, numRuns: OPERATION_COUNT, unbiased: true });
}

function indexById(records) {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

/** The latest version of each record wins, except that a deleted log stays deleted. */
function listExpectedRecords(collection) {
  return [...writtenVersions[collection].values()]
    .filter(
      (versions) => collection !== 'waterLogs' || !versions.some(({ isDeleted }) => isDeleted),
    )
    .map((versions) =>
      versions
        .toSorted(
          (first, second) =>
            first.updatedAt - second.updatedAt || (first.deviceId < second.deviceId ? -1 : 1),
        )
        .at(-1),
    )
    .filter(({ isDeleted }) => !isDeleted)
    .map(({ data }) => data);
}

function expectExactRecords(records, collection) {
  const expectedRecords = listExpectedRecords(collection);
  expect(records).toHaveLength(expectedRecords.length);
  expect(indexById(records)).toEqual(indexById(expectedRecords));
}

beforeAll(async () => {
  server = await startDevServer();
  for (const offsetMs of CLOCK_OFFSETS_MS) {
    phones.push(
      new SimulatedPhone({
        serverUrl: server.url,
        clock: { now: () => Date.parse(TEST_DATE) + offsetMs + elapsedMs },
      }),
    );
  }
  await phones[0].services.api.register(CREDENTIALS);
  for (const phone of phones) await phone.signIn(CREDENTIALS);

  for (const { run, phoneIndex, value } of generateSteps()) {
    elapsedMs += MS_PER_MINUTE;
    await run(phones[phoneIndex], value);
  }

  // The first round pushes every phone's changes, and the second pulls them.
  for (const phone of [...phones, ...phones]) {
    phone.isOffline = false;
    await phone.sync();
  }
}, SIMULATION_TIMEOUT_MS);

afterAll(() => server?.stopServer());

describe.each(['waterLogs', 'checkIns'])('after 10,000 operations, %s', (collection) => {
  test.each([0, 1, 2])('on phone %i has nothing lost, duplicated or revived', (phoneIndex) => {
    expectExactRecords(
      selectAllRecords(phones[phoneIndex].store.getState(), collection),
      collection,
    );
  });

  test('on the server has nothing lost, duplicated or revived', async () => {
    const { records } = await phones[0].services.api.exportAccount();

    expectExactRecords(
      records.filter((change) => change.collection === collection).map(({ data }) => data),
      collection,
    );
  });
});

test('no phone is left with a pending change', () => {
  expect(phones.flatMap(({ store }) => selectPendingEntries(store.getState()))).toEqual([]);
});

test('the simulation leaves thousands of logs to compare', () => {
  expect(listExpectedRecords('waterLogs').length).toBeGreaterThan(2000);
});
