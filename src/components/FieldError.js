import { useAnnouncement } from 'hooks/useAnnouncement';
import { Text } from './Text';

export function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <Text role="alert" variant="secondary" color="danger">
      {message}
    </Text>
  );
}
