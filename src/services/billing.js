import Constants from 'expo-constants';
import { startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';
import { ServiceError } from 'utils/errors';

/**
 * @typedef {object} Product
 * @property {'monthly' | 'six_month'} id
 * @property {string} localizedPrice
 * @property {number | null} trialEndsAt Null when this store account has used its free month.
 */

/**
 * @typedef {object} Entitlement
 * @property {boolean} active
 * @property {Product['id']} productId
 * @property {string} localizedPrice
 * @property {number | null} expiresAt
 * @property {boolean} inTrial
 * @property {boolean} willRenew
 */

/**
 * Methods reject with a ServiceError: `network`, `store_unavailable` or `purchase_cancelled`.
 * An entitlement is null when the store account has never subscribed.
 * @typedef {object} BillingService
 * @property {() => Promise<Product[]>} getProducts
 * @property {(productId: string) => Promise<Entitlement>} purchase
 * @property {() => Promise<Entitlement | null>} restore
 * @property {() => Promise<Entitlement | null>} getEntitlement
 * @property {(productId: string) => Promise<void>} openManagement
 */

const APP_STORE_URL = 'https://apps.apple.com/account/subscriptions';
const PLAY_STORE_URL = 'https://play.google.com/store/account/subscriptions';

async function rejectAsUnavailable() {
  throw new ServiceError('store_unavailable', 'this build has no store billing library');
}

/**
 * The app links no billing library, so this adapter sells nothing and never grants an entitlement.
 * @type {BillingService}
 */
export const billing = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,

  async openManagement(productId) {
    if (Platform.OS === 'android') {
      await startActivityAsync('android.intent.action.VIEW', {
        data: `${PLAY_STORE_URL}?sku=${productId}&package=${Constants.expoConfig.android.package}`,
      });
    } else {
      await Linking.openURL(APP_STORE_URL);
    }
  },
};
