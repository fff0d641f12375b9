import type { DownloadItem } from '@media-control/services/model/download-client';

import { createDownloadEntry } from '@test/factories/download-entries';
import { createDownload } from '@test/factories/downloads';

import { selectTransferAction, type TransferActionName } from './transfer-action';

test.each<[Partial<DownloadItem>, TransferActionName | undefined]>([
  [{ state: 'queued' }, 'pause'],
  [{ state: 'paused' }, 'resume'],
  [{ state: 'checking' }, undefined],
  [{ state: 'seeding' }, 'stopSeeding'],
  [{ state: 'completed', protocol: 'torrent' }, 'startSeeding'],
  [{ state: 'completed', protocol: 'torrent', isArchived: true }, undefined],
  [{ state: 'completed', protocol: 'usenet' }, undefined],
  [{ state: 'failed', failure: { cause: 'diskFull' } }, 'retry'],
])('the action for %j is %s', (fields, expectedAction) => {
  expect(selectTransferAction(createDownloadEntry({ download: createDownload(fields) }))).toBe(expectedAction);
});
