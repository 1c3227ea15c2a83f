import dayjs from 'dayjs';
import { ServiceError } from 'utils/errors';
import { assertOnline } from '../offlineSwitch';

const SLOW_RESPONSE_MS = 5000;
const TERMS_BY_PRODUCT_ID = {
  monthly: { monthCount: 1, billedMonthCount: 1 },
  six_month: { monthCount: 6, billedMonthCount: 5 },
};

const EURO_PRICE = { currency: 'EUR', amount: 14.99 };
const DOLLAR_PRICE = { currency: 'USD', amount: 14.99 };
const MONTHLY_PRICE_BY_REGION = {
  AU: { currency: 'AUD', amount: 22.99 },
  CA: { currency: 'CAD', amount: 19.99 },
  DE: EURO_PRICE,
  ES: EURO_PRICE,
  FR: EURO_PRICE,
  GB: { currency: 'GBP', amount: 12.99 },
  IE: EURO_PRICE,
  IT: EURO_PRICE,
  JP: { currency: 'JPY', amount: 2200 },
  NL: EURO_PRICE,
};

function addMonths(timestamp, monthCount) {
  return dayjs(timestamp).add(monthCount, 'month').valueOf();
}

/** Returns the end of the billing period of `subscription` that contains `timestamp`. */
function getPeriodEnd({ productId, purchasedAt, hasTrial }, timestamp) {
  const { monthCount } = TERMS_BY_PRODUCT_ID[productId];
  let elapsedMonthCount = hasTrial ? 1 : monthCount;
  while (addMonths(purchasedAt, elapsedMonthCount) <= timestamp) elapsedMonthCount += monthCount;
  return addMonths(purchasedAt, elapsedMonthCount);
}

/**
 * A store account. Dev state: `billingMode` is success, cancelled, slow, offline or unavailable;
 * `subscription` is `{ productId, purchasedAt, hasTrial, cancelledAt? }` and renews with the clock;
 * `managedProductId` records `openManagement`.
 * @returns {import('services/billing').BillingService}
 */
export function createFakeBilling({ devState, clock, device }) {
  function formatPrice(productId) {
    const { currency, amount } = MONTHLY_PRICE_BY_REGION[device.getRegionCode()] ?? DOLLAR_PRICE;
    const price = amount * TERMS_BY_PRODUCT_ID[productId].billedMonthCount;
    return new Intl.NumberFormat(undefined, { style: 'currency', currency }).format(price);
  }

  async function connectToStore() {
    const { billingMode } = devState.getValues();
    assertOnline(devState);
    if (billingMode === 'offline') throw new ServiceError('network', 'billingMode is offline');
    if (billingMode === 'unavailable')
      throw new ServiceError('store_unavailable', 'billingMode is unavailable');
    if (billingMode === 'slow')
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  }

  function readEntitlement() {
    const { subscription } = devState.getValues();
    if (!subscription) return null;
    const { productId, purchasedAt, hasTrial, cancelledAt } = subscription;
    const expiresAt = getPeriodEnd(subscription, cancelledAt ?? clock.now());
    return {
      active: clock.now() < expiresAt,
      productId,
      localizedPrice: formatPrice(productId),
      expiresAt,
      inTrial: hasTrial && clock.now() < addMonths(purchasedAt, 1),
      willRenew: !cancelledAt,
    };
  }

  async function getEntitlement() {
    await connectToStore();
    return readEntitlement();
  }

  const isTrialAvailable = () => !devState.getValues().subscription;

  return {
    getEntitlement,
    restore: getEntitlement,

    async getProducts() {
      await connectToStore();
      const trialEndsAt = isTrialAvailable() ? addMonths(clock.now(), 1) : null;
      return Object.keys(TERMS_BY_PRODUCT_ID).map((id) => ({
        id,
        localizedPrice: formatPrice(id),
        trialEndsAt,
      }));
    },

    async purchase(productId) {
      await connectToStore();
      if (devState.getValues().billingMode === 'cancelled')
        throw new ServiceError('purchase_cancelled', 'billingMode is cancelled');
      await devState.setValues({
        subscription: { productId, purchasedAt: clock.now(), hasTrial: isTrialAvailable() },
      });
      return readEntitlement();
    },

    openManagement: (productId) => devState.setValues({ managedProductId: productId }),
  };
}
