import { createSlice } from '@reduxjs/toolkit';

export const pedometerSlice = createSlice({ name: 'pedometer', initialState: {}, reducers: {} });
