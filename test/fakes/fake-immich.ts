import { millisecondsInHour } from 'date-fns/constants';
import { range } from 'es-toolkit/math/range';
import { Hono } from 'hono';

export const ALBUM_ID = '7c1d3c1e-52b4-4c0a-9d55-0a8b6f3e2d11';
const ALBUM_ASSET_COUNT = 2;
const API_KEY = 'photo-key';
const NEWEST_ASSET_AT_MS = Date.UTC(2027, 0, 8, 23, 30);

export interface FakeImmichOptions {
  assetCount?: number;
  /** Version 2 has `page` and flat criteria. Version 4 is modelled without those deprecated fields. */
  majorVersion?: 2 | 4;
  /** Overrides fields of every asset. */
  asset?: object;
}

interface MetadataSearch {
  size?: number;
  page?: number;
  cursor?: string;
  albumIds?: string[];
  filter?: { albumIds?: { any?: string[] } };
  withExif?: boolean;
}

export function getAssetId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

function createAsset(index: number, withExif = false) {
  return {
    id: getAssetId(index),
    type: 'IMAGE',
    visibility: 'timeline',
    originalFileName: `IMG_${index}.jpg`,
    localDateTime: new Date(NEWEST_ASSET_AT_MS - index * millisecondsInHour).toISOString(),
    width: 4000,
    height: 2000,
    exifInfo: withExif ? { city: index === 0 ? 'Porto' : null } : undefined,
  };
}

/** Creates each asset on demand, so that a large library takes no memory. */
export function createFakeImmich({ assetCount = 5, majorVersion = 4, asset }: FakeImmichOptions = {}) {
  function searchAssets({ size = 250, page = 1, cursor = 'at-0', albumIds, filter, withExif }: MetadataSearch) {
    const hasCursors = majorVersion === 4;
    const isAlbum = (hasCursors ? filter?.albumIds?.any : albumIds)?.includes(ALBUM_ID);
    const totalCount = isAlbum ? ALBUM_ASSET_COUNT : assetCount;
    const startIndex = hasCursors ? Number(cursor.replace('at-', '')) : (page - 1) * size;
    const endIndex = Math.min(startIndex + size, totalCount);
    const items = range(startIndex, endIndex).map((index) => ({ ...createAsset(index, withExif), ...asset }));
    const continuation = hasCursors ? { nextCursor: `at-${endIndex}` } : { nextPage: String(page + 1) };
    return { items, count: items.length, nextCursor: null, nextPage: null, ...(endIndex < totalCount && continuation) };
  }

  const album = {
    id: ALBUM_ID,
    albumName: 'Coast',
    assetCount: ALBUM_ASSET_COUNT,
    albumThumbnailAssetId: getAssetId(0),
  };
  const app = new Hono();
  app.get('/api/server/ping', (context) => context.json({ res: 'pong' }));
  app.get('/api/server/version', (context) => context.json({ major: majorVersion, minor: 0, patch: 1 }));
  app.use('/api/*', async (context, next) =>
    context.req.header('x-api-key') === API_KEY ? next() : context.json({ message: 'Invalid API key' }, 401),
  );
  app.get('/api/api-keys/me', (context) => context.json({ id: getAssetId(0), name: 'Phone' }));
  app.post('/api/search/metadata', async (context) =>
    context.json({ assets: searchAssets(await context.req.json<MetadataSearch>()) }),
  );
  app.get('/api/albums', (context) => context.json(assetCount === 0 ? [] : [album]));
  app.get('/api/assets/statistics', (context) => context.json({ images: assetCount, videos: 0, total: assetCount }));
  app.get('/api/server/storage', (context) => context.json({ diskUseRaw: 5e11, diskSizeRaw: 2e12 }));
  return { type: 'immich', app, credentials: { apiKey: API_KEY } };
}
