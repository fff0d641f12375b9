import { ServiceError } from '@media-control/services/http/service-error';

import { createDownloadEntry, createResult } from '@test/factories/download-entries';
import { createDownload } from '@test/factories/downloads';

import type { DownloadEntries } from '../entries/use-download-entries';
import { createListItems, getEntryFilter } from './list-items';

function createActiveItems(downloads: Partial<DownloadEntries>) {
  const clientResults = [createResult('qbittorrent', { data: [] })];
  return createListItems({ entries: [], clientResults, queueResults: [], ...downloads }, 'active');
}

test.each([
  ['loading', { isLoading: true }],
  ['error', { error: new ServiceError('timeout', 'No answer') }],
  ['empty', {}],
])('shows one client as %s beside the rows of another', (expectedKind, result) => {
  const items = createActiveItems({
    entries: [createDownloadEntry()],
    clientResults: [createResult('qbittorrent', {}), createResult('transmission', result)],
  });

  expect(items.map(({ kind }) => kind)).toEqual(['header', 'entry', 'header', expectedKind]);
});

test('lists running downloads newest first, then queued ones, then paused ones', () => {
  const entries = [
    createDownloadEntry({ key: 'paused', state: 'paused', addedAtMs: 4 }),
    createDownloadEntry({ key: 'queued', state: 'queued', addedAtMs: 3 }),
    createDownloadEntry({ key: 'older', addedAtMs: 1 }),
    createDownloadEntry({ key: 'newer', addedAtMs: 2 }),
  ];

  const rows = createActiveItems({ entries }).filter(({ kind }) => kind === 'entry');

  expect(rows.map(({ key }) => key)).toEqual(['newer', 'older', 'queued', 'paused']);
});

test('gives a manager without rows no section beside a client', () => {
  const items = createActiveItems({ queueResults: [createResult('radarr', { data: [] })] });

  expect(items.filter(({ kind }) => kind === 'header')).toMatchObject([{ service: { type: 'qbittorrent' } }]);
});

test.each([
  ['importBlocked', 'torrent', 'active'],
  ['failed', 'torrent', 'active'],
  ['failed', 'usenet', 'history'],
  ['completed', 'torrent', 'history'],
  ['seeding', 'torrent', 'seeding'],
] as const)('lists a %s %s download under %s', (state, protocol, expectedFilter) => {
  expect(getEntryFilter(createDownloadEntry({ state, download: createDownload({ protocol }) }))).toBe(expectedFilter);
});

test.each([
  ['sabnzbd', 60, 'historyLimit'],
  ['sabnzbd', 59, 'entry'],
  ['aria2', 60, 'entry'],
] as const)('ends the history of %s with %i downloads in an item of the kind %s', (type, length, expectedKind) => {
  const result = createResult(type, { data: [] });
  const download = createDownload({ isArchived: true });
  const entries = Array.from({ length }, () =>
    createDownloadEntry({ service: result.service, state: 'completed', download }),
  );

  const items = createListItems({ entries, clientResults: [result], queueResults: [] }, 'history');

  expect(items.at(-1)?.kind).toBe(expectedKind);
});
