export function startReminderListeners() {}
