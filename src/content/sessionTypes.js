/** Display names and Ionicons, keyed by SessionLog.sessionType. */
export const SESSION_TYPES = {
  release: { name: 'Release', icon: 'body-outline' },
  strength: { name: 'Strength', icon: 'barbell-outline' },
  posture: { name: 'Posture', icon: 'accessibility-outline' },
  walk: { name: 'Walk', icon: 'walk-outline' },
  incline: { name: 'Incline', icon: 'trending-up-outline' },
  row: { name: 'Rowing', icon: 'boat-outline' },
};
