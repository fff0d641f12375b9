import { chunk } from 'es-toolkit/array/chunk';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';
import * as fc from 'fast-check';
import { Hono } from 'hono';

import { grabRelease } from '@dev/fake-services/state/pipeline';
import { createVideoRelease } from '@dev/fake-services/state/releases';
import type { StackState } from '@dev/fake-services/state/stack-state';
import { connectManager, NOW_MS } from '@test/adapters/servarr';

function listStubQueue(records: unknown[]) {
  return connectManager('sonarr', { overrides: overrideWithPagedQueue(records) }).manager.listQueueItems();
}

function replaceQueue(state: StackState, downloadCount: number) {
  const videos = state.titles.slice(-downloadCount).flatMap((title) => title.videos);
  state.queue = videos.map((video) => grabRelease(state, createVideoRelease(video, 1080), NOW_MS));
}

function overrideWithPagedQueue(records: unknown[]) {
  const overrides = new Hono();
  overrides.get('/api/v3/queue', (context) => {
    const pages = chunk(records, Number(context.req.query('pageSize')));
    // A page past the end repeats an earlier page.
    const page = pages[Number(context.req.query('page')) - 1] ?? pages[0] ?? [];
    return context.json({ records: page, totalRecords: records.length });
  });
  return overrides;
}

describe('listQueueItems', () => {
  test('returns each record once for a queue of any length', async () => {
    await fc.assert(
      fc.property(fc.nat(650), async (recordCount) => {
        const overrides = overrideWithPagedQueue(range(recordCount).map((id) => ({ id })));

        const items = await connectManager('sonarr', { overrides }).manager.listQueueItems();

        expect(items.map(({ id }) => Number(id))).toEqual(range(recordCount));
      }),
      { numRuns: 20, examples: [[0], [200], [201], [400]] },
    );
  });

  test('reads a queue of several pages without duplicates', async () => {
    const { manager, state } = connectManager('radarr', { extraMovieCount: 450 });
    replaceQueue(state, 450);

    const items = await manager.listQueueItems();

    expect(items.map(({ downloadId }) => downloadId)).toEqual(state.queue.map(({ torrent }) => torrent.hash));
  });

  test.each([
    ['radarr', 'includeUnknownMovieItems=true'],
    ['sonarr', 'includeUnknownSeriesItems=true'],
  ] as const)('asks %s for unmatched downloads', async (type, expectedParameter) => {
    const { manager, requests } = connectManager(type);

    await manager.listQueueItems();

    expect(requests[0]?.url).toContain(expectedParameter);
  });

  test('lists an unmatched download without a title', async () => {
    const items = await listStubQueue([{ id: 1, title: 'Unknown.Show.S01E01', downloadId: 'A1' }]);

    expect(items).toMatchObject([{ releaseName: 'Unknown.Show.S01E01', title: undefined, episodes: [] }]);
  });

  test.each([
    ['torrent', 'AB'.repeat(20), 'ab'.repeat(20)],
    ['unknown', 'AB'.repeat(20), 'ab'.repeat(20)],
    ['usenet', 'SABnzbd_nzo_Xy7Q', 'SABnzbd_nzo_Xy7Q'],
    ['unknown', 'SABnzbd_nzo_Xy7Q', 'SABnzbd_nzo_Xy7Q'],
  ])('maps the %s id %s to the id in the client', async (protocol, downloadId, expectedId) => {
    expect(await listStubQueue([{ id: 1, protocol, downloadId }])).toMatchObject([{ downloadId: expectedId }]);
  });

  test.each([
    ['missing fields', {}],
    ['null fields', { series: null, episode: null, quality: null, size: null, statusMessages: null }],
    ['unknown enum values', { status: 'x', protocol: 'x', trackedDownloadState: 'x', trackedDownloadStatus: 'x' }],
  ])('keeps a record with %s', async (_, fields) => {
    const items = await listStubQueue([{ id: 1, title: 'Whorl.S01E01', ...fields }]);

    expect(items).toMatchObject([{ releaseName: 'Whorl.S01E01', state: 'queued', sizeBytes: 0 }]);
  });

  test('leaves out a record without an id', async () => {
    expect(await listStubQueue([{ title: 'Whorl.S01E01' }, { id: 2 }])).toMatchObject([{ id: '2' }]);
  });
});

describe('season packs', () => {
  const episodes = range(1, 11).map((episodeNumber) => ({ seasonNumber: 2, episodeNumber }));

  const recordsArbitrary = fc.array(fc.integer({ min: 1, max: 5 }), { maxLength: 30 }).map((packNumbers) =>
    packNumbers.map((packNumber, index) => ({
      id: index,
      downloadId: `pack-${packNumber}`,
      size: packNumber * 1000,
      episode: { seasonNumber: 1, episodeNumber: index },
    })),
  );

  test('ten records become one item with the size of one', async () => {
    const records = episodes.map((episode, id) => ({ id, episode, downloadId: 'A1', size: 8000, sizeleft: 2000 }));

    expect(await listStubQueue(records)).toMatchObject([{ sizeBytes: 8000, progress: 0.75, episodes }]);
  });

  test('a pack that the manager is holding back is one item', async () => {
    const records = episodes.map((episode, id) => ({ id, episode, title: 'Whorl.S02', status: 'delay' }));

    expect(await listStubQueue(records)).toMatchObject([{ downloadId: undefined, episodes }]);
  });

  test('the size of each download is counted once', async () => {
    await fc.assert(
      fc.property(recordsArbitrary, async (records) => {
        const downloads = uniqBy(records, ({ downloadId }) => downloadId);

        const items = await listStubQueue(records);

        expect(sumBy(items, ({ sizeBytes }) => sizeBytes)).toBe(sumBy(downloads, ({ size }) => size));
      }),
    );
  });

  test('each episode is in exactly one item', async () => {
    await fc.assert(
      fc.property(recordsArbitrary, async (records) => {
        const items = await listStubQueue(records);

        const listedEpisodes = items.flatMap((item) => item.episodes);
        expect(sortBy(listedEpisodes, ['episodeNumber'])).toEqual(records.map(({ episode }) => episode));
      }),
    );
  });

  test('the items do not depend on the order of the records', async () => {
    await fc.assert(
      fc.property(recordsArbitrary, async (records) => {
        expect(await listStubQueue(records.toReversed())).toEqual(await listStubQueue(records));
      }),
    );
  });
});
