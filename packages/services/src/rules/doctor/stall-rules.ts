import { millisecondsInHour } from 'date-fns/constants';

import { isDownloadStalled, isQueueItemStalled } from '../download-stall';
import type { DownloadRuleResult, Evidence, FixStep } from './diagnosis';
import { collectMessages } from './evidence';
import { planClientAction, planReplacement } from './fix-plans';
import type { ClientDownload, DownloadContext } from './snapshot';

/** A stall that may be temporary gets this long before its release is replaced. */
const REPLACEMENT_DELAY_MS = 6 * millisecondsInHour;

type StallContext = DownloadContext & ClientDownload;

export function isStalled(context: DownloadContext): context is StallContext {
  const { client, download } = context;
  return client !== undefined && download !== undefined && isDownloadStalled(download, client.readAtMs);
}

function collectStallEvidence({ download }: StallContext): Evidence {
  const { torrent, lastProgressAtMs } = download;
  const { seedCount, availability } = torrent ?? {};
  return { ...collectMessages([{ download }]), seedCount, availability, lastProgressAtMs };
}

function planReannounce({ client, download }: StallContext): FixStep[] {
  return download.protocol === 'torrent' ? planClientAction(client, 'reannounce', [download.id]) : [];
}

function planStallFix(context: StallContext): FixStep[] {
  const { readAtMs } = context.client;
  const idleDurationMs = readAtMs - (context.download.lastProgressAtMs ?? readAtMs);
  const replacement = idleDurationMs >= REPLACEMENT_DELAY_MS ? planReplacement(context) : undefined;
  return replacement ?? planReannounce(context);
}

export function detectNoMetadata(context: DownloadContext): DownloadRuleResult | undefined {
  if (!isStalled(context) || context.download.phase !== 'fetchingMetadata') {
    return undefined;
  }
  return { cause: 'noMetadata', evidence: collectStallEvidence(context), steps: planStallFix(context) };
}

export function detectNoSeeds(context: DownloadContext): DownloadRuleResult | undefined {
  const { seedCount, availability = 0 } = context.download?.torrent ?? {};
  // Peers that are not seeds can still hold every piece between them.
  if (!isStalled(context) || seedCount !== 0 || availability >= 1) {
    return undefined;
  }
  return {
    cause: 'noSeeds',
    evidence: { ...collectStallEvidence(context), isClientReceiving: context.isClientReceiving },
    steps: planReplacement(context) ?? planReannounce(context),
  };
}

export function detectOtherStall(context: DownloadContext): DownloadRuleResult | undefined {
  if (!isStalled(context)) {
    return undefined;
  }
  return { cause: 'stalled', evidence: collectStallEvidence(context), steps: planStallFix(context) };
}

export function isStalledWithoutClient({ download, manager, queueItem }: DownloadContext): boolean {
  return !download && queueItem !== undefined && isQueueItemStalled(queueItem, manager?.readAtMs ?? 0);
}

/** Advice only: without the client, an unseeded release is indistinguishable from a dropped VPN or a full disk. */
export function detectStallWithoutClient(context: DownloadContext): DownloadRuleResult | undefined {
  if (!isStalledWithoutClient(context)) {
    return undefined;
  }
  const evidence = { ...collectMessages([context]), lastProgressAtMs: context.queueItem?.lastProgressAtMs };
  return { cause: 'stalled', evidence, steps: [] };
}
