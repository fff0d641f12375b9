import type { HttpRequest } from '../../http/http-request';
import type { Album } from '../../model/album';
import type { MusicManager } from '../../model/music-manager';
import type { ServarrApi } from '../servarr/api';
import { listUnpagedRows, startCommand } from '../servarr/library-manager';
import { createArtistAddition } from './artist-addition';
import { mapAlbum, mapArtist } from './mapping';
import { albumSchema, artistSchema } from './schemas';

export function createMusicManager(api: ServarrApi): MusicManager {
  const fetchAlbums = (request: HttpRequest): Promise<Album[]> =>
    listUnpagedRows(api, { request, rowSchema: albumSchema, mapRow: (album) => mapAlbum(api, album) });

  return {
    ...createArtistAddition(api),

    listArtists: () =>
      listUnpagedRows(api, {
        request: { path: '/artist' },
        rowSchema: artistSchema,
        mapRow: (artist) => mapArtist(api, artist),
      }),

    listAlbums: ({ artistId }) => fetchAlbums({ path: '/album', query: { artistId } }),

    listScheduledAlbums: ({ startDate, endDate }) =>
      fetchAlbums({
        path: '/calendar',
        query: { start: `${startDate}T00:00:00Z`, end: `${endDate}T23:59:59Z`, includeArtist: true },
      }),

    async setMonitored({ item, isMonitored: monitored }) {
      const ids = [Number(item.id)];
      const request =
        item.kind === 'artist'
          ? { path: '/artist/editor', json: { artistIds: ids, monitored } }
          : { path: '/album/monitor', json: { albumIds: ids, monitored } };
      await api.sendRequest({ ...request, method: 'PUT', requiresResponseBody: true });
    },

    startAutomaticSearch: ({ kind, id }) =>
      startCommand(
        api,
        kind === 'artist'
          ? { name: 'ArtistSearch', artistId: Number(id) }
          : { name: 'AlbumSearch', albumIds: [Number(id)] },
      ),
  };
}
