import * as fc from 'fast-check';

import { mapHistoryEvents } from './history';
import type { HistoryRecord } from './schemas';

const createEpisode = (episodeNumber: number) => ({ seasonNumber: 1, episodeNumber });

/** Maps records that are one second apart, given oldest first. */
function mapRecords(records: Partial<HistoryRecord>[]) {
  const defaults = { eventType: 'grabbed', sourceTitle: 'Whorl.S01', downloadId: 'A1' };
  return mapHistoryEvents(records.map((fields, index) => ({ ...defaults, id: index, date: index * 1000, ...fields })));
}

test.each([
  ['downloadFolderImported', 'imported'],
  ['movieFolderImported', 'imported'],
  ['seriesFolderImported', 'imported'],
  ['downloadFailed', 'failed'],
  ['movieFileDeleted', 'deleted'],
  ['episodeFileDeleted', 'deleted'],
  ['movieFileRenamed', 'renamed'],
  ['episodeFileRenamed', 'renamed'],
  ['downloadIgnored', 'ignored'],
])('maps %s to %s', (eventType, expectedKind) => {
  expect(mapRecords([{ eventType }])).toMatchObject([{ kind: expectedKind }]);
});

test('leaves out an unknown event type', () => {
  expect(mapRecords([{ eventType: 'unknown' }, { eventType: 'grabbed' }])).toMatchObject([{ kind: 'grabbed' }]);
});

test('dates a merged pack by its newest record', () => {
  const events = mapRecords([{ episode: createEpisode(1) }, { episode: createEpisode(2), date: 5000 }]);

  expect(events).toMatchObject([{ occurredAtMs: 5000, episodes: [createEpisode(1), createEpisode(2)] }]);
});

test('keeps two grabs of the same pack apart', () => {
  const episodes = [createEpisode(1), createEpisode(2)];

  const events = mapRecords([...episodes, ...episodes].map((episode) => ({ episode })));

  expect(events).toMatchObject([{ episodes }, { episodes }]);
});

test('keeps two grabs of the same film apart', () => {
  expect(mapRecords([{ downloadId: 'A1' }, { downloadId: 'A1' }])).toHaveLength(2);
});

test('does not merge events that belong to no download', () => {
  const deletion = { eventType: 'episodeFileDeleted', downloadId: undefined };

  const events = mapRecords([
    { ...deletion, episode: createEpisode(1) },
    { ...deletion, episode: createEpisode(2) },
  ]);

  expect(events).toHaveLength(2);
});

test('keeps every episode with its own kind and download when it merges', async () => {
  const recordArbitrary = fc.record({
    eventType: fc.constantFrom('grabbed', 'downloadFailed'),
    downloadId: fc.constantFrom('A1', 'B2'),
    episode: fc.nat(4).map(createEpisode),
  });
  const kindByEventType = { grabbed: 'grabbed', downloadFailed: 'failed' };

  await fc.assert(
    fc.property(fc.array(recordArbitrary, { maxLength: 30 }), (records) => {
      const expectedKeys = records.map(
        ({ eventType, downloadId, episode }) => `${kindByEventType[eventType]} ${downloadId} ${episode.episodeNumber}`,
      );

      const keys = mapRecords(records).flatMap(({ kind, downloadId, episodes }) =>
        episodes.map(({ episodeNumber }) => [kind, downloadId, episodeNumber].join(' ')),
      );

      expect(keys.sort()).toEqual(expectedKeys.sort());
    }),
  );
});
