import type { ReleaseFacts } from '@media-control/services/model/library-manager';
import { sortBy } from 'es-toolkit/array/sortBy';

export const RELEASE_ORDERS = ['rank', 'seeders', 'largest', 'smallest', 'newest'] as const;

export type ReleaseOrder = (typeof RELEASE_ORDERS)[number];

const SORT_KEYS: Record<ReleaseOrder, (release: ReleaseFacts) => number> = {
  rank: ({ rejections = [] }) => Number(rejections.length > 0),
  seeders: ({ seederCount = 0 }) => -seederCount,
  largest: ({ sizeBytes }) => -sizeBytes,
  smallest: ({ sizeBytes }) => sizeBytes,
  newest: ({ publishedAtMs = 0 }) => -publishedAtMs,
};

/** Equal releases keep the order of `releases`, which is the manager's own ranking. */
export function sortReleases<Item extends ReleaseFacts>(releases: Item[], order: ReleaseOrder): Item[] {
  return sortBy(releases, [SORT_KEYS[order]]);
}
