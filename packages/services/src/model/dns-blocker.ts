export const PAUSE_DURATIONS_MINUTES = [5, 15, 60] as const;

export type PauseDurationMinutes = (typeof PAUSE_DURATIONS_MINUTES)[number];

export type BlockingState =
  | { status: 'enabled' | 'disabled' | 'unknown' }
  /** `resumesAtMs` is on the device's clock, which may differ from the server's. */
  | { status: 'paused'; resumesAtMs: number };

export interface QueryStats {
  /** The length of the period, ending now, that the counts cover. */
  periodHours: number;
  queryCount: number;
  /** The part of `queryCount` that was blocked. */
  blockedCount: number;
  clientCount?: number;
  blocklistDomainCount?: number;
  averageResponseTimeMs?: number;
}

export interface QueryBucket extends Pick<QueryStats, 'queryCount' | 'blockedCount'> {
  startAtMs: number;
}

export interface QueryHistory {
  bucketDurationMs: number;
  /** Oldest first. */
  buckets: QueryBucket[];
}

export interface DomainCount {
  domain: string;
  queryCount: number;
}

export const TOP_DOMAIN_COUNT = 10;

/** Covers the period of `QueryStats`. A domain list has at most `TOP_DOMAIN_COUNT` entries, the most queried first. */
export interface QueryBreakdown {
  history: QueryHistory;
  topBlockedDomains: DomainCount[];
  topAllowedDomains: DomainCount[];
}

export interface DnsBlocker {
  getBlockingState(): Promise<BlockingState>;
  getQueryStats(): Promise<QueryStats>;
  getQueryBreakdown(): Promise<QueryBreakdown>;
  /** Enabling also ends a pause. */
  setBlocking(options: { isEnabled: boolean }): Promise<void>;
  /** The server's own timer enables blocking afterwards, even if it was disabled before. */
  pauseBlocking(options: { durationMinutes: PauseDurationMinutes }): Promise<void>;
}
