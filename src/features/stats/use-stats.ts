import { type ServiceResult, useServiceQueries } from '@/connections/queries/use-service-query';
import { useIndexRefresh } from '@/connections/title-index/use-index-refresh';
import { useTitleCounts } from '@/connections/title-index/use-title-counts';
import type { TitleCounts } from '@/database/repositories/title-count-repository';
import { type FeedState, selectFeedState } from '@/features/service-state/feed-state';

import { calculateTasteProfile, type TasteProfile } from './figures/taste-profile';
import { watchHistoryQuery } from './queries';

export interface StatsPart<Figures> {
  figures: Figures;
  state: FeedState;
  results: ServiceResult<unknown>[];
}

/** The taste of each media server's chosen viewer. */
export function useTasteProfile(): StatsPart<TasteProfile> {
  const results = useServiceQueries(watchHistoryQuery, {});
  const figures = calculateTasteProfile(results.flatMap(({ data }) => data ?? []));
  return { figures, results, state: selectFeedState(results, figures.titleCount) };
}

export function useLibraryFigures(): StatsPart<TitleCounts> {
  const results = useIndexRefresh([]);
  const { counts: figures, isReading } = useTitleCounts();
  const titleCount = figures.movieCount + figures.seriesCount;
  return {
    figures,
    results,
    state: isReading && titleCount === 0 ? { kind: 'loading' } : selectFeedState(results, titleCount),
  };
}
