import { StyleSheet, View } from 'react-native';
import { SPACING } from 'theme/tokens';
import { addMinutesToTime, getMinuteOfDay, MINUTES_PER_HOUR } from 'utils/dates';
import { formatTime } from 'utils/format';
import { Stepper } from './Stepper';
import { LiveText } from './LiveText';

const MINUTE_STEP = 5;

/** Chooses an 'HH:mm' time with buttons for the hour and for the next multiple of five minutes. */
export function TimePicker({ label, time, onChange }) {
  const minutesPastStep = getMinuteOfDay(time) % MINUTE_STEP;
  const createButton = (buttonLabel, minuteCount) => ({
    label: buttonLabel,
    onPress: () => onChange(addMinutesToTime(time, minuteCount)),
  });

  return (
    <View role="group" aria-label={label} style={styles.picker}>
      <LiveText variant="display" isCentered isTabular>
        {formatTime(time)}
      </LiveText>
      <Stepper
        variant="body"
        valueText="Hour"
        decrement={createButton('An hour earlier', -MINUTES_PER_HOUR)}
        increment={createButton('An hour later', MINUTES_PER_HOUR)}
      />
      <Stepper
        variant="body"
        valueText="Minutes"
        decrement={createButton('A few minutes earlier', -(minutesPastStep || MINUTE_STEP))}
        increment={createButton('A few minutes later', MINUTE_STEP - minutesPastStep)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center', width: '100%', maxWidth: 260, gap: SPACING.md },
});
