import type { HostSample } from '@media-control/services/model/host-monitor';

import { useServiceQuery } from '@/connections/queries/use-service-query';
import type { Service } from '@/database/schema/services';

import { prependHistory, type SampledHost } from './host-samples';
import { hostHistoryQuery } from './queries';

/** The samples to chart for `host`, oldest first. */
export function useHostSamples(service: Service, host: SampledHost): HostSample[] {
  const { data: history = [] } = useServiceQuery(hostHistoryQuery, { service, parameters: { hostId: host.id } });
  return prependHistory(host, history);
}
