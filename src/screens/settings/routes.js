import { AboutYouScreen } from './AboutYouScreen';
import { ComfortScreen } from './ComfortScreen';
import { DisplayScreen } from './DisplayScreen';
import { EditAnswerScreen } from './EditAnswerScreen';
import { EditMeasurementsScreen } from './EditMeasurementsScreen';

export const SETTINGS_ROUTES = [
  { name: 'AboutYou', getComponent: () => AboutYouScreen },
  { name: 'Comfort', getComponent: () => ComfortScreen },
  { name: 'Display', getComponent: () => DisplayScreen },
  { name: 'EditAnswer', getComponent: () => EditAnswerScreen },
  { name: 'EditMeasurements', getComponent: () => EditMeasurementsScreen },
];
