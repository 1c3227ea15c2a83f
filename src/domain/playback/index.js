export { getSpokenCountdown, getSpokenText, listIntervalNotifications } from './announcements';
export {
  getCurrentBlock,
  getCurrentRepetition,
  getCurrentStep,
  getNextBlock,
  getSessionRemainingSec,
  getStepEndTimestamp,
  getStepProgress,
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
  swapCurrentExercise,
} from './transitions';
