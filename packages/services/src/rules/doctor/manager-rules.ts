import { minBy, sumBy } from 'es-toolkit';

import type { SharedRuleResult } from './diagnosis';
import { collectMessages } from './evidence';
import { hasRejection } from './import-rules';
import type { DownloadContext, ManagerSnapshot } from './snapshot';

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
