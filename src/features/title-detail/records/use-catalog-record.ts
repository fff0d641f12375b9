import type { TitleIdentity } from '@media-control/services/model/title';

import { catalogTitleQuery, requestPermissionsQuery } from '@/connections/queries/request-manager-queries';
import { type ServiceResult, useTargetQueries } from '@/connections/queries/use-service-query';
import { useServices } from '@/connections/use-services';
import { useI18n } from '@/i18n/use-i18n';

import type { PollIntervalsMs } from '../timeline/poll-intervals';
import { selectCatalogResult } from './select-catalog-result';
import type { TitleRecords } from './title-records';

interface CatalogState extends Pick<TitleRecords, 'requestManager' | 'requestPermissions' | 'catalogRecord'> {
  results: ServiceResult<unknown>[];
}

export function useCatalogRecord({ mediaType, tmdbId }: TitleIdentity, pollIntervalsMs: PollIntervalsMs): CatalogState {
  const { locale } = useI18n();
  const services = useServices('requestManager');
  const results = useTargetQueries(
    catalogTitleQuery,
    tmdbId === undefined
      ? []
      : services.map((service) => ({ service, parameters: { mediaType, tmdbId, language: locale } })),
    { pollIntervalMs: pollIntervalsMs.requestManager },
  );
  const result = selectCatalogResult(results);
  const service = result?.service ?? services[0];
  const [permissionsResult] = useTargetQueries(requestPermissionsQuery, service ? [{ service, parameters: {} }] : []);
  const title = result?.data;

  return {
    requestManager: service,
    requestPermissions: permissionsResult?.data,
    catalogRecord: service && title && { service, title },
    results,
  };
}
