import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { Card } from 'components/Card';
import { CardHeader } from 'components/CardHeader';
import { DatePicker } from 'components/DatePicker';
import { IconButton } from 'components/IconButton';
import { Notice } from 'components/Notice';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { Text } from 'components/Text';
import { TimePicker } from 'components/TimePicker';
import { showToast } from 'components/Toast';
import { useAsyncAction } from 'hooks/useAsyncAction';
import { selectCurrentDate } from 'store/app/slice';
import { correctFastTimes, createFast, deleteFast } from 'store/fasting/thunks';
import { selectRecord } from 'store/records/selectors';
import { describeError } from 'utils/errors';
import { formatMinutes } from 'utils/format';
import { useFastForm } from './useFastForm';

function DateTimeCard({ title, field: { dateTime, onChange } }) {
  const currentDate = useSelector(selectCurrentDate);

  return (
    <Card role="group" aria-label={title}>
      <CardHeader title={title} />
      <DatePicker
        date={dateTime.date}
        currentDate={currentDate}
        onChange={(date) => onChange({ ...dateTime, date })}
      />
      <TimePicker
        label="Time"
        time={dateTime.time}
        onChange={(time) => onChange({ ...dateTime, time })}
      />
    </Card>
  );
}

/** `route.params` holds the `id` and `date` of a FastLog. */
export function FastEditScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const storedFast = useSelector((state) => selectRecord(state, 'fastLogs', route.params));
  // The record is absent while the screen closes, or after another phone deletes it.
  const [initialFast] = useState(storedFast);
  const fast = storedFast ?? initialFast;
  const { start, end, times, minutes, errorMessage } = useFastForm(fast);

  const { run: saveTimes, error } = useAsyncAction(async () => {
    await dispatch(correctFastTimes(fast, times));
    if (navigation.isFocused()) navigation.goBack();
  });

  function removeFast() {
    dispatch(deleteFast(fast));
    showToast('Fast deleted.', { actionLabel: 'Undo', onAction: () => dispatch(createFast(fast)) });
  }

  useEffect(() => {
    if (!storedFast && navigation.isFocused()) navigation.goBack();
  }, [navigation, storedFast]);

  return (
    <Screen
      header={
        <ScreenHeader
          title="Your fast"
          dismissType="close"
          action={
            <IconButton
              icon="trash-outline"
              label="Delete fast"
              color="danger"
              onPress={removeFast}
            />
          }
        />
      }
      footer={
        <>
          {error && <Notice tone="danger" message={describeError(error)} />}
          {errorMessage && storedFast ? (
            <Notice tone="danger" message={errorMessage} />
          ) : (
            <Text variant="bodyStrong" isCentered>
              {`${formatMinutes(minutes)} ${end.dateTime ? 'in all' : 'so far'}`}
            </Text>
          )}
          <Button
            label="Save"
            disabled={Boolean(errorMessage) || !storedFast}
            onPress={saveTimes}
          />
        </>
      }
    >
      <DateTimeCard title="Started" field={start} />
      {end.dateTime && <DateTimeCard title="Ended" field={end} />}
    </Screen>
  );
}
