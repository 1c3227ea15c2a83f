import { createSelector } from '@reduxjs/toolkit';
import { isDailyReminder, isReminderRestricted, resolveReminders } from 'domain/reminders';
import { selectProfile } from 'store/programme/selectors';
import { selectAllRecords } from 'store/records/selectors';

/** Returns one reminder per kind. Defaults are never stored, so they cannot win a sync conflict. */
export const selectReminders = createSelector(
  [(state) => selectAllRecords(state, 'reminders')],
  resolveReminders,
);

export function selectReminder(state, kind) {
  return selectReminders(state).find((reminder) => reminder.kind === kind);
}

/** Returns the daily reminders, enabled or not, that her health conditions allow. */
export const selectAllowedDailyReminders = createSelector(
  [selectReminders, selectProfile],
  (reminders, profile) =>
    reminders.filter(
      (reminder) => isDailyReminder(reminder) && !isReminderRestricted(reminder, profile),
    ),
);
