import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from 'components/Button';
import { Card } from 'components/Card';
import { CardHeader } from 'components/CardHeader';
import { DatePicker } from 'components/DatePicker';
import { GradientCard } from 'components/GradientCard';
import { IconBadge } from 'components/IconBadge';
import { IconButton } from 'components/IconButton';
import { Notice } from 'components/Notice';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { Text } from 'components/Text';
import { TimePicker } from 'components/TimePicker';
import { showToast } from 'components/Toast';
import { useAsyncAction } from 'hooks/useAsyncAction';
import { useCloseWhenDeleted } from 'hooks/useCloseWhenDeleted';
import { useFormExit } from 'hooks/useFormExit';
import { selectCurrentDate } from 'store/app/slice';
import { correctFastTimes, createFast, deleteFast } from 'store/fasting/thunks';
import { selectRecord } from 'store/records/selectors';
import { SPACING } from 'theme/tokens';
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
  const fast = useCloseWhenDeleted(storedFast);
  const { start, end, times, minutes, isDirty, errorMessage } = useFastForm(fast);
  const isInvalid = Boolean(storedFast && errorMessage);
  const { finishForm, discardDialog } = useFormExit(isDirty && storedFast !== undefined);

  const { run: saveTimes, error } = useAsyncAction(async () => {
    await dispatch(correctFastTimes(fast, times));
    if (navigation.isFocused()) finishForm();
  });

  function removeFast() {
    dispatch(deleteFast(fast));
    showToast('Fast deleted.', { actionLabel: 'Undo', onAction: () => dispatch(createFast(fast)) });
  }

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
              backgroundColor="dangerTint"
              onPress={removeFast}
            />
          }
        />
      }
      footer={
        <>
          {error && <Notice tone="danger" message={describeError(error)} />}
          {isInvalid && <Notice tone="danger" message={errorMessage} />}
          <Button label="Save" disabled={isInvalid || !storedFast} onPress={saveTimes} />
        </>
      }
    >
      <GradientCard style={styles.summary}>
        <IconBadge icon="moon" tone="onGradient" />
        <View style={styles.summaryText}>
          <Text variant="secondary" color="onGradient">
            {end.dateTime ? 'Length of fast' : 'Length so far'}
          </Text>
          <Text variant="heading" color="onGradient">
            {isInvalid ? 'Check the times' : formatMinutes(minutes)}
          </Text>
        </View>
      </GradientCard>
      <DateTimeCard title="Started" field={start} />
      {end.dateTime && <DateTimeCard title="Ended" field={end} />}
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  summaryText: { flex: 1 },
});
