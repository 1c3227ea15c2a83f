import { selectIsSignedIn, selectNextRoute } from 'store/account/slice';
import { selectHasOnboardingAnswers } from 'store/onboarding/slice';

const TABS = { name: 'Tabs' };
const PAYWALL = { name: 'Paywall' };

function getLockedRoutes(state, previousLevel) {
  if (previousLevel === null) return [TABS];
  if (previousLevel === 'freeSession')
    return [TABS, { ...PAYWALL, params: { isAfterFreeSession: true } }];

  const nextRoute = previousLevel === 'restoring' ? selectNextRoute(state) : null;
  return nextRoute ? [TABS, PAYWALL, nextRoute] : [TABS, PAYWALL];
}

function getUnlockedRoutes(state, previousLevel) {
  const nextRoute = previousLevel === null ? null : selectNextRoute(state);
  // An active subscriber is never asked to pay again.
  return nextRoute && nextRoute.name !== 'ConfirmPurchase' ? [TABS, nextRoute] : [TABS];
}

/** Returns the stack to show on entering access `level`. `previousLevel` is null at launch. */
export function getEntryRoutes(state, { level, previousLevel }) {
  switch (level) {
    case 'onboarding':
      return selectIsSignedIn(state) || selectHasOnboardingAnswers(state)
        ? [{ name: 'Welcome' }, { name: 'Onboarding' }]
        : [{ name: 'Welcome' }];
    case 'restoring':
      return [{ name: 'Restore' }];
    case 'freeSession':
      return previousLevel === 'onboarding'
        ? [TABS, { name: 'SessionOverview', params: { sessionType: 'release' } }]
        : [TABS];
    case 'locked':
      return getLockedRoutes(state, previousLevel);
    default:
      return getUnlockedRoutes(state, previousLevel);
  }
}
