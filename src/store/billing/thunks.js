import { runWithTimeout } from 'utils/async';
import { entitlementReceived, purchaseCompleted } from './slice';

/** Updates the cached entitlement. The cache stays as it is on any store error. */
export const refreshEntitlement =
  () =>
  async (dispatch, _getState, { billing }) => {
    const [result] = await Promise.allSettled([runWithTimeout(() => billing.getEntitlement())]);
    if (result.status === 'fulfilled') dispatch(entitlementReceived(result.value));
  };

/** Buys `productId`, unless the store account already has an active subscription. */
export const purchaseProduct =
  (productId) =>
  async (dispatch, _getState, { billing }) => {
    const existing = await runWithTimeout(() => billing.getEntitlement());
    // A purchase waits for the user in the store's own sheet, so it has no timeout.
    dispatch(entitlementReceived(existing?.active ? existing : await billing.purchase(productId)));
    dispatch(purchaseCompleted());
  };

/** Resolves with whether the store account has an active subscription. */
export const restorePurchases =
  () =>
  async (dispatch, _getState, { billing }) => {
    const entitlement = await billing.restore();
    dispatch(entitlementReceived(entitlement));
    return Boolean(entitlement?.active);
  };

export const openSubscriptionManagement =
  (productId) =>
  async (dispatch, _getState, { billing }) => {
    await billing.openManagement(productId);
    await dispatch(refreshEntitlement());
  };
