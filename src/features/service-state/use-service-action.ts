import type { CapabilityName } from '@media-control/services/model/capabilities';

import {
  type ServiceMutation,
  type ServiceMutationOptions,
  useServiceMutation,
} from '@/connections/use-service-mutation';
import type { Service } from '@/database/schema/services';

import { useShowWriteError } from './use-show-write-error';

interface ServiceActionOptions<Name extends CapabilityName, Variables, Result> extends Omit<
  ServiceMutationOptions<Name, Variables, Result>,
  'serviceId' | 'onError'
> {
  service: Service;
}

/** `useServiceMutation` for a control that has no place of its own for an error: a failure becomes a toast. */
export function useServiceAction<Name extends CapabilityName, Variables = void, Result = void>({
  service,
  ...options
}: ServiceActionOptions<Name, Variables, Result>): ServiceMutation<Variables, Result> {
  const showWriteError = useShowWriteError();
  return useServiceMutation({ ...options, serviceId: service.id, onError: (error) => showWriteError(service, error) });
}
