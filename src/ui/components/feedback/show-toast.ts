import { createElement } from 'react';
import { toast } from 'sonner-native';

import { announceText } from '../../announcements';
import { playErrorHaptic, playSuccessHaptic } from '../../haptics';
import { joinLabels } from '../join-labels';
import { Toast, type ToastProps } from './toast';

const DURATION_MS = 4_000;
const EXTENDED_DURATION_MS = 8_000;

/** Reports the result of an action on screen, to screen readers and, for `success` and `error`, with a haptic. */
export function showToast({ kind, title, message, action }: ToastProps): void {
  const dismissingAction = action && {
    label: action.label,
    onPress: () => {
      toast.dismiss(toastId);
      action.onPress();
    },
  };
  const toastId = toast.custom(createElement(Toast, { kind, title, message, action: dismissingAction }), {
    duration: kind === 'error' || action ? EXTENDED_DURATION_MS : DURATION_MS,
  });
  announceText(joinLabels([title, message]));

  if (kind === 'success') {
    playSuccessHaptic();
  } else if (kind === 'error') {
    playErrorHaptic();
  }
}
