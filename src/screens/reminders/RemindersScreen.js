import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { ListGroup } from 'components/ListGroup';
import { Notice } from 'components/Notice';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { showErrorToast } from 'components/Toast';
import { isDailyReminder } from 'domain/reminders';
import { getSubscriptionStatus } from 'domain/subscription';
import { selectIsUnlocked, selectLockReason } from 'store/access';
import { selectNow } from 'store/app/slice';
import { selectEntitlement } from 'store/billing/slice';
import { selectAllowedDailyReminders, selectReminders } from 'store/reminders/selectors';
import { selectNotificationPermission } from 'store/reminders/slice';
import { enableReminders } from 'store/reminders/thunks';
import { ReminderRow } from './ReminderRow';
import { ScheduleStatus } from './ScheduleStatus';

const MESSAGES_BY_LOCK_REASON = {
  neverSubscribed: 'Choose your daily reminders now, and they’ll start when you subscribe.',
  subscriptionEnded: 'Daily reminders are paused until you subscribe again.',
  signedOut: 'Daily reminders are paused until you sign in.',
};

function selectLockMessage(state) {
  return selectIsUnlocked(state) ? null : MESSAGES_BY_LOCK_REASON[selectLockReason(state)];
}

function selectIsInTrial(state) {
  return getSubscriptionStatus(selectEntitlement(state), selectNow(state)) === 'trial';
}

function selectCanEnableReminders(state) {
  const permission = selectNotificationPermission(state);
  if (permission !== 'granted') return permission === 'undetermined';
  return !selectAllowedDailyReminders(state).some(({ enabled }) => enabled);
}

export function RemindersScreen() {
  const dispatch = useDispatch();
  const reminders = useSelector(selectReminders);
  const isInTrial = useSelector(selectIsInTrial);
  const lockMessage = useSelector(selectLockMessage);
  const canEnableReminders = useSelector(selectCanEnableReminders);
  const visibleReminders = isInTrial ? reminders : reminders.filter(isDailyReminder);

  return (
    <Screen
      header={<ScreenHeader title="Reminders" />}
      footer={
        canEnableReminders && (
          <Button
            label="Turn on reminders"
            onPress={() => dispatch(enableReminders()).catch(showErrorToast)}
          />
        )
      }
    >
      <ScheduleStatus />
      {lockMessage !== null && <Notice icon="pause-circle-outline" message={lockMessage} />}
      <ListGroup>
        {visibleReminders.map((reminder) => (
          <ReminderRow key={reminder.kind} reminder={reminder} />
        ))}
      </ListGroup>
    </Screen>
  );
}
