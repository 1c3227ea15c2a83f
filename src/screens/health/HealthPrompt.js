import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from 'components/Button';
import { Card } from 'components/Card';
import { IconBadge } from 'components/IconBadge';
import { Text } from 'components/Text';
import { useLayout } from 'hooks/useLayout';
import { SPACING } from 'theme/tokens';
import { useHealthStatus } from './useHealthStatus';

const PROMPTED_STATUSES = ['disconnected', 'denied', 'empty', 'updateRequired'];

/** Invites her to connect the health store. Renders nothing when connected or unavailable. */
export function HealthPrompt() {
  const navigation = useNavigation();
  const { isLargeText, isNarrow } = useLayout();
  const { status, icon, tone, title, message, settingsLabel, openSettings } = useHealthStatus();
  if (!PROMPTED_STATUSES.includes(status)) return null;

  return (
    <Card>
      <View style={styles.row}>
        {!isLargeText && !isNarrow && <IconBadge icon={icon} tone={tone} />}
        <View style={styles.text}>
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
      <Button
        variant="secondary"
        label={settingsLabel ?? 'Connect'}
        onPress={settingsLabel ? openSettings : () => navigation.navigate('HealthData')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xs },
});
