import { SampleHistoryScreen } from './history/SampleHistoryScreen';
import { SessionHistoryScreen } from './history/SessionHistoryScreen';

export const PROGRESS_ROUTES = [
  { name: 'SampleHistory', getComponent: () => SampleHistoryScreen },
  { name: 'SessionHistory', getComponent: () => SessionHistoryScreen },
];
