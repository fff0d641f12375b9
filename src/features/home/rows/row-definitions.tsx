import type { ReactNode } from 'react';

import {
  nextUpQuery,
  recentlyAddedQuery,
  resumeItemsQuery,
  sessionsQuery,
  unwatchedQuery,
} from '@/connections/queries/media-server-queries';
import { requestsQuery } from '@/connections/queries/request-manager-queries';
import type { ServiceQuery } from '@/connections/queries/service-query';
import { TitlePosterCard } from '@/features/titles/title-poster-card';
import type { MessageId } from '@/i18n/catalog';
import type { CardShape } from '@/ui/components/media/card-layout';

import { PlayableCard } from '../cards/playable-card';
import { RequestCard } from '../cards/request-card';
import { SessionCard } from '../cards/session-card';
import { UpcomingCard } from '../cards/upcoming-card';
import { upcomingEntriesQuery } from '../queries';
import {
  mergeComingSoon,
  mergeLatestRequests,
  mergeNextUp,
  mergeRecentlyAdded,
  mergeResumeItems,
  mergeSessions,
  mergeUnwatched,
} from './merge-rows';
import type { HomeRowId } from './row-ids';

/** A row is a `shelf` on Home and a `grid` on its own screen. */
export type RowLayout = 'shelf' | 'grid';

export interface RowDefinition<Item> {
  titleId: MessageId;
  shape: CardShape;
  /** The "see all" screen. Defaults to the row's own grid. */
  href?: string;
  query: ServiceQuery<{ limit?: number }, Item[]>;
  /** How many items each service is asked for. */
  limits?: Record<RowLayout, number>;
  pollIntervalMs?: number;
  /** The row describes this moment and is usually empty, so it shows neither a skeleton nor an earlier result. */
  isLive?: boolean;
  /** Receives one list for each service. */
  mergeLists: (lists: Item[][], nowMs: number) => Item[];
  getKey: (item: Item) => string;
  renderCard: (item: Item) => ReactNode;
}

const LIBRARY_LIMITS = { shelf: 20, grid: 100 };
// Each request's card reads its own title from the request manager.
const REQUEST_LIMITS = { shelf: 10, grid: 100 };
const SESSION_POLL_INTERVAL_MS = 10_000;
const RECENTLY_ADDED_POLL_INTERVAL_MS = 30_000;
const REQUEST_POLL_INTERVAL_MS = 30_000;

function defineRow<Item>(definition: RowDefinition<Item>): RowDefinition<Item> {
  return definition;
}

function getItemKey({ serviceId, itemId }: { serviceId: string; itemId: string }): string {
  return `${serviceId}/${itemId}`;
}

export const HOME_ROWS = {
  continueWatching: defineRow({
    titleId: 'home.row.continueWatching',
    shape: 'backdrop',
    query: resumeItemsQuery,
    limits: LIBRARY_LIMITS,
    mergeLists: mergeResumeItems,
    getKey: getItemKey,
    renderCard: (item) => <PlayableCard item={item} />,
  }),
  nowPlaying: defineRow({
    titleId: 'home.row.nowPlaying',
    shape: 'backdrop',
    query: sessionsQuery,
    pollIntervalMs: SESSION_POLL_INTERVAL_MS,
    isLive: true,
    mergeLists: mergeSessions,
    getKey: ({ id, item }) => `${item.serviceId}/${id}`,
    renderCard: (session) => <SessionCard session={session} />,
  }),
  nextUp: defineRow({
    titleId: 'home.row.nextUp',
    shape: 'backdrop',
    query: nextUpQuery,
    limits: LIBRARY_LIMITS,
    mergeLists: mergeNextUp,
    getKey: getItemKey,
    renderCard: (item) => <PlayableCard item={item} />,
  }),
  recentlyAdded: defineRow({
    titleId: 'home.row.recentlyAdded',
    shape: 'poster',
    query: recentlyAddedQuery,
    limits: LIBRARY_LIMITS,
    pollIntervalMs: RECENTLY_ADDED_POLL_INTERVAL_MS,
    mergeLists: mergeRecentlyAdded,
    getKey: getItemKey,
    renderCard: (title) => <TitlePosterCard title={title} />,
  }),
  unwatched: defineRow({
    titleId: 'home.row.unwatched',
    shape: 'poster',
    query: unwatchedQuery,
    limits: LIBRARY_LIMITS,
    mergeLists: mergeUnwatched,
    getKey: getItemKey,
    renderCard: (title) => <TitlePosterCard title={title} />,
  }),
  requests: defineRow({
    titleId: 'shell.requests',
    shape: 'poster',
    href: '/requests',
    query: requestsQuery,
    limits: REQUEST_LIMITS,
    pollIntervalMs: REQUEST_POLL_INTERVAL_MS,
    mergeLists: mergeLatestRequests,
    getKey: ({ serviceId, id }) => `${serviceId}/${id}`,
    renderCard: (request) => <RequestCard request={request} />,
  }),
  comingSoon: defineRow({
    titleId: 'home.row.comingSoon',
    shape: 'poster',
    href: '/calendar',
    query: upcomingEntriesQuery,
    mergeLists: mergeComingSoon,
    getKey: ({ title }) => getItemKey(title),
    renderCard: (entry) => <UpcomingCard entry={entry} />,
  }),
} satisfies Record<HomeRowId, unknown>;
