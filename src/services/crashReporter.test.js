import * as Sentry from '@sentry/react-native';
import { logMeal } from 'store/food/mealLogs';
import { saveManualSample } from 'store/health/manualSamples';
import { approveDraft, capturePhoto, estimateDraft } from 'store/photos/thunks';
import { recordsChanged } from 'store/records/slice';
import { ServiceError } from 'utils/errors';
import { createTestStore, launchStore, TEST_DATE } from '../../dev/testing/testStore';
import { createCrashReporter } from './crashReporter';

jest.mock('expo-constants', () => ({ expoConfig: { slug: 'midstride', version: '1.0.0' } }));

const DSN = 'https://public@sentry.test/1';
const PHOTO_URI = 'file:///photos/birthday-cake.jpg';

// The real SDK runs. Its transport ends in this mock, so no request leaves the process.
const fetchMock = jest.fn();
global.fetch = fetchMock;

// The SDK calls the previous handler, and React Native's default rethrows the error.
global.ErrorUtils.setGlobalHandler(() => {});

beforeEach(() => {
  fetchMock.mockReset().mockResolvedValue({ status: 200, headers: new Map() });
});

/** Returns the body of each request to Sentry. */
async function readEnvelopes() {
  await Sentry.flush();
  return fetchMock.mock.calls.map(([, { body }]) => body);
}

async function readEvent() {
  const envelopes = await readEnvelopes();
  expect(envelopes).toHaveLength(1);
  return JSON.parse(envelopes[0].split('\n').at(-1));
}

const logPhotoMeal =
  (estimate) =>
  async (dispatch, _getState, { api }) => {
    api.estimateMeal.mockResolvedValue(estimate);
    const draftId = await dispatch(capturePhoto({ source: 'camera' }));
    await dispatch(estimateDraft(draftId));
    await dispatch(approveDraft(draftId, estimate.items));
  };

test('without a DSN the SDK is not initialised', () => {
  const client = Sentry.getClient();

  createCrashReporter({ dsn: undefined }).reportError(new Error('failure'));

  expect(Sentry.getClient()).toBe(client);
});

describe('with a DSN', () => {
  let crashReporter;

  beforeEach(() => {
    crashReporter = createCrashReporter({ dsn: DSN });
    Sentry.getIsolationScope().clear();
  });

  /** Throws each saved record in the error's message, in a property and in its cause. */
  function startThrowingListener(startListening) {
    startListening({
      actionCreator: recordsChanged,
      effect({ payload: [{ data }] }) {
        const message = `cannot save ${JSON.stringify(data, null, 2)}`;
        throw Object.assign(new TypeError(message, { cause: new Error(message) }), { data });
      },
    });
  }

  test.each([
    {
      kind: 'weight',
      action: saveManualSample({ type: 'weight', date: TEST_DATE, value: 71.3579 }),
      values: ['71.3579'],
    },
    {
      kind: 'meal',
      action: logMeal({
        source: 'manual',
        name: 'Kedgeree',
        items: [{ name: 'Smoked haddock', grams: 137.2468, kcal: 642.8642 }],
      }),
      values: ['Kedgeree', 'Smoked haddock', '137.2468', '642.8642'],
    },
    {
      kind: 'photo',
      action: logPhotoMeal({
        photoId: 'c0ffee00-photo-id',
        items: [{ name: 'Victoria sponge', grams: 95.1357, kcal: 388.9753, confidence: 0.9 }],
      }),
      values: ['Victoria sponge', 'c0ffee00-photo-id', '95.1357', '388.9753'],
    },
  ])('an error while logging a $kind is sent without its values', async ({ action, values }) => {
    const reportError = jest.spyOn(crashReporter, 'reportError');
    const { services } = await createTestStore();
    const store = await launchStore({ ...services, crashReporter }, [startThrowingListener]);

    await store.dispatch(action);

    const envelopes = await readEnvelopes();
    expect(envelopes).toEqual([expect.stringContaining('"type":"TypeError"')]);
    for (const value of values) {
      expect(reportError.mock.lastCall[0].message).toContain(value);
      expect(envelopes[0]).not.toContain(value);
    }
  });

  test.each([
    ['a later line of a message', new Error(`copy was rejected\nbirthday-cake is in ${PHOTO_URI}`)],
    ['an error’s code', Object.assign(new Error('failure'), { code: PHOTO_URI })],
    ['a thrown string', PHOTO_URI],
    ['a thrown object', { uri: PHOTO_URI }],
  ])('a photo’s URI in %s is not sent', async (_description, error) => {
    crashReporter.reportError(error);

    expect(await readEnvelopes()).toEqual([expect.not.stringContaining('birthday-cake')]);
  });

  test('an event keeps the error’s type, code and stack', async () => {
    crashReporter.reportError(Object.assign(new RangeError('failure'), { code: 'IO_EXCEPTION' }));

    const [exception] = (await readEvent()).exception.values;

    expect(exception).toMatchObject({ type: 'RangeError', value: 'code IO_EXCEPTION' });
    expect(exception.stacktrace.frames.at(-1).lineno).toEqual(expect.any(Number));
  });

  test('an uncaught error is sent without its message', async () => {
    await global.ErrorUtils.getGlobalHandler()(new TypeError('Kedgeree'), true);

    expect(await readEvent()).toMatchObject({
      level: 'fatal',
      exception: { values: [{ value: 'message redacted', mechanism: { handled: false } }] },
    });
  });

  test('an allowed phrase is sent without the rest of its message', async () => {
    crashReporter.reportError(new TypeError("Cannot read property 'Kedgeree' of undefined"));

    expect((await readEvent()).exception.values[0].value).toBe('Cannot read property');
  });

  test('route names are the only breadcrumbs', async () => {
    crashReporter.recordNavigation('WeightEntry');
    Sentry.addBreadcrumb({ category: 'console', message: 'Kedgeree' });

    crashReporter.reportError(new Error('failure'));

    expect((await readEvent()).breadcrumbs).toEqual([
      { category: 'navigation', message: 'WeightEntry', timestamp: expect.any(Number) },
    ]);
  });

  test('the user, tags, extras and contexts of the scope are not sent', async () => {
    Sentry.setUser({ email: 'kedgeree@midstride.test' });
    Sentry.setTag('meal', 'kedgeree');
    Sentry.setExtra('meal', 'kedgeree');
    Sentry.setContext('meal', { name: 'kedgeree' });

    crashReporter.reportError(new Error('failure'));

    expect(await readEnvelopes()).toEqual([expect.not.stringContaining('kedgeree')]);
  });

  test('an event without an exception is not sent', async () => {
    Sentry.captureEvent({ message: 'Kedgeree' });

    expect(await readEnvelopes()).toEqual([]);
  });

  test('an event is dropped without a retry or a log when Sentry is unreachable', async () => {
    const logError = jest.spyOn(console, 'error');
    fetchMock.mockRejectedValueOnce(new TypeError('Network request failed'));
    crashReporter.reportError(new ServiceError('first', 'first failure'));
    await Sentry.flush();
    fetchMock.mockClear();

    crashReporter.reportError(new ServiceError('second', 'second failure'));

    expect((await readEvent()).exception.values[0].value).toBe('code second');
    expect(logError).not.toHaveBeenCalled();
  });
});
