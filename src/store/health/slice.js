import { createSlice } from '@reduxjs/toolkit';

/** This phone's connection to its health store. It is persisted and does not sync. */
export const healthSlice = createSlice({
  name: 'health',
  initialState: {
    /** @type {import('services/health/types').HealthAvailability} */
    availability: 'available',
    isImportEnabled: false,
    permissions: { steps: false, weight: false },
    /** The first date of the next import of each type. */
    cursorDates: { steps: null, weight: null },
    /** @type {'success' | 'empty' | 'failure' | null} */
    lastImportResult: null,
    /** @type {import('domain/weightSafeguard').SafeguardRevision | null} */
    safeguardRevision: null,
    /** @type {'applied' | 'reverted' | null} The plan change that she has yet to acknowledge. */
    safeguardAnnouncement: null,
  },
  // `Object.assign` keeps the state's identity, and so skips a write, when no value changes.
  reducers: {
    healthAvailabilityChecked(state, { payload: availability }) {
      state.availability = availability;
    },
    healthPermissionsChecked(state, { payload: permissions }) {
      Object.assign(state.permissions, permissions);
    },
    healthImportEnabled(state, { payload: permissions }) {
      state.isImportEnabled = true;
      state.permissions = permissions;
    },
    healthImportDisabled(state) {
      state.isImportEnabled = false;
      state.lastImportResult = null;
    },
    healthImportCompleted(state, { payload: { cursorDates, isEmpty } }) {
      Object.assign(state.cursorDates, cursorDates);
      state.lastImportResult = isEmpty ? 'empty' : 'success';
    },
    healthImportFailed(state) {
      if (state.isImportEnabled) state.lastImportResult = 'failure';
    },
    safeguardRevisionChanged(state, { payload: revision }) {
      state.safeguardRevision = revision;
      state.safeguardAnnouncement = revision ? 'applied' : 'reverted';
    },
    safeguardRevisionObserved(state, { payload: revision }) {
      state.safeguardRevision = revision;
    },
    safeguardAcknowledged(state) {
      state.safeguardAnnouncement = null;
    },
  },
  selectors: {
    selectIsHealthImportEnabled: (state) => state.isImportEnabled,
    selectHealthPermissions: (state) => state.permissions,
    selectCursorDates: (state) => state.cursorDates,
    selectHasHealthImportFailed: (state) => state.lastImportResult === 'failure',
    selectSafeguardRevision: (state) => state.safeguardRevision,
    selectSafeguardAnnouncement: (state) => state.safeguardAnnouncement,

    /** @returns {'unavailable' | 'updateRequired' | 'disconnected' | 'denied' | 'partial' | 'empty' | 'connected'} */
    selectHealthStatus({ availability, isImportEnabled, permissions, lastImportResult }) {
      if (availability !== 'available') return availability;
      if (!isImportEnabled) return 'disconnected';
      if (!permissions.steps && !permissions.weight) return 'denied';
      if (!permissions.steps || !permissions.weight) return 'partial';
      return lastImportResult === 'empty' ? 'empty' : 'connected';
    },
  },
});

export const {
  healthAvailabilityChecked,
  healthPermissionsChecked,
  healthImportEnabled,
  healthImportDisabled,
  healthImportCompleted,
  healthImportFailed,
  safeguardRevisionChanged,
  safeguardRevisionObserved,
  safeguardAcknowledged,
} = healthSlice.actions;
export const {
  selectIsHealthImportEnabled,
  selectHealthPermissions,
  selectCursorDates,
  selectHasHealthImportFailed,
  selectSafeguardRevision,
  selectSafeguardAnnouncement,
  selectHealthStatus,
} = healthSlice.selectors;
