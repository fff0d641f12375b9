import { AccessibilityInfo } from 'react-native';

import { playErrorHaptic } from '@/ui/haptics';

export function announcePinError(message: string): void {
  playErrorHaptic();
  AccessibilityInfo.announceForAccessibility(message);
}
