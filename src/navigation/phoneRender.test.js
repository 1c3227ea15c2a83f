import { StackActions } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';
import { Provider } from 'react-redux';
import { App } from 'App';
import { searchFoods } from 'domain/foodSearch';
import { QUESTIONS } from 'screens/onboarding/questions';
import { selectAccessLevel } from 'store/access';
import { completeSignIn } from 'store/account/thunks';
import { onboardingStepChanged } from 'store/onboarding/slice';
import { capturePhoto } from 'store/photos/thunks';
import { selectLatestRecord } from 'store/records/selectors';
import { playSession } from 'store/sessions/thunks';
import { loadScenario } from '../../dev/scenarios/loadScenario';
import { createTestEnvironment, TEST_DATE } from '../../dev/testing/testStore';
import { MainTabs } from './MainTabs';
import { ROUTES_BY_ACCESS_LEVEL } from './routes';

const WINDOW_SIZE = { width: 390, height: 844 };
const LARGE_FONT_SCALE = 2;
// Covers a stack transition and the delayed listeners of a launch.
const TIMER_ADVANCE_MS = 600;

const TAB_NAMES = ['Food', 'Progress', 'Account', 'Today'];
const EMAIL = 'ann@midstride.test';
const SESSION_ENTRY = { sessionType: 'release', scheduledDate: TEST_DATE };
const MEAL_PARAMS = { date: TEST_DATE, slot: 'dinner' };
const ESTIMATE = {
  photoId: 'photo-1',
  items: [{ name: 'Risotto', grams: 300, kcal: 450, confidence: 0.9 }],
};

function getLatestRecordParams(store, collection) {
  const { id, date } = selectLatestRecord(store.getState(), collection);
  return { id, date };
}

function createPlaybackParams(store) {
  return { playbackId: store.dispatch(playSession(SESSION_ENTRY)) };
}

/** For each route that requires params, a function of the store that returns them. */
const PARAMS_FACTORIES = {
  BlockList: createPlaybackParams,
  ConfirmPurchase: () => ({ productId: 'monthly' }),
  EditAnswer: () => ({ questionId: 'tensionRegions' }),
  Exercise: () => ({ entry: SESSION_ENTRY, blockIndex: 0 }),
  FastEdit: (store) => getLatestRecordParams(store, 'fastLogs'),
  FoodAmount: () => ({ date: TEST_DATE, foodName: searchFoods('banana')[0].name, grams: 120 }),
  ForgotPassword: () => ({ email: EMAIL }),
  MealDetail: () => MEAL_PARAMS,
  MealLog: (store) => getLatestRecordParams(store, 'mealLogs'),
  MealSwap: () => MEAL_PARAMS,
  PartPortion: () => MEAL_PARAMS,
  PhotoReview: async (store) => ({
    draftId: await store.dispatch(capturePhoto({ source: 'camera' })),
  }),
  Player: createPlaybackParams,
  QuickEntry: () => ({ date: TEST_DATE, name: '' }),
  ReminderTime: () => ({ kind: 'session' }),
  ResetPassword: () => ({ email: EMAIL }),
  SampleHistory: () => ({ type: 'weight' }),
  SessionDone: (store) => getLatestRecordParams(store, 'sessionLogs'),
  SessionOverview: () => SESSION_ENTRY,
};

let consoleSpies;
let services;
let store;

/** Runs `action`, then the timers that it starts. */
async function runWithTimers(action) {
  await act(async () => action?.());
  await act(() => jest.advanceTimersByTimeAsync(TIMER_ADVANCE_MS));
}

function setFontScale(fontScale) {
  Dimensions.set({ window: { ...WINDOW_SIZE, scale: 3, fontScale } });
}

async function launchApp(scenario) {
  setFontScale(1);
  const environment = createTestEnvironment();
  ({ services } = environment);
  services.api.estimateMeal.mockResolvedValue(ESTIMATE);
  services.api.getPhotoSource = async (photoId) => ({ uri: `file:///photos/${photoId}.jpg` });
  await loadScenario(scenario, environment);

  render(<App services={services} />);
  await runWithTimers();
  store = screen.UNSAFE_getByType(Provider).props.store;
}

function dispatchStackAction(action) {
  screen.UNSAFE_getByType(MainTabs).props.navigation.dispatch(action);
}

/** A chart draws nothing before its first layout event, and the test renderer sends none. */
function sendChartLayoutEvents() {
  const layout = { x: 0, y: 0, ...WINDOW_SIZE };
  screen
    .queryAllByRole('img')
    .flatMap((image) => image.findAll(({ type, props }) => type === 'View' && props.onLayout))
    .forEach((plot) => fireEvent(plot, 'layout', { nativeEvent: { layout } }));
}

/** Lists the strings under `node` that are outside a Text, which only the native renderer rejects. */
function listRawStrings(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listRawStrings);
}

/** `screenName` identifies the screen in the failure output. */
function expectNoErrors(screenName) {
  const errors = [
    ...consoleSpies.flatMap((spy) => spy.mock.calls),
    ...services.crashReporter.reportError.mock.calls,
    ...listRawStrings(screen.toJSON()),
  ];
  expect({ [screenName]: errors }).toEqual({ [screenName]: [] });
}

async function expectNoErrorsWithLargeText(screenName) {
  await runWithTimers(() => setFontScale(LARGE_FONT_SCALE));
  expectNoErrors(screenName);
}

function expectRouteRendered(routeName) {
  expectNoErrors(routeName);
  expect(services.crashReporter.recordNavigation).toHaveBeenLastCalledWith(routeName);
}

beforeEach(() => {
  jest.useFakeTimers();
  consoleSpies = ['error', 'warn'].map((level) => jest.spyOn(console, level).mockImplementation());
});

afterEach(() => {
  consoleSpies.forEach((spy) => spy.mockRestore());
  jest.useRealTimers();
});

test.each(['onboarded', 'locked', 'first-day', 'week-6'])(
  'every tab renders without errors in scenario %s',
  async (scenario) => {
    await launchApp(scenario);

    for (const name of TAB_NAMES) {
      await runWithTimers(() =>
        fireEvent.press(screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name })),
      );
      sendChartLayoutEvents();
      expectRouteRendered(name);
    }

    await expectNoErrorsWithLargeText('Tabs');
  },
);

test.each(ROUTES_BY_ACCESS_LEVEL.unlocked.filter(({ name }) => name !== 'Tabs'))(
  'route $name handles a push and a pop without errors',
  async ({ name }) => {
    await launchApp('week-6');

    await runWithTimers(async () => {
      const params = await PARAMS_FACTORIES[name]?.(store);
      dispatchStackAction(StackActions.push(name, params));
    });
    expectRouteRendered(name);
    await expectNoErrorsWithLargeText(name);

    await runWithTimers(() => dispatchStackAction(StackActions.popToTop()));
    expectNoErrors(name);
  },
);

test('Welcome renders without errors', async () => {
  await launchApp('fresh');

  await expectNoErrorsWithLargeText('Welcome');
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test.each(QUESTIONS)('onboarding question $id renders without errors', async (question) => {
  await launchApp('fresh');

  await runWithTimers(() => fireEvent.press(screen.getByRole('button', { name: 'Start' })));
  await runWithTimers(() => store.dispatch(onboardingStepChanged(QUESTIONS.indexOf(question))));

  await expectNoErrorsWithLargeText('Onboarding');
  expect(screen.getByText(question.title)).toBeOnTheScreen();
});

test('Restore renders without errors while the first pull is pending', async () => {
  await launchApp('fresh');
  services.api.syncRecords.mockReturnValue(new Promise(() => {}));
  const session = await services.api.register({ email: EMAIL });

  await runWithTimers(() => store.dispatch(completeSignIn(session, { isNewAccount: false })));

  await expectNoErrorsWithLargeText('Restore');
  expect(selectAccessLevel(store.getState())).toBe('restoring');
});
