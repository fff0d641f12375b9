import { useIsWide } from '../../theme/use-is-wide';
import { useScreenInset } from '../../theme/use-screen-inset';
import { calculateGridLayout, type CardShape, type GridLayout, PREFERRED_GRID_CARD_WIDTHS } from './card-layout';
import { useCardScale } from './use-card-scale';

/** `containerWidth` includes the screen inset on both sides. */
export function usePosterGrid(containerWidth: number, shape: CardShape = 'poster'): GridLayout {
  const preferredWidths = PREFERRED_GRID_CARD_WIDTHS[useIsWide() ? 'wide' : 'compact'];
  const inset = useScreenInset();
  return calculateGridLayout(containerWidth - 2 * inset, preferredWidths[shape] * useCardScale());
}
