import { Linking, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { GradientCard } from 'components/GradientCard';
import { IconBadge } from 'components/IconBadge';
import { Notice } from 'components/Notice';
import { Skeleton } from 'components/Skeleton';
import { Text } from 'components/Text';
import { showErrorToast } from 'components/Toast';
import { describeSchedule } from 'domain/reminders';
import { useAnnouncement } from 'hooks/useAnnouncement';
import { useLayout } from 'hooks/useLayout';
import { selectNow } from 'store/app/slice';
import {
  reschedulingRequested,
  selectHasSchedulingFailed,
  selectNotificationPermission,
  selectScheduledNotifications,
} from 'store/reminders/slice';

const CARD_MIN_HEIGHT = 80;

function ScheduleCard() {
  const { isLargeText } = useLayout();
  const text = describeSchedule(useSelector(selectScheduledNotifications), useSelector(selectNow));
  useAnnouncement(text);

  return (
    <GradientCard style={styles.card}>
      {!isLargeText && <IconBadge icon="notifications" tone="onGradient" />}
      <Text variant="cardTitle" color="onGradient">
        {text}
      </Text>
    </GradientCard>
  );
}

/** States what the system has scheduled, or why it cannot schedule. */
export function ScheduleStatus() {
  const dispatch = useDispatch();
  const permission = useSelector(selectNotificationPermission);
  const hasFailed = useSelector(selectHasSchedulingFailed);

  if (permission === 'denied') {
    return (
      <Notice
        tone="notice"
        icon="notifications-off-outline"
        title="Notifications are off for Midstride."
        message="No reminders are set until you allow them in Settings."
        actionLabel="Open Settings"
        onAction={() => Linking.openSettings().catch(showErrorToast)}
      />
    );
  }
  if (hasFailed) {
    return (
      <Notice
        tone="danger"
        title="We couldn’t set your reminders."
        message="Your choices are saved."
        actionLabel="Retry"
        onAction={() => dispatch(reschedulingRequested())}
      />
    );
  }
  return permission === null ? <Skeleton height={CARD_MIN_HEIGHT} /> : <ScheduleCard />;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', minHeight: CARD_MIN_HEIGHT },
});
