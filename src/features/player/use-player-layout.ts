import { useWindowDimensions } from 'react-native';
import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/ui/theme/tokens';

const MIN_LARGE_WINDOW_SIZE = 600;

interface PlayerLayout {
  isLandscape: boolean;
  /** A tablet or a desktop window, in either orientation. */
  isLarge: boolean;
  /** Whether the title fits in the top bar, and the picker buttons beside the scrubber. */
  isWide: boolean;
  /** The distance of the controls from each edge of the window. */
  margins: EdgeInsets;
  contentWidth: number;
}

export function usePlayerLayout(): PlayerLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLarge = Math.min(width, height) >= MIN_LARGE_WINDOW_SIZE;
  const isWide = width >= MIN_LARGE_WINDOW_SIZE;
  const verticalMargin = isLarge ? spacing.xxl : spacing.md;
  const sideMargin = Math.max(insets.left, insets.right, isWide ? spacing.xxl : spacing.lg);

  return {
    isLandscape: width > height,
    isLarge,
    isWide,
    contentWidth: width - 2 * sideMargin,
    margins: {
      top: Math.max(insets.top, verticalMargin),
      bottom: Math.max(insets.bottom, verticalMargin),
      left: sideMargin,
      right: sideMargin,
    },
  };
}
