import { createContext, use } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme/tokens';
import { useHasLargeText } from '../theme/use-font-scale';
import { useIsWide } from '../theme/use-is-wide';

const SIDEBAR_WIDTH = 250;
const LARGE_TEXT_SIDEBAR_WIDTH = 310;
export const TAB_BAR_HEIGHT = 62;
const MIN_SPLIT_WIDTH = 820;

// The home indicator takes only the lower part of its inset, whereas Android's navigation buttons fill theirs.
const TAB_BAR_INSET_ADJUSTMENT = Platform.select({ android: spacing.sm, default: -14 });

export const IsInTabContext = createContext(false);

/** The distance from the bottom of the window to the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom + TAB_BAR_INSET_ADJUSTMENT, spacing.md);
}

/** The height that the tab bar, or else the home indicator, covers at the bottom of the current screen. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const tabBarOffset = useTabBarOffset();
  const isInTab = use(IsInTabContext);
  const isWide = useIsWide();
  return isInTab && !isWide ? tabBarOffset + TAB_BAR_HEIGHT : insets.bottom;
}

/** 0 on a window that is not wide. */
export function useSidebarWidth(): number {
  const width = useHasLargeText() ? LARGE_TEXT_SIDEBAR_WIDTH : SIDEBAR_WIDTH;
  return useIsWide() ? width : 0;
}

/** The width of a tab or a pushed screen, which excludes the sidebar. */
export function useScreenWidth(): number {
  const insets = useSafeAreaInsets();
  const sidebarWidth = useSidebarWidth();
  return useWindowDimensions().width - insets.left - insets.right - sidebarWidth;
}

/** Whether a `DetailPane` fits beside a list. */
export function useHasDetailPane(): boolean {
  return useScreenWidth() >= MIN_SPLIT_WIDTH;
}
