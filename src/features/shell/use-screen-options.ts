import type { NativeStackNavigationOptions } from 'expo-router';
import { useUnistyles } from 'react-native-unistyles';

import { useNavigationViews } from '@/ui/navigation/navigation-views';
import { useIsWide } from '@/ui/theme/use-is-wide';

interface ScreenOptions {
  /** A screen that the sidebar switches to on a wide window, and that is pushed on a phone. */
  sidebarScreen: NativeStackNavigationOptions;
  /** A single screen with a close button. */
  modal: NativeStackNavigationOptions;
  /** A directory of screens in one modal. Its `_layout` is `StackNavigator`. */
  modalStack: NativeStackNavigationOptions;
  /** A form sheet as tall as its content. The screen renders `Sheet`. */
  sheet: NativeStackNavigationOptions;
  /** Covers the whole window, and hides the system's bars. */
  player: NativeStackNavigationOptions;
}

/** The `options` of a `Stack.Screen` for each way of presenting it. A pushed screen needs none. */
export function useScreenOptions(): ScreenOptions {
  const { theme } = useUnistyles();
  const { modalOptions, sheetOptions } = useNavigationViews();
  const isWide = useIsWide();

  return {
    sidebarScreen: isWide ? { animation: 'none', gestureEnabled: false } : {},
    modal: modalOptions,
    modalStack: { ...modalOptions, headerShown: false },
    sheet: {
      headerShown: false,
      sheetAllowedDetents: 'fitToContents',
      sheetCornerRadius: theme.radii.sheet,
      // Without a colour, the sheet is translucent from iOS 26.
      contentStyle: { backgroundColor: theme.colors.background },
      ...sheetOptions,
    },
    player: {
      presentation: 'fullScreenModal',
      animation: 'fade',
      headerShown: false,
      autoHideHomeIndicator: true,
      navigationBarHidden: true,
    },
  };
}
