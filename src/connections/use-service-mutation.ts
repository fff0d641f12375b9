import type { ServiceError } from '@media-control/services/http/service-error';
import type { Capabilities, CapabilityName } from '@media-control/services/model/capabilities';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type CapabilityTarget, writeToService } from './call-service';
import { useRuntime, useRuntimeState } from './runtime-context';
import {
  selectActionBlock,
  selectWriteBlock,
  type WriteAction,
  type WriteBlock,
  type WriteBlockedError,
} from './write-gate';

export type WriteError = ServiceError | WriteBlockedError;

export interface ServiceMutationOptions<Name extends CapabilityName, Variables, Result>
  extends CapabilityTarget<Name>, WriteAction {
  write: (capability: Capabilities[Name], variables: Variables) => Promise<Result>;
  onSuccess?: (result: Result, variables: Variables) => unknown;
  onError?: (error: WriteError, variables: Variables) => unknown;
}

export type ServiceMutation<Variables, Result> = UseMutationResult<Result, WriteError, Variables> & {
  /** Set while the mutation would be refused. Controls are disabled then. */
  writeBlock: WriteBlock | undefined;
};

export function useWriteBlock(serviceId: string): WriteBlock | undefined {
  return useRuntimeState((state) => selectWriteBlock(state, serviceId));
}

export function useServiceMutation<Name extends CapabilityName, Variables = void, Result = void>({
  serviceId,
  capability,
  isAllowedForMembers,
  write,
  onSuccess,
  onError,
}: ServiceMutationOptions<Name, Variables, Result>): ServiceMutation<Variables, Result> {
  const runtime = useRuntime();
  const target = { serviceId, capability, isAllowedForMembers };
  const writeBlock = useRuntimeState((state) => selectActionBlock(state, target));
  const mutation = useMutation<Result, WriteError, Variables>({
    mutationFn: (variables) => writeToService(runtime, target, (implementation) => write(implementation, variables)),
    onSuccess,
    onError,
  });
  return { ...mutation, writeBlock };
}
