import { saveRecord, saveRecords } from 'store/records/thunks';
import { selectAllowedDailyReminders, selectReminder } from './selectors';
import { notificationPromptAnswered } from './slice';

/** Shows the system's prompt, unless the system already has a final answer. */
export const requestNotificationPermission =
  () =>
  async (dispatch, _getState, { notifications }) => {
    dispatch(notificationPromptAnswered(await notifications.requestPermission()));
  };

/** Saves `changes` to the reminder of `kind`. Enabling a reminder requests permission. */
export const updateReminder = (kind, changes) => async (dispatch, getState) => {
  dispatch(saveRecord('reminders', { ...selectReminder(getState(), kind), ...changes }));
  if (changes.enabled) await dispatch(requestNotificationPermission());
};

/**
 * Requests permission and enables every daily reminder. If some are enabled already, as after a
 * sync from another phone, that selection is kept.
 */
export const enableReminders = () => async (dispatch, getState) => {
  const reminders = selectAllowedDailyReminders(getState());
  if (!reminders.some(({ enabled }) => enabled)) {
    const enabledReminders = reminders.map((reminder) => ({ ...reminder, enabled: true }));
    dispatch(saveRecords('reminders', enabledReminders));
  }
  await dispatch(requestNotificationPermission());
};
