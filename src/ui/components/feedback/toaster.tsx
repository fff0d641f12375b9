import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Toaster as SonnerToaster } from 'sonner-native';

import { TAB_BAR_HEIGHT, useTabBarOffset } from '../../navigation/navigation-metrics';
import { spacing } from '../../theme/tokens';

/** Shows the latest toast of `showToast`. Mount it once, after the navigator. */
export function Toaster(): ReactNode {
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  // The tab bar's height also clears the button at the bottom of a form or a sheet, which rises with the keyboard.
  const offset = Math.max(useTabBarOffset(), keyboardHeight) + TAB_BAR_HEIGHT + spacing.md;

  return <SonnerToaster position="bottom-center" offset={offset} visibleToasts={1} />;
}
