import { minutesToSeconds } from 'date-fns/minutesToSeconds';

import { type DnsBlocker, type DomainCount, type QueryHistory, TOP_DOMAIN_COUNT } from '../../model/dns-blocker';
import type { PiholeApi } from './api';
import { blockingSchema, historySchema, summarySchema, topDomainsSchema } from './schemas';

const PERIOD_HOURS = 24;
const BUCKET_DURATION_MS = 10 * 60_000;

export function createDnsBlocker(api: PiholeApi): DnsBlocker {
  /** A timer inverts `blocking` when it ends. Null cancels a running one. */
  async function writeBlocking(json: { blocking: boolean; timer: number | null }): Promise<void> {
    await api.requestJson(blockingSchema, { method: 'POST', path: '/api/dns/blocking', json });
  }

  async function getHistory(): Promise<QueryHistory> {
    const { history } = await api.requestJson(historySchema, { path: '/api/history' });
    const buckets = history.map(({ timestamp, total, blocked }) => ({
      // The timestamp is the middle of its bucket.
      startAtMs: Math.floor((timestamp * 1000) / BUCKET_DURATION_MS) * BUCKET_DURATION_MS,
      queryCount: total,
      blockedCount: blocked,
    }));
    return { bucketDurationMs: BUCKET_DURATION_MS, buckets };
  }

  async function listTopDomains({ isBlocked }: { isBlocked: boolean }): Promise<DomainCount[]> {
    const { domains } = await api.requestJson(topDomainsSchema, {
      path: '/api/stats/top_domains',
      query: { blocked: isBlocked, count: TOP_DOMAIN_COUNT },
    });
    return domains.map(({ domain, count }) => ({ domain, queryCount: count }));
  }

  return {
    async getBlockingState() {
      const { blocking, timer } = await api.requestJson(blockingSchema, { path: '/api/dns/blocking' });
      if (blocking === 'disabled' && timer !== undefined) {
        return { status: 'paused', resumesAtMs: Date.now() + Math.round(timer * 1000) };
      }
      return { status: blocking === 'enabled' || blocking === 'disabled' ? blocking : 'unknown' };
    },

    async getQueryStats() {
      const { queries, clients, gravity } = await api.requestJson(summarySchema, { path: '/api/stats/summary' });
      return {
        periodHours: PERIOD_HOURS,
        queryCount: queries.total,
        blockedCount: queries.blocked,
        clientCount: clients.active,
        blocklistDomainCount: gravity.domains_being_blocked,
      };
    },

    async getQueryBreakdown() {
      const [history, topBlockedDomains, topAllowedDomains] = await Promise.all([
        getHistory(),
        listTopDomains({ isBlocked: true }),
        listTopDomains({ isBlocked: false }),
      ]);
      return { history, topBlockedDomains, topAllowedDomains };
    },

    setBlocking: ({ isEnabled }) => writeBlocking({ blocking: isEnabled, timer: null }),
    pauseBlocking: ({ durationMinutes }) =>
      writeBlocking({ blocking: false, timer: minutesToSeconds(durationMinutes) }),
  };
}
