import { ComfortScreen } from './ComfortScreen';
import { DisplayScreen } from './DisplayScreen';

export const SETTINGS_ROUTES = [
  { name: 'Comfort', getComponent: () => ComfortScreen },
  { name: 'Display', getComponent: () => DisplayScreen },
];
