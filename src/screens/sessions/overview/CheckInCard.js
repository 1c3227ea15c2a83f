import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Card } from 'components/Card';
import { CardHeader } from 'components/CardHeader';
import { Notice } from 'components/Notice';
import { SegmentedControl } from 'components/SegmentedControl';
import { Text } from 'components/Text';
import { MINUTES_OPTIONS } from 'content/profileOptions';
import { getDefaultCheckIn } from 'domain/sessions';
import { useChangeAnnouncement } from 'hooks/useAnnouncement';
import { selectCurrentDate } from 'store/app/slice';
import { selectProfile } from 'store/programme/selectors';
import { selectCheckIn } from 'store/sessions/selectors';
import { saveCheckIn } from 'store/sessions/thunks';
import { SPACING } from 'theme/tokens';

const LEVEL_OPTIONS = ['No', 'A little', 'Quite', 'Very'].map((title, value) => ({ value, title }));

const QUESTIONS = [
  { field: 'stiffness', label: 'Feeling stiff?', options: LEVEL_OPTIONS },
  { field: 'stress', label: 'Feeling stressed?', options: LEVEL_OPTIONS },
  {
    field: 'minutes',
    label: 'Minutes to spare',
    options: MINUTES_OPTIONS.map(({ value, title }) => ({
      value,
      title: String(value),
      accessibilityLabel: title,
    })),
  },
];

/** Today's check-in. `summary` says how the answers shaped the release. */
export function CheckInCard({ summary }) {
  const dispatch = useDispatch();
  const profile = useSelector(selectProfile);
  const checkIn = useSelector((state) => selectCheckIn(state, selectCurrentDate(state)));
  const answers = checkIn ?? getDefaultCheckIn(profile);
  useChangeAnnouncement(summary);

  return (
    <Card>
      <CardHeader title="How are you today?" />
      {QUESTIONS.map(({ field, label, options }) => (
        <View key={field} style={styles.question}>
          <Text variant="secondary" color="textSecondary">
            {label}
          </Text>
          <SegmentedControl
            label={label}
            options={options}
            value={answers[field]}
            onChange={(value) => dispatch(saveCheckIn({ [field]: value }))}
          />
        </View>
      ))}
      <Notice tone="success" icon="sparkles-outline" message={summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.xs },
});
