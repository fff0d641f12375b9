import { createDownloadEntry } from '@test/factories/download-entries';

import { applyExpectedChanges, isWriteReported } from './expected-changes';

test('shows the newest of two changes', () => {
  const entries = applyExpectedChanges(
    [createDownloadEntry({ key: 'a', state: 'stalled' })],
    [
      { entryKeys: ['a'], state: 'paused' },
      { entryKeys: ['a'], state: 'downloading' },
    ],
  );

  expect(entries).toMatchObject([{ state: 'downloading' }]);
});

test('hides only the removed entry', () => {
  const entries = [createDownloadEntry({ key: 'a' }), createDownloadEntry({ key: 'b' })];

  expect(applyExpectedChanges(entries, [{ entryKeys: ['a'], state: 'removed' }])).toMatchObject([{ key: 'b' }]);
});

test.each([
  { writtenAtMs: undefined, readAtMs: 9000, isReported: false },
  { writtenAtMs: 1000, readAtMs: 1100, isReported: false },
  { writtenAtMs: 1000, readAtMs: 3000, isReported: true },
])('a read at $readAtMs reports a write at $writtenAtMs: $isReported', ({ writtenAtMs, readAtMs, isReported }) => {
  expect(isWriteReported(writtenAtMs, readAtMs)).toBe(isReported);
});
