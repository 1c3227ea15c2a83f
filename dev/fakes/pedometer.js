/**
 * Dev state: `pedometerPermission` is the answer to the system's prompt, and setting
 * `walkedStepCount` simulates that many new steps.
 * @returns {import('services/pedometer').PedometerService}
 */
export function createFakePedometer({ devState }) {
  const getAnswer = () => devState.getValues().pedometerPermission ?? 'granted';

  return {
    getPermission: async () =>
      devState.getValues().wasPedometerPermissionRequested ? getAnswer() : 'undetermined',

    async requestPermission() {
      await devState.setValues({ wasPedometerPermissionRequested: true });
      return getAnswer();
    },

    subscribeToSteps: (listener) =>
      devState.subscribe(({ walkedStepCount }) => walkedStepCount && listener(walkedStepCount)),
  };
}
