import { createSlice } from '@reduxjs/toolkit';

/**
 * A live count belongs to a baseline: a `date` and the health store's total for it. A new total
 * already includes the counted steps, so the count restarts with a new total or a new date.
 */
function getLiveStepCount({ baseline, stepCount }, { date, importedStepCount }) {
  return baseline?.date === date && baseline.importedStepCount === importedStepCount
    ? stepCount
    : 0;
}

export const pedometerSlice = createSlice({
  name: 'pedometer',
  initialState: {
    /** @type {import('services/pedometer').PedometerPermission | null} Null until checked. */
    permission: null,
    baseline: null,
    stepCount: 0,
  },
  reducers: {
    pedometerPermissionChecked(state, { payload: permission }) {
      state.permission = permission;
    },
    stepsCounted(state, { payload: { baseline, stepCount } }) {
      state.stepCount = getLiveStepCount(state, baseline) + stepCount;
      state.baseline = baseline;
    },
  },
  selectors: {
    selectPedometerPermission: (state) => state.permission,
    selectLiveStepCount: getLiveStepCount,
  },
});

export const { pedometerPermissionChecked, stepsCounted } = pedometerSlice.actions;
export const { selectPedometerPermission, selectLiveStepCount } = pedometerSlice.selectors;
