import { WaterScreen } from './WaterScreen';

export const WATER_ROUTES = [
  { name: 'Water', getComponent: () => WaterScreen, presentation: 'sheet' },
];
