import { StyleSheet, View } from 'react-native';
import { SPACING } from 'theme/tokens';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

/** A centred empty, error, denied or done state. `tone` is that of IconBadge. */
export function StatusView({ icon, tone, title, message, children }) {
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        <IconBadge icon={icon} tone={tone} size={72} />
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
  },
  badge: { alignItems: 'center' },
});
