import assert from 'node:assert';

import type { DownloadClient } from '@media-control/services/model/download-client';
import type { Adapter } from '@media-control/services/model/service-definition';

export function getDownloadClient({ downloadClient }: Adapter): DownloadClient {
  assert(downloadClient, 'The adapter has no downloadClient capability');
  return downloadClient;
}
