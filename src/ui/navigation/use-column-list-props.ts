import { useColumnCount } from '../components/layout/use-column-count';
import { spacing } from '../theme/tokens';
import { useScreenInset } from '../theme/use-screen-inset';
import { type ScreenScrollOptions, useScreenScrollProps } from './use-screen-scroll-props';

export const MIN_COLUMN_WIDTH = 340;

/** FlashList has no column gap, so each cell, the header and the footer have half of it on both sides. */
export const COLUMN_PADDING = spacing.md / 2;

type ColumnListProps = ReturnType<typeof useScreenScrollProps> & { numColumns: number };

/** Props for a list of cards that fills a screen, in as many columns as fit. */
export function useColumnListProps({ onRefresh }: Pick<ScreenScrollOptions, 'onRefresh'>): ColumnListProps {
  const scrollProps = useScreenScrollProps({ width: 'full', onRefresh });
  const paddingHorizontal = useScreenInset() - COLUMN_PADDING;
  const numColumns = useColumnCount(MIN_COLUMN_WIDTH);

  return {
    ...scrollProps,
    numColumns,
    contentContainerStyle: [scrollProps.contentContainerStyle, { paddingHorizontal }],
  };
}
