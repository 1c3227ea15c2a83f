import { LegalScreen } from './LegalScreen';

export const LEGAL_ROUTES = [
  { name: 'Disclaimer', getComponent: () => LegalScreen },
  { name: 'Privacy', getComponent: () => LegalScreen },
  { name: 'Terms', getComponent: () => LegalScreen },
];
