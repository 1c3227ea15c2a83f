export { getSpokenCountdown, getSpokenText, listIntervalNotifications } from './announcements';
export { describeStep } from './describe';
export {
  getCurrentBlock,
  getCurrentRepetition,
  getCurrentStep,
  getNextBlock,
  getSessionRemainingMinutes,
  getStepDurationMs,
  getStepRemainingSec,
  isPlaybackFinished,
  listBlockProgress,
  summarizePlayback,
} from './queries';
export { isBreakStep } from './steps';
export {
  advancePlayback,
  BREAK_EXTENSION_SEC,
  extendBreak,
  jumpToBlock,
  pausePlayback,
  restorePlayback,
  resumePlayback,
  rewindBlock,
  skipBlock,
  skipBreak,
  startPlayback,
  suspendPlayback,
  swapBlockExercise,
  TICK_INTERVAL_MS,
} from './transitions';
