import type { Title } from '@media-control/services/model/title';
import { compact } from 'es-toolkit/array/compact';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState } from 'react';

import { lookupTitleQuery } from '@/connections/queries/library-manager-queries';
import { type ServiceResult, useTargetQueries } from '@/connections/queries/use-service-query';
import { useTitleEntries } from '@/connections/title-index/use-title-entries';
import type { TitleLink } from '@/features/titles/title-link';
import { useTitlePreview } from '@/features/titles/use-open-title';
import { useNowMs } from '@/ui/use-now-ms';

import { completeIdentity, mergeTitles } from './records/merge-titles';
import { isTitleAbsent, type TitleRecords } from './records/title-records';
import { useCatalogRecord } from './records/use-catalog-record';
import { useLibraryRecords } from './records/use-library-records';
import { useManagerRecords } from './records/use-manager-records';
import { getPollIntervalsMs } from './timeline/poll-intervals';
import { findTitleProgress, type ProgressStatus, type TitleProgress } from './timeline/title-progress';

export interface TitleDetail {
  /** Undefined while nothing describes the title. */
  title: Title | undefined;
  records: TitleRecords;
  progress: TitleProgress | undefined;
  results: ServiceResult<unknown>[];
  /** Whether a service that may know the title has yet to answer. */
  isLoading: boolean;
  /** Whether the services that would receive a request have yet to say if they hold the title. */
  isRequestStateLoading: boolean;
}

function isAnyLoading(results: ServiceResult<unknown>[]): boolean {
  return results.some(({ isLoading }) => isLoading);
}

/** Resolves `link` on every connected service, and keeps the result current while the title is in progress. */
export function useTitleDetail(link: TitleLink): TitleDetail {
  // The queries depend on these two and also produce them: one service's answer has the id that another one needs.
  const [identity, setIdentity] = useState(() => completeIdentity(link, []));
  const [status, setStatus] = useState<ProgressStatus>();
  const pollIntervalsMs = getPollIntervalsMs(status);

  const preview = useTitlePreview(link);
  const index = useTitleEntries({ ...link, ...identity }, { pollIntervalMs: pollIntervalsMs.mediaServer });
  const indexEntries = index.entries ?? [];
  const { results: catalogResults, ...catalogState } = useCatalogRecord(identity, pollIntervalsMs);
  const { results: managerResults, ...managerState } = useManagerRecords(identity, indexEntries, pollIntervalsMs);
  const { results: libraryResults, ...libraryState } = useLibraryRecords(link, indexEntries, pollIntervalsMs);

  const records: TitleRecords = { ...catalogState, ...managerState, ...libraryState };
  const recordResults = [...catalogResults, ...managerResults, ...libraryResults, ...index.refreshResults];
  const recordTitles = compact([records.catalogRecord, ...records.libraryRecords, ...records.managerRecords]).map(
    (record) => record.title,
  );

  const shouldLookUp = recordTitles.length === 0 && !isAnyLoading([...catalogResults, ...managerResults]);
  const lookupResults = useTargetQueries(
    lookupTitleQuery,
    shouldLookUp ? records.managers.map((service) => ({ service, parameters: completeIdentity(link, []) })) : [],
  );

  const titles = compact([...recordTitles, ...lookupResults.map(({ data }) => data), preview, ...indexEntries]);
  const title = mergeTitles(titles, preview);
  const progress = findTitleProgress(records, useNowMs());
  const completedIdentity = completeIdentity(identity, titles);
  if (!isEqual(completedIdentity, identity)) {
    setIdentity(completedIdentity);
  }
  if (progress?.status !== status) {
    setStatus(progress?.status);
  }

  const results = [...recordResults, ...lookupResults].filter(({ error }) => !isTitleAbsent(error));
  return {
    title: title && { ...title, ...identity },
    records,
    progress,
    results,
    isLoading: index.entries === undefined || isAnyLoading(results),
    isRequestStateLoading: isAnyLoading(records.requestManager ? catalogResults : managerResults),
  };
}
