import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a phone's screen reader speak each new non-empty `message`. `aria-live` cannot: iOS has no live regions,
 * and on Android it is lost on a Text and on a flattened View.
 */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
