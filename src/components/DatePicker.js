import { addDays } from 'utils/dates';
import { formatRelativeDate } from 'utils/format';
import { Stepper } from './Stepper';

/** Chooses a date up to `currentDate`, one day at a time. */
export function DatePicker({ date, currentDate, minDate, onChange }) {
  return (
    <Stepper
      variant="bodyStrong"
      valueText={formatRelativeDate(date, currentDate)}
      decrement={{
        icon: 'chevron-back',
        label: 'Previous day',
        disabled: minDate !== undefined && date <= minDate,
        onPress: () => onChange(addDays(date, -1)),
      }}
      increment={{
        icon: 'chevron-forward',
        label: 'Next day',
        disabled: date >= currentDate,
        onPress: () => onChange(addDays(date, 1)),
      }}
    />
  );
}
