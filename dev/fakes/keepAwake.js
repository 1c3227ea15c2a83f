/**
 * Dev state: `isScreenKeptAwake`.
 * @returns {import('services/keepAwake').KeepAwakeService}
 */
export function createFakeKeepAwake({ devState }) {
  return { setEnabled: (isScreenKeptAwake) => devState.setValues({ isScreenKeptAwake }) };
}
