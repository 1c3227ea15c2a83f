import { StyleSheet, View } from 'react-native';
import { Icon } from 'components/Icon';
import { IconBadge } from 'components/IconBadge';
import { ListGroup } from 'components/ListGroup';
import { Text } from 'components/Text';
import { explainTarget, explainWindow } from 'domain/reviews/proposal';
import { useLayout } from 'hooks/useLayout';
import { useUnits } from 'hooks/useUnits';
import { SPACING } from 'theme/tokens';
import { formatNumber } from 'utils/format';
import { formatPlanField, PLAN_FIELDS } from './planFields';

export function PlanChangeRow({ field, plan, proposedPlan, note }) {
  const { isLargeText } = useLayout();
  const currentValue = plan[field.name];
  const proposedText = formatPlanField(proposedPlan, field);
  const isChanged = currentValue !== null && currentValue !== proposedPlan[field.name];
  const unchangedText = currentValue === null ? proposedText : `Stays at ${proposedText}`;
  const spokenText = isChanged
    ? `from ${formatNumber(currentValue)} to ${proposedText}`
    : unchangedText;

  return (
    <View
      accessible
      role="group"
      aria-label={[`${field.title}: ${spokenText}.`, note].filter(Boolean).join(' ')}
      style={styles.row}
    >
      {!isLargeText && <IconBadge icon={field.icon} />}
      <View style={styles.text}>
        <Text variant="secondary" color="textSecondary">
          {field.title}
        </Text>
        {isChanged ? (
          <View style={styles.values}>
            <Text color="textSecondary">{formatNumber(currentValue)}</Text>
            <Icon name="arrow-forward" color="textSecondary" size={isLargeText ? 24 : 16} />
            <Text variant="bodyStrong">{proposedText}</Text>
          </View>
        ) : (
          <Text variant="bodyStrong">{unchangedText}</Text>
        )}
        {note !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Shows each field of `plan` beside that of `proposedPlan`. */
export function PlanChangeList({ plan, proposedPlan }) {
  const { weightUnit } = useUnits();
  const notesByField = {
    baseKcal: explainTarget(proposedPlan, weightUnit),
    windowHours: explainWindow(plan, proposedPlan),
    cardioMinutes: 'Then a little longer each week.',
  };

  return (
    <ListGroup>
      {PLAN_FIELDS.map((field) => (
        <PlanChangeRow
          key={field.name}
          field={field}
          plan={plan}
          proposedPlan={proposedPlan}
          note={notesByField[field.name]}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1 },
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
