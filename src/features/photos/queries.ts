import type { PhotoListOptions } from '@media-control/services/model/photo-library';

import { defineServiceQuery, STALE_TIME_MS } from '@/connections/queries/service-query';

/** How long a page stays in memory after it has been scrolled away from. */
export const PAGE_RETENTION_MS = 1_000;

const photoQueryOptions = { capability: 'photoLibrary', staleTimeMs: STALE_TIME_MS.long, isPersisted: true } as const;

const photoPageQuery = defineServiceQuery({
  ...photoQueryOptions,
  name: 'photos',
  read: (library, options: PhotoListOptions) => library.listPhotos(options),
  isPersisted: ({ cursor }) => cursor === undefined,
});

export const photosQuery: typeof photoPageQuery = {
  ...photoPageQuery,
  // The persisted first page has its own `gcTime`.
  getOptions: (runtime, target) => ({ gcTime: PAGE_RETENTION_MS, ...photoPageQuery.getOptions(runtime, target) }),
};

export const photoAlbumsQuery = defineServiceQuery({
  ...photoQueryOptions,
  name: 'photoAlbums',
  read: (library) => library.listAlbums(),
});

export const photoStorageQuery = defineServiceQuery({
  ...photoQueryOptions,
  name: 'photoStorage',
  read: (library) => library.getStorage(),
});
