import type { DownloadItem } from '@media-control/services/model/download-client';
import type { QueueItem } from '@media-control/services/model/library-manager';
import { diagnoseStack } from '@media-control/services/rules/doctor/diagnose-stack';

import { createTestI18n } from '@test/create-test-i18n';
import {
  createFailedDownload,
  createFinishedTorrent,
  createMatchedQueueItem,
  createStackSnapshot,
  createStalledTorrent,
} from '@test/factories/doctor';

import { describeSteps } from './describe-steps';

const SERVICE_NAMES = { client: 'The client', manager: 'Radarr' };
const COMPLETE_JOB = { protocol: 'usenet', sizeBytes: 8.5e9, progress: 1 } as const;

function describeFirstStep(download: DownloadItem, queueItems: QueueItem[]) {
  const [diagnosis] = diagnoseStack(createStackSnapshot([download], queueItems));
  return diagnosis && describeSteps(diagnosis, SERVICE_NAMES, createTestI18n())[0]?.detail;
}

test('states the size of the partial data that a fix deletes', () => {
  const download = createStalledTorrent({ sizeBytes: 8.5e9, progress: 0.4 }, { isPrivate: false });

  expect(describeFirstStep(download, [createMatchedQueueItem()])).toMatch(/^Deletes 3\.4\sGB of partial data$/);
});

test('warns that a manager may delete a complete download that is blocklisted', () => {
  const download = createFailedDownload('passwordRequired', COMPLETE_JOB);

  expect(describeFirstStep(download, [createMatchedQueueItem()])).toMatch(/^Radarr may delete all 8\.5\sGB/);
});

test('warns that a retry may delete a job with missing articles', () => {
  const download = createFailedDownload('missingArticles', COMPLETE_JOB);

  expect(describeFirstStep(download, [])).toMatch(/^The client may delete the 8\.5\sGB/);
});

test('says that the files stay when a complete download is only removed from the queue', () => {
  const queueItem = createMatchedQueueItem({ state: 'importBlocked', problemMessages: ['Not an upgrade'] });

  expect(describeFirstStep(createFinishedTorrent(), [queueItem])).toMatch(/^Its files stay/);
});
