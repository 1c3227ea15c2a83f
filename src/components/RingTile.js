import { StyleSheet, View } from 'react-native';
import { useLayout } from 'hooks/useLayout';
import { SPACING } from 'theme/tokens';
import { Card } from './Card';
import { Icon } from './Icon';
import { ProgressRing } from './ProgressRing';
import { Text } from './Text';

/** One of Today's small trackers: a ring around `icon`, a `value` and its `caption`. */
export function RingTile({ name, icon, color, fraction, value, caption, onPress }) {
  const { isLargeText } = useLayout();

  return (
    <Card
      aria-label={`${name}: ${value} ${caption}`}
      onPress={onPress}
      style={isLargeText ? styles.row : styles.column}
    >
      <ProgressRing fraction={fraction} size={58} strokeWidth={7} color={color} trackColor="border">
        <Icon name={icon} color={color} size={22} />
      </ProgressRing>
      <View style={styles.text}>
        <Text variant="bodyStrong" isCentered={!isLargeText}>
          {value}
        </Text>
        <Text variant="secondary" color="textSecondary" isCentered={!isLargeText}>
          {caption}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1, maxWidth: '100%' },
});
