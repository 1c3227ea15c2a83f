import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` whenever it changes to a non-empty value. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Has the screen reader speak `message` when it changes, but not on mount. */
export function useChangeAnnouncement(message) {
  const previousRef = useRef(message);

  useEffect(() => {
    if (message !== previousRef.current) AccessibilityInfo.announceForAccessibility(message);
    previousRef.current = message;
  }, [message]);
}
