import type { TmdbReference } from '@media-control/services/model/request-manager';
import { compact } from 'es-toolkit/array/compact';
import { zip } from 'es-toolkit/array/zip';

import {
  catalogTitleQuery,
  requestPermissionsQuery,
  requestTargetsQuery,
} from '@/connections/queries/request-manager-queries';
import { type ServiceResult, useServiceQueries, useTargetQueries } from '@/connections/queries/use-service-query';
import type { RoutingRule } from '@/database/schema/routing-rules';
import type { Service } from '@/database/schema/services';
import { useI18n } from '@/i18n/use-i18n';

import type { ManagerState } from './request-managers';

interface LoadedManager extends ManagerState {
  service: Service;
  results: ServiceResult<unknown>[];
}

/** Reads from every request manager what the form's initial values depend on. */
export function useRequestManagers(
  reference: TmdbReference,
  { rules, is4k }: { rules: RoutingRule[] | undefined; is4k: boolean },
): LoadedManager[] {
  const { locale } = useI18n();
  const titleResults = useServiceQueries(catalogTitleQuery, { ...reference, language: locale });
  const permissionsResults = useServiceQueries(requestPermissionsQuery, {});
  const targetsResults = useTargetQueries(
    requestTargetsQuery,
    permissionsResults
      .filter(({ data }) => data?.canSelectTarget)
      .map(({ service }) => ({ service, parameters: { mediaType: reference.mediaType } })),
  );

  return zip(titleResults, permissionsResults).map(([titleResult, permissionsResult]) => {
    const { service, data: title } = titleResult;
    const serviceId = service.id;
    const permissions = permissionsResult.data;
    const targetsResult = targetsResults.find((result) => result.service.id === serviceId);
    const targets = targetsResult ? targetsResult.data : [];
    return {
      service,
      serviceId,
      title,
      context: title && permissions && targets && rules && { serviceId, title, permissions, targets, rules, is4k },
      results: compact([titleResult, permissionsResult, targetsResult]),
    };
  });
}
