import { useColumnCount } from '@/ui/components/layout/use-column-count';

const MIN_CARD_WIDTH = 136;

/** Even where possible, so that two-column cards fill their rows. */
export function useCardColumnCount(): number {
  const columnCount = useColumnCount(MIN_CARD_WIDTH);
  return Math.max(1, columnCount - (columnCount % 2));
}
