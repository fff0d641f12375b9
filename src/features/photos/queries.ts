import type { PhotoListOptions } from '@media-control/services/model/photo-library';

import { defineServiceQuery, STALE_TIME_MS } from '@/connections/queries/service-query';

// With a short stale time, opening the viewer would read every loaded page again.
const photoQueryOptions = { capability: 'photoLibrary', staleTimeMs: STALE_TIME_MS.long, isPersisted: true } as const;

export const photosQuery = defineServiceQuery({
  ...photoQueryOptions,
  name: 'photos',
  read: (library, options: PhotoListOptions) => library.listPhotos(options),
  isPersisted: ({ cursor }) => cursor === undefined,
});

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
