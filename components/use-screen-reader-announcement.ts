import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Announces `message` whenever it changes. `role="alert"` does that only in a browser. */
export function useScreenReaderAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS !== 'web')
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
