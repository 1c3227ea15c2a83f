import { QuickLogScreen } from './QuickLogScreen';

export const QUICK_LOG_ROUTES = [
  { name: 'QuickLog', getComponent: () => QuickLogScreen, presentation: 'sheet' },
];
