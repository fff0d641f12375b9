import type { Alert } from '@media-control/companion-protocol/alerts';
import type { Title } from '@media-control/services/model/title';

import { managedTitleQuery } from '@/connections/queries/library-manager-queries';
import { catalogTitleQuery } from '@/connections/queries/request-manager-queries';
import { useTargetQueries } from '@/connections/queries/use-service-query';
import { hasCapability, useService } from '@/connections/use-services';
import { useI18n } from '@/i18n/use-i18n';

/** An alert carries only the ids of its film or series, so the rest comes from the service that raised it. */
export function useAlertTitle(alert: Alert): Title | undefined {
  const service = useService(alert.serviceId);
  const language = useI18n().locale;
  const media = 'media' in alert ? alert.media : undefined;
  const reference = media?.tmdbId && { mediaType: media.mediaType, tmdbId: media.tmdbId, language };
  const [managerResult] = useTargetQueries(
    managedTitleQuery,
    service && media && hasCapability(service, 'libraryManager') ? [{ service, parameters: media }] : [],
  );
  const [catalogResult] = useTargetQueries(
    catalogTitleQuery,
    service && reference && hasCapability(service, 'requestManager') ? [{ service, parameters: reference }] : [],
  );
  return (managerResult ?? catalogResult)?.data ?? undefined;
}
