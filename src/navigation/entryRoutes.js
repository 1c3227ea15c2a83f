import { selectIsSignedIn } from 'store/account/slice';
import { selectCheckoutProductId } from 'store/billing/slice';
import { selectHasOnboardingAnswers } from 'store/onboarding/slice';

const TABS = { name: 'Tabs' };
const PAYWALL = { name: 'Paywall' };

function getLockedRoutes(state, previousLevel) {
  if (previousLevel === null) return [TABS];
  if (previousLevel === 'freeSession')
    return [TABS, { ...PAYWALL, params: { isAfterFreeSession: true } }];

  const productId = selectCheckoutProductId(state);
  const isCheckoutInterrupted = previousLevel === 'restoring' && productId !== null;
  return isCheckoutInterrupted
    ? [TABS, PAYWALL, { name: 'ConfirmPurchase', params: { productId } }]
    : [TABS, PAYWALL];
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
      return [TABS];
  }
}
