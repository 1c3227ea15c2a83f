import * as Speech from 'expo-speech';

/**
 * @typedef {object} SpeechService
 * @property {(text: string) => void} speak Interrupts the utterance in progress.
 * @property {() => Promise<void>} stop
 */

// With its own audio session, the iOS synthesiser ducks other audio instead of stopping it.
const SPEECH_OPTIONS = { language: 'en-GB', useApplicationAudioSession: false };

/** @type {SpeechService} */
export const speech = {
  speak(text) {
    // Native calls run in order. Awaiting this one would let `speak` overtake a later `stop`.
    Speech.stop();
    Speech.speak(text, SPEECH_OPTIONS);
  },

  stop: () => Speech.stop(),
};
