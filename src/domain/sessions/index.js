export { composeSession } from './compose';
export { describeBlock, listEquipment } from './describe';
export { getDefaultCheckIn } from './release';
export {
  isCardioType,
  isSameScheduledSession,
  listScheduledSessions,
  listWeekSessions,
} from './schedule';
export { listEffortRatings } from './strength';
export { listAlternatives, swapExercise } from './swap';
export { calculateSessionMinutes } from './timing';
