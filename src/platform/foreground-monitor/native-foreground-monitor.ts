import { AppState } from 'react-native';

import type { ForegroundMonitor } from './foreground-monitor';

// iOS reports `inactive` while a system dialog or the app switcher covers an app that is still visible.
function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const nativeForegroundMonitor: ForegroundMonitor = {
  isInForeground,

  subscribeToForeground(listener) {
    let wasInForeground = isInForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isInForeground() !== wasInForeground) {
        wasInForeground = isInForeground();
        listener(wasInForeground);
      }
    });
    return () => {
      subscription.remove();
    };
  },
};
