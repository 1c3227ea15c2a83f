import { createAction, createSlice } from '@reduxjs/toolkit';

export const reschedulingRequested = createAction('reminders/reschedulingRequested');

/** Follows the wipe of a sign-out. Its payload is `selectScheduledNotifications` before the wipe. */
export const signOutCompleted = createAction('reminders/signOutCompleted');

/** Mirrors the system's notification state. Her choices are records in `reminders`. */
export const remindersSlice = createSlice({
  name: 'reminders',
  initialState: {
    /** @type {import('services/notifications').PermissionStatus | null} Null until first read. */
    permission: null,
    scheduledNotifications: [],
    hasSchedulingFailed: false,
  },
  reducers: {
    notificationPromptAnswered(state, { payload: permission }) {
      state.permission = permission;
    },
    schedulingCompleted(state, { payload: { permission, scheduledNotifications } }) {
      // After a first refusal Android allows another prompt, and so reports `undetermined`.
      const isStillDenied = state.permission === 'denied' && permission === 'undetermined';
      if (!isStillDenied) state.permission = permission;
      state.scheduledNotifications = scheduledNotifications;
      state.hasSchedulingFailed = false;
    },
    schedulingFailed(state) {
      state.hasSchedulingFailed = true;
    },
  },
  selectors: {
    selectNotificationPermission: (state) => state.permission,
    selectScheduledNotifications: (state) => state.scheduledNotifications,
    selectHasSchedulingFailed: (state) => state.hasSchedulingFailed,
  },
});

export const { notificationPromptAnswered, schedulingCompleted, schedulingFailed } =
  remindersSlice.actions;
export const {
  selectNotificationPermission,
  selectScheduledNotifications,
  selectHasSchedulingFailed,
} = remindersSlice.selectors;
