import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';

import { playErrorHaptic, playSuccessHaptic } from '../../haptics';
import { joinLabels } from '../join-labels';

export interface ToastOptions {
  kind: 'success' | 'error' | 'warning' | 'info';
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

const DURATION_MS = 4_000;
const EXTENDED_DURATION_MS = 8_000;

/** Reports the result of an action on screen, to screen readers and, for `success` and `error`, with a haptic. */
export function showToast({ kind, title, message, action }: ToastOptions): void {
  toast[kind](title, {
    description: message,
    action: action && { label: action.label, onClick: action.onPress },
    duration: kind === 'error' || action ? EXTENDED_DURATION_MS : DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(joinLabels([title, message]));

  if (kind === 'success') {
    playSuccessHaptic();
  } else if (kind === 'error') {
    playErrorHaptic();
  }
}
