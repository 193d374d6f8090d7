import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has a screen reader say the message as it appears, which on a phone no role does. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
