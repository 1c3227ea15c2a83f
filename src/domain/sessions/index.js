export { composeSession } from './compose';
export { describeBlock, getFeaturedExerciseId, listEquipment } from './describe';
export { getDefaultCheckIn } from './release';
export {
  isCardioType,
  isSameScheduledSession,
  listScheduledSessions,
  listWeekSessions,
} from './schedule';
export { listEffortRatings } from './strength';
export { applySwaps, listAlternatives, swapExercise } from './swap';
export { calculateLoggedMinutes, calculateSessionMinutes, getFigureSpeed } from './timing';
