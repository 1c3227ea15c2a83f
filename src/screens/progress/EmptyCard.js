import { StyleSheet, View } from 'react-native';
import { Card } from 'components/Card';
import { IconBadge } from 'components/IconBadge';
import { Text } from 'components/Text';
import { useLayout } from 'hooks/useLayout';
import { SPACING } from 'theme/tokens';

/** Replaces a card whose range has no records. */
export function EmptyCard({ icon, title, message, children }) {
  const { isLargeText } = useLayout();

  return (
    <Card>
      <View style={styles.row}>
        {!isLargeText && <IconBadge icon={icon} />}
        <View style={styles.text}>
          <Text role="heading" variant="cardTitle">
            {title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
