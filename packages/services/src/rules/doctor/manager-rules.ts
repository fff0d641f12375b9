import { minBy } from 'es-toolkit/array/minBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { SharedRuleResult } from './diagnosis';
import { collectMessages } from './evidence';
import { hasRejection } from './import-rules';
import type { DownloadContext, ManagerSnapshot } from './snapshot';
import { isStalledWithoutClient } from './stall-rules';

function detectHealthIssue(
  { healthIssues = [] }: ManagerSnapshot,
  cause: 'clientUnreachable' | 'indexersFailing',
): SharedRuleResult | undefined {
  const messages = healthIssues.filter(({ kind }) => kind === cause).map(({ message }) => message);
  return messages.length > 0 ? { cause, downloadIds: [], evidence: { messages }, steps: [] } : undefined;
}

export function detectClientUnreachable(manager: ManagerSnapshot): SharedRuleResult | undefined {
  return detectHealthIssue(manager, 'clientUnreachable');
}

export function detectIndexersFailing(manager: ManagerSnapshot): SharedRuleResult | undefined {
  return detectHealthIssue(manager, 'indexersFailing');
}

export function detectLibraryDiskFull(
  manager: ManagerSnapshot,
  contexts: DownloadContext[],
): SharedRuleResult | undefined {
  const blockedContexts = contexts.filter(
    (context) => context.manager === manager && hasRejection(context, /not enough free space/i),
  );
  if (blockedContexts.length === 0) {
    return undefined;
  }
  return {
    cause: 'libraryDiskFull',
    downloadIds: blockedContexts.map(({ downloadId }) => downloadId),
    evidence: {
      ...collectMessages(blockedContexts),
      freeBytes: minBy(manager.diskSpaces ?? [], ({ freeBytes }) => freeBytes)?.freeBytes,
      requiredBytes: sumBy(blockedContexts, ({ queueItem }) => queueItem?.sizeBytes ?? 0),
    },
    steps: [],
  };
}

/** For a client that only the manager can read. A manager gives a torrent a problem message once it has no peer. */
export function detectQueueStalled(
  manager: ManagerSnapshot,
  contexts: DownloadContext[],
): SharedRuleResult | undefined {
  const runningContexts = contexts.filter(
    (context) => context.manager === manager && !context.download && context.queueItem?.state === 'downloading',
  );
  const hasNoPeer = runningContexts.every(({ queueItem }) => queueItem?.problemMessages.length);
  if (runningContexts.length < 2 || !hasNoPeer || !runningContexts.some(isStalledWithoutClient)) {
    return undefined;
  }
  const downloadIds = runningContexts.map(({ downloadId }) => downloadId);
  return { cause: 'allTorrentsStalled', downloadIds, evidence: collectMessages(runningContexts), steps: [] };
}
