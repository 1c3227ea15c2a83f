import { StyleSheet, View } from 'react-native';
import { Pill } from 'components/Pill';
import { SPACING } from 'theme/tokens';
import { formatNumber } from 'utils/format';

export function NutritionPills({ nutrition: { kcal, proteinGrams, fibreGrams } }) {
  return (
    <View style={styles.row}>
      <Pill label={`${formatNumber(kcal)} kcal`} />
      <Pill label={`${formatNumber(proteinGrams)} g protein`} />
      {fibreGrams !== undefined && <Pill label={`${formatNumber(fibreGrams)} g fibre`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
