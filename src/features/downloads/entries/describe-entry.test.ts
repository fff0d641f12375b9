import type { DownloadItem } from '@media-control/services/model/download-client';

import { createTestI18n } from '@test/create-test-i18n';
import { createDownloadEntry } from '@test/factories/download-entries';
import { createDownload } from '@test/factories/downloads';

import { describeStatus, describeTransfer } from './describe-entry';

const i18n = createTestI18n();
const NOW_MS = 200 * 60_000;

function createEntry(fields: Partial<DownloadItem>) {
  return createDownloadEntry({ download: createDownload(fields) });
}

test.each<[Partial<DownloadItem>, string]>([
  [{ etaSec: 240 }, '4\u00A0min left'],
  [{ phase: 'fetchingMetadata' }, 'Fetching details'],
  [{ state: 'checking', phase: 'unpacking' }, 'Unpacking'],
  [{ state: 'stalled', lastProgressAtMs: 0 }, 'No progress for 3\u00A0h'],
  [{ state: 'failed', progress: 1, failure: { cause: 'diskFull' } }, 'The disk is full'],
  [{ state: 'seeding', torrent: { ratio: 1.5, uploadSpeedBps: 0 } }, 'Ratio 1.50'],
  [{ state: 'paused', etaSec: 240 }, 'Paused'],
])('the status of %j is "%s"', (fields, expectedText) => {
  expect(describeStatus(createEntry(fields), NOW_MS, i18n)).toBe(expectedText);
});

test.each<[Partial<DownloadItem>, string]>([
  [{ sizeBytes: 10e9, progress: 0.4, speedBps: 2e6 }, '4 of 10\u00A0GB · 2\u00A0MB/s'],
  [{ sizeBytes: 10e9, progress: 0.4, speedBps: 2e6, state: 'paused' }, '4 of 10\u00A0GB'],
  [{ sizeBytes: 0, progress: 0 }, ''],
])('the transfer of %j is "%s"', (fields, expectedText) => {
  expect(describeTransfer(createEntry(fields), i18n)).toBe(expectedText);
});
