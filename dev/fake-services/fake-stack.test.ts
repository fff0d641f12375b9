import { z } from 'zod';

import { createFakeStack, type FakeServiceType, type FakeStack } from './fake-stack';
import { formatId } from './jellyfin/ids';

const MOVIE = { name: 'The Long Burn', tmdbId: 900_021 };
const SEARCH_DURATION_MS = 3000;
const DOWNLOAD_DURATION_MS = 18_000;
const PIPELINE_DURATION_MS = 25_000;
const SEERR_STATUSES = { pending: 2, processing: 3, available: 5 };

const mainDataSchema = z.object({ torrents: z.record(z.string(), z.unknown()) });

let nowMs: number;
let stack: FakeStack;
let qbittorrentCookie: string;

beforeEach(async () => {
  nowMs = Date.parse('2027-01-09T10:00Z');
  stack = createFakeStack({ getNowMs: () => nowMs, extraTorrentCount: 20 });
  const response = await postQbittorrentForm('/auth/login', stack.services.qbittorrent.credentials);
  qbittorrentCookie = response.headers.get('Set-Cookie') ?? '';
});

async function postQbittorrentForm(path: string, fields: Record<string, string>): Promise<Response> {
  const options = { method: 'POST', headers: { Cookie: qbittorrentCookie }, body: new URLSearchParams(fields) };
  return stack.services.qbittorrent.app.request(`/api/v2${path}`, options);
}

async function fetchJson(type: FakeServiceType, path: string): Promise<unknown> {
  const { app, credentials } = stack.services[type];
  const { apiKey = '' } = credentials;
  const headers = { 'X-Api-Key': apiKey, Authorization: `MediaBrowser Token="${apiKey}"`, Cookie: qbittorrentCookie };
  const response = await app.request(path, { headers });
  return response.json();
}

async function requestMovie(userId = stack.state.users.alex.id): Promise<void> {
  const { app, credentials } = stack.services.seerr;
  await app.request('/api/v1/request', {
    method: 'POST',
    headers: { 'X-Api-Key': credentials.apiKey ?? '', 'X-API-User': String(userId) },
    body: JSON.stringify({ mediaType: 'movie', mediaId: MOVIE.tmdbId }),
  });
}

describe('pipeline', () => {
  test('an approved request becomes a Radarr grab when the search ends', async () => {
    await requestMovie();
    nowMs += SEARCH_DURATION_MS;

    expect(await fetchJson('radarr', '/api/v3/history?pageSize=1&includeMovie=true')).toMatchObject({
      records: [{ eventType: 'grabbed', movie: { tmdbId: MOVIE.tmdbId } }],
    });
  });

  test('the torrent progresses with the clock', async () => {
    await requestMovie();
    nowMs += SEARCH_DURATION_MS + DOWNLOAD_DURATION_MS / 2;

    expect(await fetchJson('qbittorrent', '/api/v2/torrents/info')).toContainEqual(
      expect.objectContaining({ state: 'downloading', eta: 9 }),
    );
  });

  test("the imported film is Jellyfin's latest item", async () => {
    await requestMovie();
    nowMs += PIPELINE_DURATION_MS;

    expect(await fetchJson('jellyfin', `/Items/Latest?limit=1&userId=${formatId('user', 1)}`)).toMatchObject([
      { Name: MOVIE.name },
    ]);
  });

  test.each([
    { elapsedMs: PIPELINE_DURATION_MS - 1, expectedStatus: SEERR_STATUSES.processing },
    { elapsedMs: PIPELINE_DURATION_MS, expectedStatus: SEERR_STATUSES.available },
  ])('Seerr reports media status $expectedStatus after $elapsedMs ms', async ({ elapsedMs, expectedStatus }) => {
    await requestMovie();
    nowMs += elapsedMs;

    expect(await fetchJson('seerr', `/api/v1/movie/${MOVIE.tmdbId}`)).toHaveProperty(
      'mediaInfo.status',
      expectedStatus,
    );
  });

  test('a pending request adds nothing to Radarr', async () => {
    await requestMovie(stack.state.users.maya.id);
    nowMs += PIPELINE_DURATION_MS;

    expect(await fetchJson('seerr', `/api/v1/movie/${MOVIE.tmdbId}`)).toHaveProperty(
      'mediaInfo.status',
      SEERR_STATUSES.pending,
    );
    expect(await fetchJson('radarr', `/api/v3/movie?tmdbId=${MOVIE.tmdbId}`)).toEqual([]);
  });

  test.each(['/torrents/stop', '/torrents/delete'])('%s prevents the import', async (path) => {
    await requestMovie();
    nowMs += SEARCH_DURATION_MS;

    await postQbittorrentForm(path, { hashes: 'all', deleteFiles: 'false' });
    nowMs += PIPELINE_DURATION_MS;

    expect(await fetchJson('radarr', `/api/v3/movie?tmdbId=${MOVIE.tmdbId}`)).toMatchObject([{ hasFile: false }]);
  });

  test('a restarted torrent continues from the position at which it stopped', async () => {
    await requestMovie();
    nowMs += SEARCH_DURATION_MS + DOWNLOAD_DURATION_MS / 2;
    await postQbittorrentForm('/torrents/stop', { hashes: 'all' });
    nowMs += PIPELINE_DURATION_MS;

    await postQbittorrentForm('/torrents/start', { hashes: 'all' });

    expect(await fetchJson('qbittorrent', '/api/v2/torrents/info')).toContainEqual(
      expect.objectContaining({ state: 'downloading', eta: 9 }),
    );
  });
});

describe('qBittorrent sync/maindata', () => {
  test('a delta contains only the five active torrents', async () => {
    await fetchJson('qbittorrent', '/api/v2/sync/maindata?rid=0');
    nowMs += 2000;

    const delta = mainDataSchema.parse(await fetchJson('qbittorrent', '/api/v2/sync/maindata?rid=1'));

    expect(Object.keys(delta.torrents)).toHaveLength(5);
  });

  test('an unknown rid gets a full update', async () => {
    expect(await fetchJson('qbittorrent', '/api/v2/sync/maindata?rid=7')).toHaveProperty('full_update', true);
  });
});
