import { StyleSheet, View } from 'react-native';
import { SPACING } from 'theme/tokens';
import { IconButton } from './IconButton';
import { LiveText } from './LiveText';

/**
 * `valueText` between two buttons. `decrement` and `increment` are IconButton props:
 * `{ label, onPress, disabled?, icon? }`.
 */
export function Stepper({ valueText, variant = 'heading', decrement, increment }) {
  return (
    <View style={styles.row}>
      <IconButton icon="remove" color="primary" backgroundColor="primaryTint" {...decrement} />
      <LiveText variant={variant} isCentered isTabular style={styles.value}>
        {valueText}
      </LiveText>
      <IconButton icon="add" color="primary" backgroundColor="primaryTint" {...increment} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  value: { flex: 1 },
});
