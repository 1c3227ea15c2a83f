import { createSlice } from '@reduxjs/toolkit';

export const shoppingListSlice = createSlice({
  name: 'shoppingList',
  initialState: {},
  reducers: {},
});
