import { spacing } from '../../theme/tokens';

export type CardShape = 'poster' | 'backdrop' | 'square';

export const ASPECT_RATIOS: Record<CardShape, number> = { poster: 2 / 3, backdrop: 16 / 9, square: 1 };
export const CARD_GAP = spacing.md;

export const PREFERRED_CARD_WIDTHS = {
  compact: { poster: 108, backdrop: 220, square: 108 },
  wide: { poster: 124, backdrop: 248, square: 148 },
} as const;

/** A grid may shrink its cards, and a backdrop's caption needs about as much width as it has on a shelf. */
export const PREFERRED_GRID_CARD_WIDTHS = {
  compact: { ...PREFERRED_CARD_WIDTHS.compact, backdrop: 380 },
  wide: { ...PREFERRED_CARD_WIDTHS.wide, backdrop: 280 },
} as const;

/** The least width of a shelf's last card that is visible, and the least that is hidden. */
export const MIN_PARTIAL_CARD_WIDTH = 14;
const MAX_GRID_CARD_SCALE = 1.2;

/** Returns the width nearest to `preferredWidth` at which the edge of `visibleWidth` crosses a card. */
export function calculateShelfCardWidth(visibleWidth: number, preferredWidth: number): number {
  const slotWidth = preferredWidth + CARD_GAP;
  const wholeCardCount = Math.max(1, Math.floor(visibleWidth / slotWidth));
  const partialWidth = visibleWidth - wholeCardCount * slotWidth;

  if (partialWidth < MIN_PARTIAL_CARD_WIDTH) {
    return Math.floor((visibleWidth - MIN_PARTIAL_CARD_WIDTH) / wholeCardCount - CARD_GAP);
  }
  if (partialWidth > preferredWidth - MIN_PARTIAL_CARD_WIDTH) {
    return Math.ceil((visibleWidth + MIN_PARTIAL_CARD_WIDTH + CARD_GAP) / (wholeCardCount + 1) - CARD_GAP);
  }
  return preferredWidth;
}

export interface GridLayout {
  columnCount: number;
  cardWidth: number;
}

/** Returns the fewest columns that fill `contentWidth` without enlarging a card beyond `MAX_GRID_CARD_SCALE`. */
export function calculateGridLayout(contentWidth: number, preferredWidth: number): GridLayout {
  const columnCount = Math.ceil((contentWidth + CARD_GAP) / (preferredWidth * MAX_GRID_CARD_SCALE + CARD_GAP));
  return { columnCount, cardWidth: (contentWidth + CARD_GAP) / columnCount - CARD_GAP };
}
