import type { MediaRequest } from '@media-control/services/model/request-manager';
import type { Title } from '@media-control/services/model/title';

import { catalogTitleQuery } from '@/connections/queries/request-manager-queries';
import { STALE_TIME_MS } from '@/connections/queries/service-query';
import { useTargetQueries } from '@/connections/queries/use-service-query';
import { useService } from '@/connections/use-services';
import { useI18n } from '@/i18n/use-i18n';

export interface RequestTitle {
  /** Has a generic name and no artwork while it loads, and when it cannot be read. */
  title: Title;
  isLoading: boolean;
}

/** A request has only a TMDB id, so its name and artwork cost one more read. */
export function useRequestTitle({ serviceId, mediaType, tmdbId }: MediaRequest): RequestTitle {
  const { formatMessage, locale } = useI18n();
  const service = useService(serviceId);
  const targets = service ? [{ service, parameters: { mediaType, tmdbId, language: locale } }] : [];
  const [result] = useTargetQueries(catalogTitleQuery, targets, { staleTimeMs: STALE_TIME_MS.long });

  return {
    title: result?.data ?? { mediaType, tmdbId, name: formatMessage(`requests.unnamed.${mediaType}`), genres: [] },
    isLoading: result?.isLoading ?? false,
  };
}
