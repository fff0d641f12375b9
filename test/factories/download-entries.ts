import type { ServiceType } from '@media-control/services/registry';

import type { ServiceResult } from '@/connections/queries/use-service-query';
import type { DownloadEntry } from '@/features/downloads/entries/download-entry';

import { createDownload } from './downloads';
import { createService } from './services';

export function createResult<Data = never>(
  type: ServiceType,
  overrides: Partial<ServiceResult<Data>>,
): ServiceResult<Data> {
  return { service: createService(type), isLoading: false, ...overrides };
}

export function createDownloadEntry(overrides: Partial<DownloadEntry> = {}): DownloadEntry {
  const download = overrides.download ?? createDownload();
  const { id, title, state, sizeBytes, progress, etaSec } = download;
  const service = createService('qbittorrent');
  return { key: id, service, download, releaseName: title, state, sizeBytes, progress, etaSec, ...overrides };
}
