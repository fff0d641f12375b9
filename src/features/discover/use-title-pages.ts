import type { CatalogOptions, CatalogTitle, Page } from '@media-control/services/model/request-manager';
import { compact } from 'es-toolkit/array/compact';
import { range } from 'es-toolkit/math/range';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useState } from 'react';

import { requestsQuery } from '@/connections/queries/request-manager-queries';
import type { ServiceQuery } from '@/connections/queries/service-query';
import { type ServiceResult, useTargetQueries } from '@/connections/queries/use-service-query';
import { useServices } from '@/connections/use-services';
import { useI18n } from '@/i18n/use-i18n';

import { applyOpenRequests, type DiscoverTitle, mergePages } from './discover-title';

export interface TitleList {
  titles: DiscoverTitle[];
  results: ServiceResult<unknown>[];
  /** A page after the first that is loading or has failed. */
  pendingPage?: ServiceResult<unknown>;
  /** Absent after the last page, and until the latest page has loaded. */
  loadNextPage?: () => void;
}

/** Reads a paged list from the first request manager. It reads nothing while `parameters` is undefined. */
export function useTitlePages<Parameters extends CatalogOptions>(
  pageQuery: ServiceQuery<Parameters, Page<CatalogTitle>>,
  parameters: NoInfer<Parameters> | undefined,
): TitleList {
  const { locale } = useI18n();
  const [service, ...otherServices] = useServices('requestManager');
  const [paging, setPaging] = useState({ parameters, pageCount: 1 });
  const pageCount = isEqual(paging.parameters, parameters) ? paging.pageCount : 1;

  const pageNumbers = range(1, pageCount + 1);
  const results = useTargetQueries(
    pageQuery,
    service && parameters
      ? pageNumbers.map((pageNumber) => ({ service, parameters: { ...parameters, pageNumber, language: locale } }))
      : [],
  );
  const nextPageNumber = results.at(-1)?.data?.nextPageNumber;
  const otherRequests = useTargetQueries(
    requestsQuery,
    parameters ? otherServices.map((otherService) => ({ service: otherService, parameters: {} })) : [],
  ).flatMap(({ data = [] }) => data);

  return {
    titles: applyOpenRequests(mergePages(compact(results.map(({ data }) => data))), otherRequests),
    results,
    pendingPage: results.slice(1).find(({ data }) => data === undefined),
    loadNextPage: nextPageNumber === undefined ? undefined : () => setPaging({ parameters, pageCount: nextPageNumber }),
  };
}
