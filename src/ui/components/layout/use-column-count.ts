import { useScreenWidth } from '../../navigation/navigation-metrics';
import { spacing } from '../../theme/tokens';
import { useFontScale } from '../../theme/use-font-scale';
import { useScreenInset } from '../../theme/use-screen-inset';

/** How many columns of at least `minColumnWidth` fit inside the screen's inset, at the user's text size. */
export function useColumnCount(minColumnWidth: number): number {
  const contentWidth = useScreenWidth() - 2 * useScreenInset();
  const columnWidth = minColumnWidth * useFontScale();
  return Math.max(1, Math.floor((contentWidth + spacing.md) / (columnWidth + spacing.md)));
}
