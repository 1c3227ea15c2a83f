import { RemindersScreen } from './RemindersScreen';
import { ReminderTimeSheet } from './ReminderTimeSheet';

export const REMINDER_ROUTES = [
  { name: 'Reminders', getComponent: () => RemindersScreen },
  { name: 'ReminderTime', getComponent: () => ReminderTimeSheet, presentation: 'sheet' },
];
