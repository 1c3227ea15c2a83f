import { DeleteAccountScreen } from './DeleteAccountScreen';

export const ACCOUNT_ROUTES = [{ name: 'DeleteAccount', getComponent: () => DeleteAccountScreen }];
