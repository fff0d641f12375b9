import type { HttpClient } from '../../http/http-client';
import { memoizeSuccess } from '../../http/memoize-success';
import type { PhotoLibrary, PhotoListOptions } from '../../model/photo-library';
import { mapAlbum, mapPhoto } from './mapping';
import {
  albumListSchema,
  searchResultSchema,
  type ServerVersion,
  statisticsSchema,
  storageSchema,
  versionSchema,
} from './schemas';

const PAGE_SIZE = 200;

export function fetchVersion(http: HttpClient): Promise<ServerVersion> {
  return http.requestJson(versionSchema, { path: '/api/server/version' });
}

/** Immich 3.2 added `filter` and `cursor`, and deprecated the flat criteria and `page`. */
function createSearchCriteria({ major, minor }: ServerVersion, { albumId, cursor }: PhotoListOptions): object {
  if (major > 3 || (major === 3 && minor >= 2)) {
    const scope = albumId === undefined ? { visibility: { eq: 'timeline' } } : { albumIds: { any: [albumId] } };
    return { filter: { ...scope, trashedAt: { eq: null } }, cursor };
  }
  const scope = albumId === undefined ? { visibility: 'timeline' } : { albumIds: [albumId] };
  return { ...scope, page: Number(cursor ?? 1) };
}

export function createPhotoLibrary(http: HttpClient, serviceId: string): PhotoLibrary {
  const getVersion = memoizeSuccess(() => fetchVersion(http));

  return {
    async listPhotos(options) {
      const { assets } = await http.requestJson(searchResultSchema, {
        method: 'POST',
        path: '/api/search/metadata',
        json: { ...createSearchCriteria(await getVersion(), options), size: PAGE_SIZE, withExif: true },
      });
      return {
        items: assets.items.map((asset) => mapPhoto(serviceId, asset)),
        nextCursor: assets.nextCursor ?? assets.nextPage,
      };
    },
    async listAlbums() {
      const albums = await http.requestJson(albumListSchema, { path: '/api/albums' });
      return albums.map((album) => mapAlbum(serviceId, album));
    },
    // /api/server/statistics has the library's own size, but only an administrator can read it.
    async getStorage() {
      const [{ images, videos }, { diskUseRaw, diskSizeRaw }] = await Promise.all([
        http.requestJson(statisticsSchema, { path: '/api/assets/statistics' }),
        http.requestJson(storageSchema, { path: '/api/server/storage' }),
      ]);
      return { photoCount: images, videoCount: videos, usedBytes: diskUseRaw, totalBytes: diskSizeRaw };
    },
  };
}
