import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Card } from 'components/Card';
import { Notice } from 'components/Notice';
import { ProgressBar } from 'components/ProgressBar';
import { ProgressRing } from 'components/ProgressRing';
import { Text } from 'components/Text';
import { calculateNutrientGoals } from 'domain/meals/nutrition';
import { useLayout } from 'hooks/useLayout';
import { selectEatenNutrients } from 'store/food/mealSelectors';
import { selectDayTarget, selectEatenKcal } from 'store/food/selectors';
import { SPACING } from 'theme/tokens';
import { formatCount, formatNumber } from 'utils/format';
import { formatDayTotal } from '../foodTexts';

function KcalRing({ eatenKcal, kcalTarget }) {
  const { isLargeText } = useLayout();

  return (
    <View accessible style={styles.ring}>
      <ProgressRing
        fraction={eatenKcal / kcalTarget}
        size={isLargeText ? 180 : 108}
        strokeWidth={10}
      >
        <Text variant="heading">{formatNumber(Math.abs(kcalTarget - eatenKcal))}</Text>
        <Text variant="secondary" color="textSecondary">
          {eatenKcal > kcalTarget ? 'kcal over' : 'kcal left'}
        </Text>
      </ProgressRing>
    </View>
  );
}

function NutrientBar({ name, grams, goalGrams, color }) {
  return (
    <View accessible style={styles.nutrient}>
      <View style={styles.nutrientText}>
        <Text variant="secondary" color="textSecondary">
          {name}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {`${formatNumber(grams)} of ${formatNumber(goalGrams)} g`}
        </Text>
      </View>
      <ProgressBar fraction={grams / goalGrams} color={color} />
    </View>
  );
}

function NutrientBars({ nutrients, kcalTarget }) {
  const goals = calculateNutrientGoals(kcalTarget);

  return (
    <>
      <NutrientBar
        name="Protein"
        grams={nutrients.proteinGrams}
        goalGrams={goals.proteinGrams}
        color="fasting"
      />
      <NutrientBar
        name="Fibre"
        grams={nutrients.fibreGrams}
        goalGrams={goals.fibreGrams}
        color="steps"
      />
    </>
  );
}

function AdjustmentNotice({ target: { adjustmentKcal, reason } }) {
  return (
    <Notice
      tone="notice"
      icon="swap-horizontal-outline"
      title={adjustmentKcal < 0 ? `Adjusted by ${formatNumber(-adjustmentKcal)}.` : undefined}
      message={reason}
    />
  );
}

export function TargetCard({ date }) {
  const { isLargeText, isNarrow } = useLayout();
  const target = useSelector((state) => selectDayTarget(state, date));
  const eatenKcal = useSelector((state) => selectEatenKcal(state, date));
  const nutrients = useSelector((state) => selectEatenNutrients(state, date));
  const totalText = formatDayTotal(eatenKcal, target);

  if (!target) {
    return (
      <Notice
        title={`${totalText}.`}
        message="This day was before you set up your meals, so it has no target."
      />
    );
  }
  const nutrientBars = <NutrientBars nutrients={nutrients} kcalTarget={target.kcalTarget} />;

  return (
    <Card>
      <View style={[styles.summary, !isLargeText && styles.row]}>
        <KcalRing eatenKcal={eatenKcal} kcalTarget={target.kcalTarget} />
        <View style={[styles.totals, !isLargeText && styles.fill]}>
          <Text variant="bodyStrong">{totalText}</Text>
          {!isNarrow && nutrientBars}
        </View>
      </View>
      {isNarrow && nutrientBars}
      {nutrients.incompleteItemCount > 0 && (
        <Text variant="secondary" color="textSecondary">
          {`Protein and fibre may be higher: we lack figures for ${formatCount(nutrients.incompleteItemCount, 'food')}.`}
        </Text>
      )}
      {target.reason !== null && <AdjustmentNotice target={target} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  ring: { alignItems: 'center' },
  totals: { gap: SPACING.sm },
  nutrient: { gap: SPACING.xs },
  nutrientText: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
});
