import { isDownloadFinished } from '../download-progress';
import { isExecutableFile } from '../executable-file';
import type { DownloadCause, DownloadRuleResult, FixStep } from './diagnosis';
import { collectMessages } from './evidence';
import { planManualImport, planRemoval, planReplacement } from './fix-plans';
import type { DownloadContext } from './snapshot';

// Sonarr and Radarr give their import rejections no code, and never translate them.
const PATTERNS = {
  unsafeFile: /potentially dangerous file|found executable file|user defined rejected extension/i,
  wrongPath: /not a valid local path|intermediate path|no files found are eligible|import path is mapped to/i,
  archive: /found archive file/i,
  // Sonarr 4 names every reason for a failed move but this one.
  permissionDenied: /permission issues|access to the path .* is denied|^failed to import (episode|movie)\.?$/i,
  unmatchedTitle:
    /title mismatch|unknown (series|movie)|via grab history|multiple (series|movies)|unable to parse|invalid (season or episode|movie)/i,
  notAnUpgrade: /not (an|a quality revision|a custom format) upgrade/i,
  sample: /^sample$/i,
  partialImportSummary: /expected in this release/i,
  temporary: /still being unpacked|locked file/i,
};

/** A manager's queue is up to a minute old, so a client that is working on the files overrules it. */
function isImportBlocked({ download, queueItem }: DownloadContext): boolean {
  return queueItem?.state === 'importBlocked' && (!download || isDownloadFinished(download));
}

function listRejections(context: DownloadContext): string[] {
  return context.queueItem && isImportBlocked(context) ? context.queueItem.problemMessages : [];
}

export function hasRejection(context: DownloadContext, pattern: RegExp): boolean {
  return listRejections(context).some((message) => pattern.test(message));
}

function createResult(cause: DownloadCause, context: DownloadContext, steps: FixStep[] = []): DownloadRuleResult {
  return { cause, evidence: collectMessages([context]), steps };
}

/** Applies before the transfer has finished too. An executable that no manager asked for is the user's own download. */
export function detectUnsafeFile(context: DownloadContext): DownloadRuleResult | undefined {
  const { download, queueItem } = context;
  if (!queueItem) {
    return undefined;
  }
  const isUnsafe =
    isExecutableFile(download?.title ?? queueItem.releaseName) ||
    queueItem.problemMessages.some((message) => PATTERNS.unsafeFile.test(message));
  if (!isUnsafe) {
    return undefined;
  }
  const steps = planReplacement(context) ?? planRemoval(context, { shouldBlocklist: false });
  return createResult('unsafeFile', context, steps);
}

export function detectWrongPath(context: DownloadContext): DownloadRuleResult | undefined {
  if (!hasRejection(context, PATTERNS.wrongPath)) {
    return undefined;
  }
  const mappingIssues = context.manager?.healthIssues?.filter(({ kind }) => kind === 'pathMapping') ?? [];
  const messages = [...collectMessages([context]).messages, ...mappingIssues.map(({ message }) => message)];
  return { cause: 'wrongPath', evidence: { messages }, steps: [] };
}

export function detectArchive(context: DownloadContext): DownloadRuleResult | undefined {
  return hasRejection(context, PATTERNS.archive)
    ? createResult('archive', context, planReplacement(context))
    : undefined;
}

export function detectPermissionDenied(context: DownloadContext): DownloadRuleResult | undefined {
  return hasRejection(context, PATTERNS.permissionDenied) ? createResult('permissionDenied', context) : undefined;
}

export function detectUnmatchedTitle(context: DownloadContext): DownloadRuleResult | undefined {
  const isUnmatched = hasRejection(context, PATTERNS.unmatchedTitle);
  return isUnmatched ? createResult('unmatchedTitle', context, planManualImport(context)) : undefined;
}

/** Many good releases include a sample, so it is the cause only when it is the sole rejection. */
export function detectSampleFile(context: DownloadContext): DownloadRuleResult | undefined {
  const isOnlySample = hasRejection(context, PATTERNS.sample) && listRejections(context).length === 1;
  return isOnlySample ? createResult('sampleFile', context, planReplacement(context)) : undefined;
}

/** The fix removes the whole download from the queue, so no file in it may be rejected for a reason that the user could overrule. */
export function detectNotAnUpgrade(context: DownloadContext): DownloadRuleResult | undefined {
  const { notAnUpgrade, sample, partialImportSummary } = PATTERNS;
  const isRedundant =
    hasRejection(context, notAnUpgrade) &&
    listRejections(context).every((message) =>
      [notAnUpgrade, sample, partialImportSummary].some((pattern) => pattern.test(message)),
    );
  return isRedundant
    ? createResult('notAnUpgrade', context, planRemoval(context, { shouldBlocklist: false }))
    : undefined;
}

export function detectOtherRejection(context: DownloadContext): DownloadRuleResult | undefined {
  const isRejected = isImportBlocked(context) && !hasRejection(context, PATTERNS.temporary);
  return isRejected ? createResult('importRejected', context, planManualImport(context)) : undefined;
}
