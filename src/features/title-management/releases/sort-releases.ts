import type { Release } from '@media-control/services/model/library-manager';
import { sortBy } from 'es-toolkit';

export const RELEASE_ORDERS = ['rank', 'seeders', 'largest', 'smallest', 'newest'] as const;

export type ReleaseOrder = (typeof RELEASE_ORDERS)[number];

const SORT_KEYS: Record<ReleaseOrder, (release: Release) => number> = {
  rank: ({ rejections }) => Number(rejections.length > 0),
  seeders: ({ seederCount = 0 }) => -seederCount,
  largest: ({ sizeBytes }) => -sizeBytes,
  smallest: ({ sizeBytes }) => sizeBytes,
  newest: ({ publishedAtMs = 0 }) => -publishedAtMs,
};

/** Equal releases keep the order of `releases`, which is the manager's own ranking. */
export function sortReleases(releases: Release[], order: ReleaseOrder): Release[] {
  return sortBy(releases, [SORT_KEYS[order]]);
}
