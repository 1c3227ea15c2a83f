/**
 * Dev state: `spokenText` is the latest utterance, or null once speech is stopped.
 * @returns {import('services/speech').SpeechService}
 */
export function createFakeSpeech({ devState }) {
  return {
    speak: (spokenText) => devState.setValues({ spokenText }),
    stop: () => devState.setValues({ spokenText: null }),
  };
}
