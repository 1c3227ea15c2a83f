import { FastEditScreen } from './FastEditScreen';
import { FastingScreen } from './FastingScreen';

export const FASTING_ROUTES = [
  { name: 'Fasting', getComponent: () => FastingScreen, presentation: 'sheet' },
  { name: 'FastEdit', getComponent: () => FastEditScreen, presentation: 'modal' },
];
