const PROFILE_ID = 'profile';

/**
 * Returns a profile from the six onboarding `answers`.
 * @returns {import('./types').Profile}
 */
export function createProfile(answers) {
  return {
    id: PROFILE_ID,
    startDate: null,
    avoidedDemands: [],
    walkSubstitutions: [],
    heightCm: null,
    avoidedFoods: [],
    healthConditions: null,
    ...answers,
  };
}

/** Returns the Profile among `records` with each ProfileEdit applied, or undefined without one. */
export function mergeProfileRecords(records) {
  const profile = records.find(({ id }) => id === PROFILE_ID);
  const edits = records.filter((record) => record !== profile).map(({ id, value }) => [id, value]);
  return profile && { ...profile, ...Object.fromEntries(edits) };
}

/** Returns whether any answer to the safety question was yes. */
export function hasHealthCondition(profile) {
  return profile.healthConditions !== null && profile.healthConditions.length > 0;
}

export function hasFluidLimit(profile) {
  return Boolean(profile.healthConditions?.includes('fluidLimit'));
}
