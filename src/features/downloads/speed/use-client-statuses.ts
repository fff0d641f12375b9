import type { DownloadClientStatus } from '@media-control/services/model/download-client';

import { clientStatusQuery } from '@/connections/queries/download-client-queries';
import { type ServiceResult, useServiceQueries } from '@/connections/queries/use-service-query';

import { POLL_INTERVAL_MS } from '../entries/polling';

export function useClientStatuses(): ServiceResult<DownloadClientStatus>[] {
  return useServiceQueries(clientStatusQuery, {}, { pollIntervalMs: POLL_INTERVAL_MS.clientStatus });
}
