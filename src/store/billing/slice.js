import { createAction, createSlice } from '@reduxjs/toolkit';
import { signedIn } from 'store/account/slice';

/** Follows the `entitlementReceived` of a new purchase. */
export const purchaseCompleted = createAction('billing/purchaseCompleted');

export const billingSlice = createSlice({
  name: 'billing',
  initialState: {
    /** The cache of the store's last answer. */
    entitlement: null,
    /** The product that was chosen before the last sign-in, whose checkout continues after it. */
    checkoutProductId: null,
  },
  reducers: {
    entitlementReceived(state, { payload: entitlement }) {
      state.entitlement = entitlement;
    },
  },
  extraReducers(builder) {
    builder.addCase(signedIn, (state, { payload }) => {
      state.checkoutProductId = payload.checkoutProductId;
    });
  },
  selectors: {
    selectEntitlement: (state) => state.entitlement,
    selectCheckoutProductId: (state) => state.checkoutProductId,
  },
});

export const { entitlementReceived } = billingSlice.actions;
export const { selectEntitlement, selectCheckoutProductId } = billingSlice.selectors;
