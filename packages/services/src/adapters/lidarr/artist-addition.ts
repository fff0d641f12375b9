import type { z } from '@media-control/tree-shaken/zod';

import { LONG_TIMEOUT_MS } from '../../http/http-client';
import { ServiceError } from '../../http/service-error';
import type { MusicManager } from '../../model/music-manager';
import type { ServarrApi } from '../servarr/api';
import { listUnpagedRows } from '../servarr/library-manager';
import { qualityProfileListSchema } from '../servarr/schemas';
import { mapLookupArtist } from './mapping';
import { lookupArtistSchema, musicRootFolderListSchema } from './schemas';

type ArtistAddition = Pick<MusicManager, 'lookUpArtists' | 'getAddChoices' | 'addArtist'>;

export function createArtistAddition(api: ServarrApi): ArtistAddition {
  const fetchRootFolders = (): Promise<z.infer<typeof musicRootFolderListSchema>> =>
    api.requestJson(musicRootFolderListSchema, { path: '/rootfolder' });

  return {
    lookUpArtists: ({ query }) =>
      listUnpagedRows(api, {
        request: { path: '/artist/lookup', query: { term: query } },
        rowSchema: lookupArtistSchema,
        mapRow: mapLookupArtist,
      }),

    async getAddChoices() {
      const [qualityProfiles, rootFolders] = await Promise.all([
        api.requestJson(qualityProfileListSchema, { path: '/qualityprofile' }),
        fetchRootFolders(),
      ]);
      return {
        qualityProfiles,
        rootFolders: rootFolders.map(({ path, freeSpace, defaultQualityProfileId }) => ({
          path,
          freeBytes: freeSpace,
          defaultQualityProfileId,
        })),
      };
    },

    async addArtist({ artist, rootFolderPath, qualityProfileId, monitoredAlbums }) {
      // The server does not apply a root folder's defaults by itself.
      const rootFolder = (await fetchRootFolders()).find(({ path }) => path === rootFolderPath);
      if (!rootFolder) {
        throw new ServiceError('rejected', 'No root folder has the given rootFolderPath', { reason: 'notFound' });
      }
      await api.sendRequest({
        method: 'POST',
        path: '/artist',
        json: {
          foreignArtistId: artist.musicBrainzId,
          artistName: artist.name,
          rootFolderPath,
          qualityProfileId,
          metadataProfileId: rootFolder.defaultMetadataProfileId,
          tags: rootFolder.defaultTags,
          monitored: true,
          // `all` also covers an old album that the metadata source lists later.
          monitorNewItems: monitoredAlbums === 'all' ? 'all' : 'new',
          addOptions: { monitor: monitoredAlbums, searchForMissingAlbums: true },
        },
        requiresResponseBody: true,
        timeoutMs: LONG_TIMEOUT_MS,
      });
    },
  };
}
