import { createAction, createSlice } from '@reduxjs/toolkit';

/** Follows the `entitlementReceived` of a new purchase. */
export const purchaseCompleted = createAction('billing/purchaseCompleted');

/** The cache of the store's last answer. */
export const billingSlice = createSlice({
  name: 'billing',
  initialState: { entitlement: null },
  reducers: {
    entitlementReceived(state, { payload: entitlement }) {
      state.entitlement = entitlement;
    },
  },
  selectors: { selectEntitlement: (state) => state.entitlement },
});

export const { entitlementReceived } = billingSlice.actions;
export const { selectEntitlement } = billingSlice.selectors;
