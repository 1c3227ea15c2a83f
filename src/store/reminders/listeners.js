import { isAnyOf } from '@reduxjs/toolkit';
import { selectIsUnlocked } from 'store/access';
import { selectUser } from 'store/account/slice';
import { appForegrounded, appLoaded, selectIsAppReady } from 'store/app/slice';
import { purchaseCompleted, selectEntitlement } from 'store/billing/slice';
import { hasChanged } from 'store/predicates';
import { selectCurrentPlan, selectProfile } from 'store/programme/selectors';
import { createMutex } from 'utils/async';
import { rescheduleReminders, restoreTrialReminder } from './scheduling';
import { selectReminders } from './selectors';
import { notificationPromptAnswered, reschedulingRequested, signOutCompleted } from './slice';
import { requestNotificationPermission } from './thunks';

const isReschedulingEvent = isAnyOf(
  appLoaded,
  appForegrounded,
  notificationPromptAnswered,
  reschedulingRequested,
);

const hasScheduleInputChanged = hasChanged(
  selectReminders,
  selectCurrentPlan,
  selectProfile,
  selectEntitlement,
  selectUser,
  selectIsUnlocked,
);

export function startReminderListeners(startListening) {
  const mutex = createMutex();

  startListening({
    predicate: (action, state, previousState) =>
      selectIsAppReady(state) &&
      (isReschedulingEvent(action) || hasScheduleInputChanged(action, state, previousState)),
    effect(_action, { cancelActiveListeners, dispatch, signal }) {
      // Each run reads the latest state, so only the last of the queued runs is needed.
      cancelActiveListeners();
      return mutex.runExclusive(async () => {
        if (!signal.aborted) await dispatch(rescheduleReminders());
      });
    },
  });

  startListening({
    actionCreator: signOutCompleted,
    effect: ({ payload: wipedNotifications }, { dispatch }) =>
      mutex.runExclusive(() => dispatch(restoreTrialReminder(wipedNotifications))),
  });

  startListening({
    actionCreator: purchaseCompleted,
    effect: (_action, { dispatch }) => dispatch(requestNotificationPermission()),
  });
}
