import type { BlockingState } from '@media-control/services/model/dns-blocker';

import { defineServiceQuery, STALE_TIME_MS } from '@/connections/queries/service-query';

const MIN_POLL_INTERVAL_MS = 1_000;
const MAX_POLL_INTERVAL_MS = 10_000;

export const blockingStateQuery = defineServiceQuery({
  name: 'dnsBlockingState',
  capability: 'dnsBlocker',
  staleTimeMs: STALE_TIME_MS.live,
  isPersisted: true,
  read: (blocker) => blocker.getBlockingState(),
});

export const statsQuery = defineServiceQuery({
  name: 'dnsStats',
  capability: 'dnsBlocker',
  staleTimeMs: STALE_TIME_MS.live,
  isPersisted: true,
  isKeptAfterWrite: true,
  read: (blocker) => blocker.getQueryStats(),
});

export const breakdownQuery = defineServiceQuery({
  name: 'dnsBreakdown',
  capability: 'dnsBlocker',
  staleTimeMs: STALE_TIME_MS.short,
  isPersisted: true,
  isKeptAfterWrite: true,
  read: (blocker) => blocker.getQueryBreakdown(),
});

/** Polls faster around the end of a pause, so that the countdown does not rest at zero. */
export function getBlockingPollIntervalMs(state: BlockingState | undefined): number {
  const isPauseEnding = state?.status === 'paused' && Math.abs(state.resumesAtMs - Date.now()) <= MAX_POLL_INTERVAL_MS;
  return isPauseEnding ? MIN_POLL_INTERVAL_MS : MAX_POLL_INTERVAL_MS;
}
