import * as fc from 'fast-check';

import { calculateGridLayout, calculateShelfCardWidth, CARD_GAP, MIN_PARTIAL_CARD_WIDTH } from './card-layout';

const containerWidths = fc.integer({ min: 280, max: 2600 });
const preferredWidths = fc.integer({ min: 100, max: 260 });

describe('calculateShelfCardWidth', () => {
  test('keeps the preferred width when part of the next card is already visible', () => {
    expect(calculateShelfCardWidth(374, 220)).toBe(220);
  });

  test('leaves the last card partly visible at every width', async () => {
    await fc.assert(
      fc.property(containerWidths, preferredWidths, (visibleWidth, preferredWidth) => {
        const cardWidth = calculateShelfCardWidth(visibleWidth, preferredWidth);
        const partialWidth = visibleWidth % (cardWidth + CARD_GAP);

        expect(partialWidth).toBeGreaterThanOrEqual(MIN_PARTIAL_CARD_WIDTH);
        expect(partialWidth).toBeLessThanOrEqual(cardWidth - MIN_PARTIAL_CARD_WIDTH);
      }),
    );
  });
});

describe('calculateGridLayout', () => {
  test.each([288, 358, 408])('has three columns on a phone whose content is %i wide', (contentWidth) => {
    expect(calculateGridLayout(contentWidth, 108).columnCount).toBe(3);
  });

  test('fills the content width exactly', async () => {
    await fc.assert(
      fc.property(containerWidths, preferredWidths, (contentWidth, preferredWidth) => {
        const { columnCount, cardWidth } = calculateGridLayout(contentWidth, preferredWidth);

        expect(columnCount * cardWidth + (columnCount - 1) * CARD_GAP).toBeCloseTo(contentWidth);
      }),
    );
  });
});
