export type Totals<Key> = Map<Key, number>;

export interface Total<Key> {
  key: Key;
  amount: number;
}

export function addToTotal<Key>(totals: Totals<Key>, key: Key, amount: number): void {
  totals.set(key, (totals.get(key) ?? 0) + amount);
}

/** Returns the `count` largest totals, largest first. It avoids a full sort, as a library has tens of thousands of people. */
export function listTopTotals<Key>(totals: Totals<Key>, count: number): Total<Key>[] {
  let topTotals: Total<Key>[] = [];
  totals.forEach((amount, key) => {
    if (amount > (topTotals[count - 1]?.amount ?? 0)) {
      topTotals = [...topTotals, { key, amount }].sort((first, second) => second.amount - first.amount).slice(0, count);
    }
  });
  return topTotals;
}
