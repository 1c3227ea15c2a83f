/** The wording for each result of `selectLockReason`. */
export const LOCK_TEXTS = {
  neverSubscribed: {
    icon: 'lock-open-outline',
    title: 'Your 24 weeks are ready',
    message: 'Subscribe to open your whole programme.',
  },
  subscriptionEnded: {
    icon: 'refresh-outline',
    title: 'Pick up where you left off',
    message: 'Your records are all still here.',
  },
  signedOut: {
    icon: 'person-outline',
    title: 'Sign in to carry on',
    message: 'You’re signed out. Everything you’ve logged is still on this phone.',
  },
};
