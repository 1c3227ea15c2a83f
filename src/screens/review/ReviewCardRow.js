import { StyleSheet, View } from 'react-native';
import { Icon } from 'components/Icon';
import { IconBadge } from 'components/IconBadge';
import { Text } from 'components/Text';
import { useLayout } from 'hooks/useLayout';
import { SPACING } from 'theme/tokens';

/** The content of a review card. `tone` is 'primary' or 'onGradient'. */
export function ReviewCardRow({ icon, title, message, tone, hasChevron }) {
  const { isLargeText } = useLayout();

  return (
    <View style={styles.row}>
      {!isLargeText && <IconBadge icon={icon} tone={tone} />}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={tone}>
          {title}
        </Text>
        <Text variant="secondary" color={tone === 'primary' ? 'textSecondary' : tone}>
          {message}
        </Text>
      </View>
      {hasChevron && <Icon name="chevron-forward" color={tone} size={20} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
