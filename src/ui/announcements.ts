import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader speak `text`. */
export function announceText(text: string): void {
  if (Platform.OS === 'ios') {
    // Without the queue, an announcement interrupts VoiceOver's current speech.
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(text);
  }
}

/** The iOS counterpart of `aria-live`, which only Android implements. Announces `text` on mount and on each change. */
export function useLiveAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (Platform.OS === 'ios' && text !== undefined) {
      announceText(text);
    }
  }, [text]);
}
