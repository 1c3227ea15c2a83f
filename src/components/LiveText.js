import { useChangeAnnouncement } from 'hooks/useAnnouncement';
import { Text } from './Text';

/** A Text whose string is announced when it changes. Native text ignores `aria-live`. */
export function LiveText(props) {
  useChangeAnnouncement(props.children);
  return <Text {...props} />;
}
