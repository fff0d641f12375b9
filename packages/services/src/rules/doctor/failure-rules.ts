import { millisecondsInDay } from 'date-fns/constants';

import type { DownloadFailureCause } from '../../model/download-client';
import type { DownloadRuleResult, FixStep } from './diagnosis';
import { collectMessages } from './evidence';
import { planClientAction, planReplacement } from './fix-plans';
import type { DownloadContext } from './snapshot';

/** A Usenet client's history keeps failures that a manager replaced long ago, so an old untracked one is ignored. */
export function getFailureCause({
  client,
  download,
  queueItem,
}: Omit<DownloadContext, 'downloadId'>): DownloadFailureCause | undefined {
  if (!client || !download?.failure) {
    return undefined;
  }
  const ageMs = client.readAtMs - (download.completedAtMs ?? download.addedAtMs ?? client.readAtMs);
  const isExpired = download.protocol === 'usenet' && !queueItem && ageMs > millisecondsInDay;
  return isExpired ? undefined : download.failure.cause;
}

function planRetry({ client, downloadId }: DownloadContext): FixStep[] {
  return planClientAction(client, 'retry', [downloadId]);
}

export function detectMissingFiles(context: DownloadContext): DownloadRuleResult | undefined {
  if (getFailureCause(context) !== 'missingFiles') {
    return undefined;
  }
  const steps = [...planClientAction(context.client, 'recheck', [context.downloadId]), ...planRetry(context)];
  return { cause: 'missingFiles', evidence: collectMessages([context]), steps };
}

export function detectMissingArticles(context: DownloadContext): DownloadRuleResult | undefined {
  if (getFailureCause(context) !== 'missingArticles') {
    return undefined;
  }
  const steps = planReplacement(context) ?? planRetry(context);
  return { cause: 'missingArticles', evidence: collectMessages([context]), steps };
}

export function detectPasswordRequired(context: DownloadContext): DownloadRuleResult | undefined {
  if (getFailureCause(context) !== 'passwordRequired') {
    return undefined;
  }
  return { cause: 'passwordRequired', evidence: collectMessages([context]), steps: planReplacement(context) ?? [] };
}

export function detectClientError(context: DownloadContext): DownloadRuleResult | undefined {
  const { download, queueItem } = context;
  const hasFailed = download?.failure
    ? getFailureCause(context) === 'unknown'
    : !download && queueItem?.state === 'failed';
  return hasFailed
    ? { cause: 'clientError', evidence: collectMessages([context]), steps: planRetry(context) }
    : undefined;
}
