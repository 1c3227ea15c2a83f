import { Linking } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Notice } from 'components/Notice';
import { showErrorToast } from 'components/Toast';
import { selectNotificationPermission } from 'store/reminders/slice';
import { requestNotificationPermission } from 'store/reminders/thunks';

/** Says how a change of pace reaches a locked phone, and offers to allow notifications. */
export function IntervalAlertsNotice() {
  const dispatch = useDispatch();
  const permission = useSelector(selectNotificationPermission);
  const propsByPermission = {
    granted: { message: 'A notification will mark each change of pace.' },
    undetermined: {
      message: 'Allow notifications and we’ll mark each change of pace.',
      actionLabel: 'Allow notifications',
      onAction: () => dispatch(requestNotificationPermission()).catch(showErrorToast),
    },
    denied: {
      tone: 'notice',
      icon: 'notifications-off-outline',
      message: 'Notifications are off, so you’ll only hear changes of pace with the screen on.',
      actionLabel: 'Open Settings',
      onAction: () => Linking.openSettings(),
    },
  };

  return (
    <Notice
      icon="notifications-outline"
      title="The timer runs with your phone locked."
      {...propsByPermission[permission]}
    />
  );
}
