import type { DownloadTracker } from '../../model/library-manager';
import type { ServarrApi } from '../servarr/api';
import { createDiagnostics } from '../servarr/diagnostics';
import { createDownloadOutcomeSource } from '../servarr/download-outcomes';
import { createSharedMethods } from '../servarr/library-manager';
import { listQueueItems } from '../servarr/queue';
import { mapAlbum } from './mapping';
import { albumQueueRecordSchema } from './schemas';

export function createDownloadTracker(api: ServarrApi): DownloadTracker {
  return {
    ...createSharedMethods(api),
    ...createDiagnostics(api),
    ...createDownloadOutcomeSource(api, { includeAlbum: true }),
    listQueueItems: () =>
      listQueueItems(api, {
        recordSchema: albumQueueRecordSchema,
        query: { includeUnknownArtistItems: true, includeArtist: true, includeAlbum: true },
        getAlbum: ({ album, artist }) => album && mapAlbum(api, { ...album, artist }),
      }),
  };
}
