import { ExerciseSheet } from './ExerciseSheet';
import { SessionOverviewScreen } from './overview/SessionOverviewScreen';
import { BlockListSheet } from './player/BlockListSheet';
import { PlayerScreen } from './player/PlayerScreen';
import { ProgrammeScreen } from './programme/ProgrammeScreen';
import { SessionDoneScreen } from './SessionDoneScreen';
import { StopSignsSheet } from './StopSignsSheet';

export const PLAYER_ROUTES = [
  { name: 'SessionOverview', getComponent: () => SessionOverviewScreen },
  { name: 'Player', getComponent: () => PlayerScreen, presentation: 'modal' },
  { name: 'BlockList', getComponent: () => BlockListSheet, presentation: 'sheet' },
  { name: 'Exercise', getComponent: () => ExerciseSheet, presentation: 'sheet' },
  { name: 'StopSigns', getComponent: () => StopSignsSheet, presentation: 'sheet' },
  { name: 'SessionDone', getComponent: () => SessionDoneScreen, presentation: 'modal' },
];

export const PROGRAMME_ROUTES = [{ name: 'Programme', getComponent: () => ProgrammeScreen }];
