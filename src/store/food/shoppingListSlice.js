import { createSlice } from '@reduxjs/toolkit';

/** The checked items of the shopping list. They belong to the seven days from `startDate`. */
export const shoppingListSlice = createSlice({
  name: 'shoppingList',
  initialState: {
    startDate: null,
    /** By ID, each ShoppingItem's `{ amount, grams }` at the time that it was checked. */
    checkedItems: {},
  },
  reducers: {
    shoppingChecksChanged: (_state, { payload: checks }) => checks,
  },
  selectors: { selectShoppingChecks: (state) => state },
});

export const { shoppingChecksChanged } = shoppingListSlice.actions;
export const { selectShoppingChecks } = shoppingListSlice.selectors;
