import { compact } from 'es-toolkit/array/compact';
import { without } from 'es-toolkit/array/without';
import type { ReactNode } from 'react';

import type { QueryTarget } from '@/connections/queries/service-query';
import { type ServiceResult, useTargetQueries } from '@/connections/queries/use-service-query';
import { trackedSessionsQuery } from '@/connections/queries/watch-tracker-queries';
import { useRole } from '@/connections/use-role';
import { useServices } from '@/connections/use-services';
import { useNowMs } from '@/ui/use-now-ms';

import { HOME_ROWS, type RowDefinition, type RowLayout } from './row-definitions';
import type { HomeRowId } from './row-ids';

export interface RowContent<Item = unknown> {
  /** One for each service that supplies the row. */
  results: ServiceResult<Item[]>[];
  cards: { key: string; element: ReactNode }[];
}

type HomeRowContents = {
  [Id in HomeRowId]: (typeof HOME_ROWS)[Id] extends RowDefinition<infer Item> ? RowContent<Item> : never;
};

interface RowOptions {
  layout: RowLayout;
  isEnabled: boolean;
  nowMs: number;
}

function useRowContent<Item>(
  row: RowDefinition<Item>,
  { layout, isEnabled, nowMs }: RowOptions,
  extraResults: ServiceResult<Item[]>[] = [],
): RowContent<Item> {
  const { query, limits, pollIntervalMs } = row;
  const capableServices = useServices(query.capability);
  const services = isEnabled ? capableServices : [];
  const createTargets = (limit?: number): QueryTarget<{ limit?: number }>[] =>
    services.map((service) => ({ service, parameters: { limit } }));

  const ownResults = useTargetQueries(query, createTargets(limits?.[layout]), { pollIntervalMs });
  // A grid shows the shelf's shorter list until its own has loaded, and when it cannot load.
  const shelfResults = useTargetQueries(query, layout === 'grid' ? createTargets(limits?.shelf) : []);
  const results = ownResults
    .map((result, index) => (result.data ? result : (shelfResults[index] ?? result)))
    .concat(extraResults);

  const lists = compact(results.map(({ data, error }) => (row.isLive && error ? undefined : data)));
  const cards = row.mergeLists(lists, nowMs).map((item) => ({ key: row.getKey(item), element: row.renderCard(item) }));
  return { results, cards };
}

/** Loads the rows in `rowIds`. Every other row is empty and sends no request. */
export function useHomeRows(rowIds: readonly HomeRowId[], layout: RowLayout): HomeRowContents {
  const nowMs = useNowMs();
  // Now Playing shows what other people are watching.
  const enabledRowIds = useRole() === 'owner' ? rowIds : without(rowIds, 'nowPlaying');
  const getOptions = (rowId: HomeRowId): RowOptions => ({ layout, nowMs, isEnabled: enabledRowIds.includes(rowId) });
  const trackerTargets = useServices('watchTracker').map((service) => ({ service, parameters: {} }));
  const trackerResults = useTargetQueries(
    trackedSessionsQuery,
    enabledRowIds.includes('nowPlaying') ? trackerTargets : [],
    { pollIntervalMs: HOME_ROWS.nowPlaying.pollIntervalMs },
  );

  return {
    continueWatching: useRowContent(HOME_ROWS.continueWatching, getOptions('continueWatching')),
    nowPlaying: useRowContent(HOME_ROWS.nowPlaying, getOptions('nowPlaying'), trackerResults),
    nextUp: useRowContent(HOME_ROWS.nextUp, getOptions('nextUp')),
    recentlyAdded: useRowContent(HOME_ROWS.recentlyAdded, getOptions('recentlyAdded')),
    unwatched: useRowContent(HOME_ROWS.unwatched, getOptions('unwatched')),
    requests: useRowContent(HOME_ROWS.requests, getOptions('requests')),
    comingSoon: useRowContent(HOME_ROWS.comingSoon, getOptions('comingSoon')),
  };
}
