/** Returns a copy of `items` in the alphabetical order of `locale`. */
export function sortByLabel<Item extends { label: string }>(items: Item[], locale: string): Item[] {
  const collator = new Intl.Collator(locale);
  return [...items].sort((first, second) => collator.compare(first.label, second.label));
}
