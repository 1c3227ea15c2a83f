import { StyleSheet, View } from 'react-native';
import { SPACING } from 'theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

/**
 * `valueText` between two buttons. `decrement` and `increment` are IconButton props:
 * `{ label, onPress, disabled?, icon? }`.
 */
export function Stepper({ valueText, variant = 'heading', decrement, increment }) {
  return (
    <View style={styles.row}>
      <IconButton icon="remove" color="primary" backgroundColor="primaryTint" {...decrement} />
      <Text aria-live="polite" variant={variant} isCentered isTabular style={styles.value}>
        {valueText}
      </Text>
      <IconButton icon="add" color="primary" backgroundColor="primaryTint" {...increment} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { flex: 1 },
});
