import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { Icon } from 'components/Icon';
import { ListRow } from 'components/ListRow';
import { SwitchRow } from 'components/SwitchRow';
import { Text } from 'components/Text';
import { showErrorToast } from 'components/Toast';
import { Touchable } from 'components/Touchable';
import { createStyles } from 'context/ThemeContext';
import { isReminderRestricted } from 'domain/reminders';
import { selectCurrentPlan, selectProfile } from 'store/programme/selectors';
import { updateReminder } from 'store/reminders/thunks';
import { RADIUS, SPACING } from 'theme/tokens';
import { describeReminderTimes, REMINDER_TEXTS } from './reminderTexts';

/** The switch of `reminder` and, while it is on, the button that changes its time. */
export function ReminderRow({ reminder }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const plan = useSelector(selectCurrentPlan);
  const profile = useSelector(selectProfile);
  const { kind } = reminder;
  const { icon, title, description, sheetTitle, restriction } = REMINDER_TEXTS[kind];

  if (isReminderRestricted(reminder, profile))
    return <ListRow icon={icon} title={title} description={restriction} value="Off" />;

  const timesText = describeReminderTimes(reminder, plan);
  return (
    <>
      <SwitchRow
        icon={icon}
        title={title}
        description={description}
        isOn={reminder.enabled}
        onChange={(enabled) => dispatch(updateReminder(kind, { enabled })).catch(showErrorToast)}
      />
      {reminder.enabled && (
        <Touchable
          aria-label={`${sheetTitle} at ${timesText}. Change`}
          onPress={() => navigation.navigate('ReminderTime', { kind })}
          style={styles.timeButton}
        >
          <Text variant="bodyStrong" color="primary">
            {timesText}
          </Text>
          <Icon name="chevron-forward" color="primary" size={20} />
        </Touchable>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  timeButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    marginBottom: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.small,
    backgroundColor: colors.primaryTint,
  },
}));
