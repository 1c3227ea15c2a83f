// The first value of each switch is its default.

/** Switches in the dev state, which the fakes read. */
export const DEVICE_SWITCHES = {
  isOffline: { label: 'Offline', values: [false, true] },
  billingMode: {
    label: 'Billing',
    values: ['success', 'cancelled', 'slow', 'offline', 'unavailable'],
  },
  notificationPermission: { label: 'Notifications', values: ['granted', 'denied'] },
  cameraPermission: { label: 'Camera', values: ['granted', 'denied'] },
  healthMode: {
    label: 'Health store',
    values: ['granted', 'denied', 'partial', 'empty', 'unavailable', 'updateRequired'],
  },
  pedometerPermission: { label: 'Pedometer', values: ['granted', 'denied'] },
};

/** Switches of the dev server, at `/dev/switches`. */
export const SERVER_SWITCHES = {
  latencyMs: { label: 'Server latency (ms)', values: [0, 3000, 20_000] },
  isUnauthorizedForced: { label: 'Forced 401', values: [false, true] },
  estimatorMode: {
    label: 'Photo estimate',
    values: ['success', 'lowConfidence', 'failure', 'unavailable'],
  },
};
