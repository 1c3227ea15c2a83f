import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from 'components/Button';
import { Icon } from 'components/Icon';
import { Text } from 'components/Text';
import { createStyles } from 'context/ThemeContext';
import { useLayout } from 'hooks/useLayout';
import { RADIUS, SIZE, SPACING } from 'theme/tokens';
import { formatTime } from 'utils/format';
import { useMealActions } from '../useMealActions';

// An inert status replaces Mark eaten, so the second tap of a double tap has no effect.
export function MealFooter({ date, mealSlot: { slot, log }, isFuture }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isLargeText } = useLayout();
  const { markEaten } = useMealActions();
  const containerStyle = [styles.footer, !isLargeText && styles.row];

  if (log) {
    return (
      <View style={containerStyle}>
        <Button
          variant="secondary"
          icon="create-outline"
          label="Edit"
          style={styles.secondary}
          onPress={() => navigation.navigate('MealLog', { id: log.id, date })}
        />
        <View style={[styles.primary, styles.status]}>
          <Icon name="checkmark-circle" color="success" size={20} />
          <Text variant="bodyStrong" color="success">
            {log.time ? `Eaten at ${formatTime(log.time)}` : 'Eaten'}
          </Text>
        </View>
      </View>
    );
  }

  return (
    <View style={containerStyle}>
      <Button
        variant="secondary"
        icon="swap-horizontal-outline"
        label="Swap"
        style={styles.secondary}
        onPress={() => navigation.navigate('MealSwap', { date, slot })}
      />
      {!isFuture && (
        <Button
          label="Mark eaten"
          style={styles.primary}
          onPress={() => markEaten({ date, slot })}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  footer: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 4, flexShrink: 1 },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.button,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.successTint,
  },
}));
