import { formatRelativeDate, formatTime } from 'utils/format';

/** Formats when the meal of a PhotoDraft was eaten: 'Today, 13:05'. */
export function formatDraftDate({ date, time }, currentDate) {
  const dateText = formatRelativeDate(date, currentDate);
  return time ? `${dateText}, ${formatTime(time)}` : dateText;
}
