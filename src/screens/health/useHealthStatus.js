import { useSelector } from 'react-redux';
import { showToast } from 'components/Toast';
import { useServices } from 'context/ServicesContext';
import { selectHealthPermissions, selectHealthStatus } from 'store/health/slice';

function describeStatuses({ name, settingsInstructions }, permissions) {
  const [allowedType, deniedType] = permissions.steps ? ['Steps', 'weight'] : ['Weight', 'steps'];

  return {
    disconnected: {
      icon: 'heart',
      summary: 'Not connected',
      title: 'Bring in steps and weight',
      message: `Share them from ${name} and they fill in by themselves, with nothing to type.`,
    },
    connected: {
      icon: 'checkmark',
      tone: 'success',
      summary: 'Connected',
      title: 'You’re connected',
      message: `Your steps and weight come in from ${name} each time you open your programme.`,
    },
    partial: {
      icon: 'heart-half',
      summary: `${allowedType} only`,
      title: `${allowedType} only, for now`,
      message: `You can type in your ${deniedType}, or share that too. ${settingsInstructions}`,
      settingsLabel: 'Connect in Settings',
    },
    denied: {
      icon: 'lock-closed-outline',
      tone: 'notice',
      summary: 'Not allowed',
      title: 'We can’t see your steps or weight',
      message: `${settingsInstructions} Or type them in yourself.`,
      settingsLabel: 'Connect in Settings',
    },
    empty: {
      icon: 'heart-outline',
      tone: 'notice',
      summary: 'No data yet',
      title: `Nothing from ${name} yet`,
      message: `Sharing may be off. ${settingsInstructions} Or type them in yourself.`,
      settingsLabel: 'Connect in Settings',
    },
    updateRequired: {
      icon: 'download-outline',
      tone: 'notice',
      summary: 'Needs an update',
      title: `Get the latest ${name}`,
      message: 'Install or update it from Google Play, then come back to connect.',
      settingsLabel: 'Open Google Play',
    },
    unavailable: {
      icon: 'create-outline',
      summary: 'Not available',
      title: `${name} isn’t on this phone`,
      message:
        'You can still type in your steps and weight, and your programme works just the same.',
    },
  };
}

/** Returns the connection's `status`, the icon and texts that describe it, and `openSettings`. */
export function useHealthStatus() {
  const { health } = useServices();
  const status = useSelector(selectHealthStatus);
  const permissions = useSelector(selectHealthPermissions);

  const openSettings = () =>
    health
      .openSettings()
      .catch(() =>
        showToast(`We couldn’t open ${health.name}. Look for it in your phone’s Settings.`),
      );

  return { status, openSettings, ...describeStatuses(health, permissions)[status] };
}
