export const PROFILE_ID = 'profile';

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

/** Returns whether any answer to the safety question was yes. */
export function hasHealthCondition(profile) {
  return profile.healthConditions !== null && profile.healthConditions.length > 0;
}
