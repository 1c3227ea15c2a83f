import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { RadioGroup } from 'components/OptionGroups';
import { Sheet } from 'components/Sheet';
import { Text } from 'components/Text';
import { TimePicker } from 'components/TimePicker';
import { isDailyReminder } from 'domain/reminders';
import { selectCurrentPlan } from 'store/programme/selectors';
import { selectReminder } from 'store/reminders/selectors';
import { updateReminder } from 'store/reminders/thunks';
import { describeReminderTimes, REMINDER_TEXTS } from './reminderTexts';

const LEAD_MINUTES_OPTIONS = [0, 15, 30, 45];

function LeadInput({ reminder, plan, onChange }) {
  const { zeroLeadTitle } = REMINDER_TEXTS[reminder.kind];
  const options = LEAD_MINUTES_OPTIONS.map((leadMinutes) => ({
    value: leadMinutes,
    title: leadMinutes === 0 ? zeroLeadTitle : `${leadMinutes} minutes before`,
    description: describeReminderTimes({ ...reminder, leadMinutes }, plan),
  }));

  return (
    <>
      <Text color="textSecondary">When your eating window moves, these times move with it.</Text>
      <RadioGroup
        label="When to remind you"
        options={options}
        value={reminder.leadMinutes}
        onChange={(leadMinutes) => onChange({ leadMinutes })}
      />
    </>
  );
}

function TimeInput({ reminder, plan, onChange }) {
  return (
    <>
      <TimePicker label="Time" time={reminder.time} onChange={(time) => onChange({ time })} />
      <Text color="textSecondary" isCentered>
        {isDailyReminder(reminder)
          ? `Every day at ${describeReminderTimes(reminder, plan)}`
          : 'Once, two days before your free month ends'}
      </Text>
    </>
  );
}

export function ReminderTimeSheet({ navigation, route }) {
  const { kind } = route.params;
  const dispatch = useDispatch();
  const plan = useSelector(selectCurrentPlan);
  const savedReminder = useSelector((state) => selectReminder(state, kind));
  const [changes, setChanges] = useState({});
  const Input = savedReminder.time === null ? LeadInput : TimeInput;

  function saveChanges() {
    dispatch(updateReminder(kind, changes));
    navigation.popTo('Reminders');
  }

  return (
    <Sheet
      title={REMINDER_TEXTS[kind].sheetTitle}
      footer={<Button label="Save" onPress={saveChanges} />}
    >
      <Input reminder={{ ...savedReminder, ...changes }} plan={plan} onChange={setChanges} />
    </Sheet>
  );
}
