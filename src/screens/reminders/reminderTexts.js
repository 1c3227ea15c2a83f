import { createDailyNotifications, isDailyReminder } from 'domain/reminders';
import { formatList, formatTime } from 'utils/format';

/** `restriction` explains why a health condition has turned the reminder off. */
export const REMINDER_TEXTS = {
  session: {
    icon: 'body-outline',
    title: 'Session',
    description: 'Your daily release',
    sheetTitle: 'Session reminder',
  },
  meal: {
    icon: 'restaurant-outline',
    title: 'Meals',
    description: 'Follows your meal times',
    sheetTitle: 'Meal reminders',
    zeroLeadTitle: 'At each meal time',
  },
  water: {
    icon: 'water-outline',
    title: 'Water',
    description: 'Up to three a day',
    sheetTitle: 'Water reminders',
    restriction: 'You’ve been advised to limit fluids, so we won’t prompt you to drink.',
  },
  fast: {
    icon: 'moon-outline',
    title: 'Fasting',
    description: 'As your window closes',
    sheetTitle: 'Fasting reminder',
    zeroLeadTitle: 'As the window closes',
    restriction: 'Because of what you told us about your health, we won’t prompt you to fast.',
  },
  trial: {
    icon: 'calendar-outline',
    title: 'Free month',
    description: 'Two days before it ends',
    sheetTitle: 'Free month reminder',
  },
};

/** Returns the times of day at which `reminder` fires under `plan`: '10:00, 19:00 and 21:00'. */
export function describeReminderTimes(reminder, plan) {
  if (!isDailyReminder(reminder)) return formatTime(reminder.time);
  return formatList(createDailyNotifications(reminder, plan).map(({ time }) => formatTime(time)));
}
