import { downloadsQuery } from '@/connections/queries/download-client-queries';
import { useServiceQueries } from '@/connections/queries/use-service-query';

import { useExpectedChanges } from '../actions/use-download-command';
import type { DownloadEntry } from './download-entry';
import { applyExpectedChanges } from './expected-changes';
import { type DownloadResults, joinDownloads } from './join-downloads';
import { getClientPollIntervalMs } from './polling';
import { useQueueResults } from './use-queue-results';

export interface DownloadEntries extends DownloadResults {
  entries: DownloadEntry[];
}

/** The downloads of every client and manager, polled while the screen has focus. */
export function useDownloadEntries(): DownloadEntries {
  const clientResults = useServiceQueries(downloadsQuery, {}, { pollIntervalMs: getClientPollIntervalMs });
  const queueResults = useQueueResults(clientResults);
  const expectedChanges = useExpectedChanges([...clientResults, ...queueResults]);
  const entries = applyExpectedChanges(joinDownloads({ clientResults, queueResults }), expectedChanges);
  return { entries, clientResults, queueResults };
}
