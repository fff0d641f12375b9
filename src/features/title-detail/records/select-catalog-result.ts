import type { CatalogTitleDetail } from '@media-control/services/model/request-manager';
import { maxBy } from 'es-toolkit/array/maxBy';

import type { ServiceResult } from '@/connections/queries/use-service-query';

/** Of several request managers, a title follows the one with its newest request, or else the first that answers. */
export function selectCatalogResult<Result extends Pick<ServiceResult<CatalogTitleDetail>, 'data' | 'error'>>(
  results: Result[],
): Result | undefined {
  const resultsWithRequests = results.filter(({ data }) => data && data.requests.length > 0);
  return (
    maxBy(resultsWithRequests, ({ data }) => data?.requests[0]?.createdAtMs ?? 0) ??
    results.find(({ error }) => !error) ??
    results[0]
  );
}
