import { createSlice } from '@reduxjs/toolkit';

export const sessionsSlice = createSlice({ name: 'sessions', initialState: {}, reducers: {} });
