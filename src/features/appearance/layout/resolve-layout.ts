import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { LayoutEntry } from '@/database/settings';

/**
 * Gives `defaultItems` the order and the switches of `storedLayout`. An unknown stored id is ignored, and an item
 * that is not stored comes last, with its default switch.
 */
export function resolveLayout<Item extends LayoutEntry>(
  defaultItems: readonly Item[],
  storedLayout: LayoutEntry[],
): Item[] {
  const storedItems = storedLayout.flatMap(({ id, isVisible }) =>
    defaultItems.filter((item) => item.id === id).map((item) => ({ ...item, isVisible })),
  );
  return uniqBy([...storedItems, ...defaultItems], ({ id }) => id);
}
