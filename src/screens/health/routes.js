import { HealthDataScreen } from './HealthDataScreen';
import { StepsEntrySheet, WeightEntrySheet } from './SampleEntrySheets';
import { StepsSheet } from './StepsSheet';

export const HEALTH_ENTRY_ROUTES = [
  { name: 'Steps', getComponent: () => StepsSheet, presentation: 'sheet' },
  { name: 'StepsEntry', getComponent: () => StepsEntrySheet, presentation: 'sheet' },
  { name: 'WeightEntry', getComponent: () => WeightEntrySheet, presentation: 'sheet' },
];

export const HEALTH_SETTINGS_ROUTES = [
  { name: 'HealthData', getComponent: () => HealthDataScreen },
];
