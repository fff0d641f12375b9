import { createDownload } from '@test/factories/downloads';

import { createProgressRecord, type ProgressRecord } from './download-progress';

const NOW_MS = 9000;

function createRecord(overrides: Partial<ProgressRecord>): ProgressRecord {
  return { downloadId: 'a1', progress: 0.4, lastProgressAtMs: 1000, ...overrides };
}

describe('with a last-activity time from the client', () => {
  const download = createDownload({ progress: 0.4, lastProgressAtMs: 2000 });

  test.each([
    ['uses it for a download that is seen for the first time', undefined, 2000],
    ['uses it for progress that was made while the app was closed', createRecord({ progress: 0.1 }), 2000],
    ['starts again when the download resumes', createRecord({ lastProgressAtMs: null }), NOW_MS],
    ['keeps the time of an earlier resume', createRecord({ lastProgressAtMs: 5000 }), 5000],
  ])('%s', (_title, previousRecord, expectedMs) => {
    expect(createProgressRecord(download, previousRecord, NOW_MS).lastProgressAtMs).toBe(expectedMs);
  });
});

describe('without a last-activity time', () => {
  const download = createDownload({ progress: 0.4, lastProgressAtMs: undefined });

  test.each([
    ['starts when the download is first seen', undefined, NOW_MS],
    ['starts again when the progress changes', createRecord({ progress: 0.3 }), NOW_MS],
    ['keeps the stored time while the progress is the same', createRecord({ lastProgressAtMs: 1000 }), 1000],
  ])('%s', (_title, previousRecord, expectedMs) => {
    expect(createProgressRecord(download, previousRecord, NOW_MS).lastProgressAtMs).toBe(expectedMs);
  });
});

test.each(['queued', 'paused', 'checking'] as const)('records no time for a %s download', (state) => {
  expect(createProgressRecord(createDownload({ state }), createRecord({}), NOW_MS).lastProgressAtMs).toBeNull();
});
