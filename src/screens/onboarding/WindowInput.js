import { StyleSheet, View } from 'react-native';
import { Card } from 'components/Card';
import { ProgressBar } from 'components/ProgressBar';
import { SegmentedControl } from 'components/SegmentedControl';
import { Stepper } from 'components/Stepper';
import { Text } from 'components/Text';
import { getWindowClose } from 'domain/eatingWindow';
import { INITIAL_WINDOW_HOURS, listWindowStages } from 'domain/plans';
import { SPACING } from 'theme/tokens';
import { addMinutesToTime } from 'utils/dates';
import { formatTime, formatTimeRange } from 'utils/format';

const EARLIEST_START = '06:00';
const LATEST_START = '12:00';
const DEFAULT_START = '08:00';
const START_STEP_MINUTES = 30;
const LENGTH_OPTIONS = [12, 11, 10, 9, 8].map((hours) => ({
  value: hours,
  title: `${hours} h`,
  accessibilityLabel: `${hours} hours`,
}));

function WindowStages({ windowStart, targetWindowHours }) {
  return (
    <Card>
      <Text variant="secondary" color="textSecondary">
        {`Everyone starts at ${INITIAL_WINDOW_HOURS} hours. It narrows an hour at a time, and only when you agree.`}
      </Text>
      {listWindowStages(targetWindowHours ?? INITIAL_WINDOW_HOURS).map(({ week, windowHours }) => (
        <View key={week} style={styles.stage}>
          <View style={styles.stageText}>
            <Text variant="secondaryStrong">{`Week ${week} · ${windowHours} h`}</Text>
            <Text variant="secondary" color="textSecondary">
              {formatTimeRange(windowStart, getWindowClose({ windowStart, windowHours }))}
            </Text>
          </View>
          <ProgressBar fraction={windowHours / INITIAL_WINDOW_HOURS} color="fasting" />
        </View>
      ))}
    </Card>
  );
}

/** The stages from week 1 are shown only in onboarding, since later her plan may differ. */
export function WindowInput({
  answers: { windowStart = DEFAULT_START, targetWindowHours },
  isEditing,
  onChange,
}) {
  const moveStart = (minuteCount) =>
    onChange({ windowStart: addMinutesToTime(windowStart, minuteCount) });

  return (
    <>
      <Card>
        <Text variant="secondaryStrong">First meal at</Text>
        <Stepper
          valueText={formatTime(windowStart)}
          decrement={{
            label: 'Earlier',
            disabled: windowStart <= EARLIEST_START,
            onPress: () => moveStart(-START_STEP_MINUTES),
          }}
          increment={{
            label: 'Later',
            disabled: windowStart >= LATEST_START,
            onPress: () => moveStart(START_STEP_MINUTES),
          }}
        />
        <Text variant="secondaryStrong">The window you’d like to reach</Text>
        <SegmentedControl
          label="Window length"
          options={LENGTH_OPTIONS}
          value={targetWindowHours}
          onChange={(hours) => onChange({ windowStart, targetWindowHours: hours })}
        />
      </Card>
      {!isEditing && (
        <WindowStages windowStart={windowStart} targetWindowHours={targetWindowHours} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { gap: SPACING.xs },
  stageText: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
