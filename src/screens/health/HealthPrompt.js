import { useNavigation } from '@react-navigation/native';
import { Button } from 'components/Button';
import { EmptyCard } from 'screens/progress/EmptyCard';
import { useHealthStatus } from './useHealthStatus';

const PROMPTED_STATUSES = ['disconnected', 'denied', 'empty', 'updateRequired'];

/** Invites her to connect the health store. Renders nothing when connected or unavailable. */
export function HealthPrompt() {
  const navigation = useNavigation();
  const { status, icon, title, message, settingsLabel, openSettings } = useHealthStatus();
  if (!PROMPTED_STATUSES.includes(status)) return null;

  return (
    <EmptyCard icon={icon} title={title} message={message}>
      <Button
        variant="secondary"
        label={settingsLabel ?? 'Connect'}
        onPress={settingsLabel ? openSettings : () => navigation.navigate('HealthData')}
      />
    </EmptyCard>
  );
}
