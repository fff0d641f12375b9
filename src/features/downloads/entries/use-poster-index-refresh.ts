import { useTargetQueries } from '@/connections/queries/use-service-query';
import { mediaServerRefreshQuery } from '@/connections/title-index/refresh-queries';
import { useServices } from '@/connections/use-services';

/** A download that has left its manager's queue takes its poster from the title index. */
export function usePosterIndexRefresh({ isEnabled }: { isEnabled: boolean }): void {
  const targets = useServices('mediaServer').map((service) => ({ service, parameters: {} }));
  useTargetQueries(mediaServerRefreshQuery, isEnabled ? targets : []);
}
