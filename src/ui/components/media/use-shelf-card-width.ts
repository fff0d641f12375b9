import { useIsWide } from '../../theme/use-is-wide';
import { useScreenInset } from '../../theme/use-screen-inset';
import { calculateShelfCardWidth, type CardShape, PREFERRED_CARD_WIDTHS } from './card-layout';
import { useCardScale } from './use-card-scale';

/** `containerWidth` includes the screen inset on both sides. */
export function useShelfCardWidth(containerWidth: number, shape: CardShape): number {
  const preferredWidths = PREFERRED_CARD_WIDTHS[useIsWide() ? 'wide' : 'compact'];
  const inset = useScreenInset();
  return calculateShelfCardWidth(containerWidth - inset, preferredWidths[shape] * useCardScale());
}
