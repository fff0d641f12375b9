import type {
  BlockingState,
  DnsBlocker,
  DomainCount,
  QueryBucket,
  QueryStats,
} from '@media-control/services/model/dns-blocker';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';

import { getFluctuation } from './fluctuation';

export const PRIMARY_DNS_STATS: QueryStats = {
  periodHours: 24,
  queryCount: 48_210,
  blockedCount: 11_574,
  clientCount: 31,
  blocklistDomainCount: 184_302,
};
export const SECONDARY_DNS_STATS: QueryStats = {
  periodHours: 24,
  queryCount: 9_864,
  blockedCount: 1_872,
  averageResponseTimeMs: 11,
};

const BUCKET_COUNT = 48;
const BUCKET_DURATION_MS = minutesToMilliseconds(30);
/** How far the totals move around their initial values, as a fraction. */
const MAX_DRIFT_FRACTION = 0.001;
/** The household's relative traffic in each hour of the day. */
const HOURLY_LOADS = [4, 3, 2, 2, 2, 2, 4, 7, 8, 6, 6, 6, 7, 6, 5, 6, 7, 9, 10, 12, 13, 12, 9, 6];

const BLOCKED_DOMAINS = [
  'telemetry.tv.example',
  'ads.banners.example',
  'pixel.tracker.example',
  'metrics.apps.example',
  'logs.speaker.example',
  'beacon.news.example',
  'bid.exchange.example',
  'crash.games.example',
];
const ALLOWED_DOMAINS = [
  'watch.example.com',
  'time.example.org',
  'push.phones.example',
  'images.posters.example',
  'photos.example.com',
  'mail.example.net',
  'updates.system.example',
  'api.weather.example',
];

function createBuckets({ queryCount, blockedCount }: QueryStats, nowMs: number): QueryBucket[] {
  const currentIndex = Math.floor(nowMs / BUCKET_DURATION_MS);
  const loads = range(currentIndex - BUCKET_COUNT + 1, currentIndex + 1).map((index) => {
    const startAtMs = index * BUCKET_DURATION_MS;
    const hourlyLoad = HOURLY_LOADS[new Date(startAtMs).getHours()] ?? 0;
    return { startAtMs, load: hourlyLoad * (1 + 0.25 * getFluctuation(startAtMs, queryCount)) };
  });
  const totalLoad = sumBy(loads, ({ load }) => load);
  return loads.map(({ startAtMs, load }) => ({
    startAtMs,
    queryCount: Math.round((queryCount * load) / totalLoad),
    blockedCount: Math.round(((blockedCount * load) / totalLoad) * (1 + 0.4 * getFluctuation(startAtMs, blockedCount))),
  }));
}

function rankDomains(domains: string[], totalCount: number): DomainCount[] {
  return domains.map((domain, index) => ({ domain, queryCount: Math.round(totalCount / (5 + 3 * index)) }));
}

export function createDnsBlocker(getNowMs: () => number, initialStats: QueryStats): DnsBlocker {
  const startedAtMs = getNowMs();
  let state: BlockingState = { status: 'enabled' };

  return {
    getBlockingState: async () =>
      state.status === 'paused' && state.resumesAtMs <= getNowMs() ? { status: 'enabled' } : state,
    async getQueryStats() {
      const scale = 1 + MAX_DRIFT_FRACTION * getFluctuation(getNowMs() - startedAtMs, 0);
      return {
        ...initialStats,
        queryCount: Math.round(initialStats.queryCount * scale),
        blockedCount: Math.round(initialStats.blockedCount * scale),
      };
    },
    getQueryBreakdown: async () => ({
      history: { bucketDurationMs: BUCKET_DURATION_MS, buckets: createBuckets(initialStats, getNowMs()) },
      topBlockedDomains: rankDomains(BLOCKED_DOMAINS, initialStats.blockedCount),
      topAllowedDomains: rankDomains(ALLOWED_DOMAINS, initialStats.queryCount - initialStats.blockedCount),
    }),
    async setBlocking({ isEnabled }) {
      state = { status: isEnabled ? 'enabled' : 'disabled' };
    },
    async pauseBlocking({ durationMinutes }) {
      state = { status: 'paused', resumesAtMs: getNowMs() + minutesToMilliseconds(durationMinutes) };
    },
  };
}
