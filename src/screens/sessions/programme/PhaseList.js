import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { IconBadge } from 'components/IconBadge';
import { ListGroup } from 'components/ListGroup';
import { Text } from 'components/Text';
import { PHASES } from 'content/phases';
import { createStyles } from 'context/ThemeContext';
import { WEEKS_PER_PHASE } from 'domain/programme';
import { selectCurrentPlan } from 'store/programme/selectors';
import { RADIUS, SIZE, SPACING } from 'theme/tokens';

function PhaseRow({ phase: { number, name, summary }, reviewCount }) {
  const styles = useStyles();
  const isDone = number <= reviewCount;
  const isCurrent = number === reviewCount + 1;
  const labels = [`Until week ${number * WEEKS_PER_PHASE}`, isDone && 'Done', isCurrent && 'Now'];

  return (
    <View accessible style={styles.row}>
      {isDone ? (
        <IconBadge icon="checkmark" tone="success" />
      ) : (
        <View style={[styles.number, isCurrent && styles.currentNumber]}>
          <Text variant="heading" color={isCurrent ? 'onPrimary' : 'textSecondary'}>
            {number}
          </Text>
        </View>
      )}
      <View style={styles.text}>
        <Text variant="secondaryStrong" color={isCurrent ? 'primary' : 'textSecondary'}>
          {labels.filter(Boolean).join(' · ')}
        </Text>
        <Text variant="cardTitle">{name}</Text>
        <Text variant="secondary" color="textSecondary">
          {summary}
        </Text>
      </View>
    </View>
  );
}

export function PhaseList() {
  const { reviewCount } = useSelector(selectCurrentPlan);

  return (
    <ListGroup>
      {PHASES.map((phase) => (
        <PhaseRow key={phase.number} phase={phase} reviewCount={reviewCount} />
      ))}
    </ListGroup>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.lg },
  number: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  currentNumber: { backgroundColor: colors.primary },
  text: { flex: 1 },
}));
