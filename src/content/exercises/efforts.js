/** Names and talk-test cues of cardio intervals, keyed by Block.effort. */
export const EFFORTS = {
  warmUp: { name: 'Warm-up', talkTest: 'Gentle enough that you could sing.' },
  brisk: { name: 'Brisk pace', talkTest: 'You can talk, but not sing.' },
  recovery: { name: 'Easy pace', talkTest: 'Ease off until you can chat freely.' },
  coolDown: { name: 'Cool-down', talkTest: 'Slow down until talking takes no effort.' },
};
