import type { ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster as SonnerToaster } from 'sonner-native';

import { TAB_BAR_HEIGHT, useTabBarOffset } from '../../navigation/navigation-metrics';
import { spacing } from '../../theme/tokens';
import { useIsWide } from '../../theme/use-is-wide';

function useBottomOffset(): number {
  const insets = useSafeAreaInsets();
  const tabBarOffset = useTabBarOffset();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  // The tab bar's height also clears the button at the bottom of a form, which rises with the keyboard.
  return useIsWide()
    ? Math.max(insets.bottom, keyboardHeight + spacing.md)
    : Math.max(tabBarOffset, keyboardHeight) + TAB_BAR_HEIGHT + spacing.md;
}

interface ToasterProps {
  isAtTop?: boolean;
  /** Toasts are centred between this distance from the window's left edge and its right edge. */
  leftInset?: number;
}

/** Shows the latest toast of `showToast`. Mount it once, after the navigator. */
export function Toaster({ isAtTop = false, leftInset = 0 }: ToasterProps): ReactNode {
  const topOffset = Math.max(useSafeAreaInsets().top, spacing.md);
  const bottomOffset = useBottomOffset();

  return (
    <SonnerToaster
      position={isAtTop ? 'top-center' : 'bottom-center'}
      offset={isAtTop ? topOffset : bottomOffset}
      positionerStyle={{ left: leftInset, right: 0, width: 'auto' }}
      visibleToasts={1}
    />
  );
}
