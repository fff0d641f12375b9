import type { PageOptions } from '@media-control/services/model/cursor-page';

import { defineServiceQuery, STALE_TIME_MS } from './service-query';

const capability = 'watchTracker';

export const TRACKED_SESSION_POLL_INTERVAL_MS = 10_000;

export const trackedSessionsQuery = defineServiceQuery({
  name: 'trackedSessions',
  capability,
  staleTimeMs: STALE_TIME_MS.live,
  read: (tracker) => tracker.listSessions(),
});

export const recentPlaysQuery = defineServiceQuery({
  name: 'recentPlays',
  capability,
  staleTimeMs: STALE_TIME_MS.short,
  read: (tracker, options: PageOptions) => tracker.listRecentPlays(options),
  isPersisted: ({ cursor }) => cursor === undefined,
});

export const viewerTotalsQuery = defineServiceQuery({
  name: 'viewerTotals',
  capability,
  staleTimeMs: STALE_TIME_MS.long,
  isPersisted: true,
  read: (tracker, options: { dayCount: number }) => tracker.listViewerTotals(options),
});
