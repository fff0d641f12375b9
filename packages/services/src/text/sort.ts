import { normaliseSearchText } from './normalise-search-text';

const NUMBER_DIGIT_COUNT = 10;

/**
 * Returns a stably sorted copy, in code unit order. `getKey` runs once for each item, and a comparison runs no
 * JavaScript, whereas es-toolkit's `sortBy` evaluates its criteria in every comparison.
 */
export function sortByKey<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  const itemsByKey = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const equalItems = itemsByKey.get(key);
    if (equalItems) {
      equalItems.push(item);
    } else {
      itemsByKey.set(key, [item]);
    }
  }
  return [...itemsByKey.keys()].sort().flatMap((key) => itemsByKey.get(key) ?? []);
}

/** Makes the numbers in `text` sort by value. */
export function padNumbers(text: string): string {
  return text.replace(/\d+/g, (digits) => digits.padStart(NUMBER_DIGIT_COUNT, '0'));
}

/**
 * Ignores case, accents and punctuation, and puts "node-9" before "node-10". It uses no `Intl.Collator`: on Hermes, each
 * of its comparisons is a call into the platform.
 */
export function sortByName<Item>(items: Item[], getName: (item: Item) => string): Item[] {
  return sortByKey(items, (item) => normaliseSearchText(padNumbers(getName(item))));
}
