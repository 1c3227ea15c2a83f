import { ConfirmPurchaseScreen } from './ConfirmPurchaseScreen';
import { PaywallScreen } from './PaywallScreen';

export const PAYWALL_ROUTES = [
  { name: 'Paywall', getComponent: () => PaywallScreen, presentation: 'modal' },
  { name: 'ConfirmPurchase', getComponent: () => ConfirmPurchaseScreen },
];
