import { compact } from 'es-toolkit/array/compact';
import { zip } from 'es-toolkit/array/zip';

/** Takes one item from each of `lists` in turn, which keeps each service's own ranking. */
export function interleaveLists<Item extends object>(lists: Item[][]): Item[] {
  return lists.length === 0 ? [] : compact(zip(...lists).flat());
}
