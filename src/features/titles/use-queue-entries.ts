import type { QueueItem } from '@media-control/services/model/library-manager';

import { downloadsQuery } from '@/connections/queries/download-client-queries';
import { type ServiceResult, useTargetQueries } from '@/connections/queries/use-service-query';
import { useServices } from '@/connections/use-services';
import type { DownloadEntry } from '@/features/downloads/entries/download-entry';
import { joinDownloads } from '@/features/downloads/entries/join-downloads';

interface ClientOptions {
  shouldReadClients: boolean;
  pollIntervalMs: number | undefined;
}

/** Joins `queueResults` with the download clients' lists. A manager's own figures apply while a client loads or fails. */
export function useQueueEntries(
  queueResults: ServiceResult<QueueItem[]>[],
  { shouldReadClients, pollIntervalMs }: ClientOptions,
): DownloadEntry[] {
  const targets = useServices('downloadClient').map((service) => ({ service, parameters: {} }));
  const clientResults = useTargetQueries(downloadsQuery, shouldReadClients ? targets : [], { pollIntervalMs });

  return joinDownloads({ queueResults, clientResults: clientResults.filter(({ data, error }) => data && !error) });
}
