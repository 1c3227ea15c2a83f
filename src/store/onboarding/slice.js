import { createSlice } from '@reduxjs/toolkit';

/** Persisted, so that onboarding continues at the same step after a restart. */
export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState: { stepIndex: 0, answers: {} },
  reducers: {
    onboardingAnswered(state, { payload: answers }) {
      Object.assign(state.answers, answers);
    },
    onboardingStepChanged(state, { payload: stepIndex }) {
      state.stepIndex = stepIndex;
    },
  },
  selectors: {
    selectOnboarding: (state) => state,
    selectHasOnboardingAnswers: (state) => Object.keys(state.answers).length > 0,
  },
});

export const { onboardingAnswered, onboardingStepChanged } = onboardingSlice.actions;
export const { selectOnboarding, selectHasOnboardingAnswers } = onboardingSlice.selectors;
