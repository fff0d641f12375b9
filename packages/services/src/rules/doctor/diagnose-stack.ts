import { compact } from 'es-toolkit/array/compact';
import { without } from 'es-toolkit/array/without';
import { invariant } from 'es-toolkit/util/invariant';

import { detectMissingCategory } from './category-rule';
import { detectAllTorrentsStalled, detectDiskFull, detectStorageOffline } from './client-rules';
import type { Diagnosis, DownloadCause, DownloadRule, DownloadRuleResult, SharedRuleResult } from './diagnosis';
import { detectClientError, detectMissingArticles, detectMissingFiles, detectPasswordRequired } from './failure-rules';
import {
  detectArchive,
  detectNotAnUpgrade,
  detectOtherRejection,
  detectPermissionDenied,
  detectSampleFile,
  detectUnmatchedTitle,
  detectUnsafeFile,
  detectWrongPath,
} from './import-rules';
import { diagnoseIndexers, isEveryIndexerFailing } from './indexer-rules';
import {
  detectClientUnreachable,
  detectIndexersFailing,
  detectLibraryDiskFull,
  detectQueueStalled,
} from './manager-rules';
import { redactDiagnosis } from './redact-diagnosis';
import { type DownloadContext, listDownloadContexts, type ManagerSnapshot, type StackSnapshot } from './snapshot';
import { detectNoMetadata, detectNoSeeds, detectOtherStall, detectStallWithoutClient, isStalled } from './stall-rules';

const CLIENT_RULES = [detectDiskFull, detectStorageOffline, detectAllTorrentsStalled];
const MANAGER_RULES = [detectLibraryDiskFull, detectClientUnreachable, detectIndexersFailing, detectQueueStalled];

// The first rule that matches wins, so a specific cause precedes the general one.
const FAILURE_RULES = [
  detectUnsafeFile,
  detectMissingFiles,
  detectMissingArticles,
  detectPasswordRequired,
  detectClientError,
];
const STALL_RULES = [detectUnsafeFile, detectNoMetadata, detectNoSeeds, detectOtherStall];
const IMPORT_RULES = [
  detectUnsafeFile,
  detectMissingCategory,
  detectArchive,
  detectWrongPath,
  detectPermissionDenied,
  detectUnmatchedTitle,
  detectSampleFile,
  detectNotAnUpgrade,
  detectOtherRejection,
];
const DEFAULT_RULES = [detectUnsafeFile, detectMissingCategory, detectStallWithoutClient];

/** Spares a client's thousands of healthy items the rules that cannot match them. */
function selectRules(context: DownloadContext): DownloadRule[] {
  const { download, queueItem } = context;
  if ((download ?? queueItem)?.state === 'failed') {
    return FAILURE_RULES;
  }
  if (isStalled(context)) {
    return STALL_RULES;
  }
  return queueItem?.state === 'importBlocked' ? IMPORT_RULES : DEFAULT_RULES;
}

function createSharedDiagnosis(result: SharedRuleResult, serviceId: string, managerId?: string): Diagnosis {
  return { ...result, key: `${result.cause}:${serviceId}`, serviceId, managerId };
}

function diagnoseServices(
  { clients, managers, indexerManagers = [] }: StackSnapshot,
  contexts: DownloadContext[],
): Diagnosis[] {
  const clientDiagnoses = clients.flatMap((client) =>
    CLIENT_RULES.flatMap((rule) => rule(client) ?? []).map((result) => createSharedDiagnosis(result, client.serviceId)),
  );
  // An indexer manager's complete outage is also reported by every manager that searches through it.
  const managerRules = indexerManagers.some(isEveryIndexerFailing)
    ? without(MANAGER_RULES, detectIndexersFailing)
    : MANAGER_RULES;
  const managerDiagnoses = managers.flatMap((manager) =>
    managerRules
      .flatMap((rule) => rule(manager, contexts) ?? [])
      .map((result) => createSharedDiagnosis(result, manager.serviceId, manager.serviceId)),
  );
  return [...clientDiagnoses, ...managerDiagnoses, ...compact(indexerManagers.map(diagnoseIndexers))];
}

/** Names no service, so that it is the same while only the manager can be read. */
function getDownloadKey(cause: DownloadCause, downloadId: string): string {
  // Seeds come and go during one stall, which changes its cause but does not make it a new problem.
  return `${cause === 'noSeeds' ? 'stalled' : cause}:${downloadId}`;
}

function createDownloadDiagnosis(result: DownloadRuleResult, context: DownloadContext): Diagnosis {
  const { downloadId, client, download, manager, queueItem } = context;
  const service = client ?? manager;
  const item = download ? { ...download, releaseName: download.title } : queueItem;
  invariant(service && item, `Download ${downloadId} has neither a client nor a manager`);
  return {
    key: getDownloadKey(result.cause, downloadId),
    serviceId: service.serviceId,
    managerId: manager?.serviceId,
    downloadIds: [downloadId],
    subject: { releaseName: item.releaseName, sizeBytes: item.sizeBytes, progress: item.progress, queueItem },
    ...result,
  };
}

function diagnoseDownload(context: DownloadContext, managers: ManagerSnapshot[]): Diagnosis | undefined {
  for (const rule of selectRules(context)) {
    const result = rule(context, managers);
    if (result) {
      return createDownloadDiagnosis(result, context);
    }
  }
  return undefined;
}

/** Returns the shared causes, then at most one diagnosis for each download that no shared cause explains. */
export function diagnoseStack(snapshot: StackSnapshot): Diagnosis[] {
  const contexts = listDownloadContexts(snapshot);
  const sharedDiagnoses = diagnoseServices(snapshot, contexts);
  const explainedIds = new Set(sharedDiagnoses.flatMap(({ downloadIds }) => downloadIds));
  const downloadDiagnoses = contexts
    .filter(({ downloadId }) => !explainedIds.has(downloadId))
    .map((context) => diagnoseDownload(context, snapshot.managers));
  return [...sharedDiagnoses, ...compact(downloadDiagnoses)].map(redactDiagnosis);
}
