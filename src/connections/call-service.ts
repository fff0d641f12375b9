import { toServiceError } from '@media-control/services/http/service-error';
import type { Capabilities, CapabilityName } from '@media-control/services/model/capabilities';
import { invariant } from 'es-toolkit/util/invariant';

import { invalidateQueriesAfterWrite } from './queries/query-cache';
import { runWithGracePeriod } from './request-gate';
import type { Runtime } from './runtime';
import { selectActionBlock, type WriteAction, WriteBlockedError } from './write-gate';

export interface CapabilityTarget<Name extends CapabilityName> {
  serviceId: string;
  capability: Name;
}

export type CapabilityCall<Name extends CapabilityName, Result> = (capability: Capabilities[Name]) => Promise<Result>;

/** Runs a read on the service's active route. Every failure is a `ServiceError`. */
export async function readFromService<Name extends CapabilityName, Result>(
  { connections }: Runtime,
  { serviceId, capability }: CapabilityTarget<Name>,
  call: CapabilityCall<Name, Result>,
): Promise<Result> {
  try {
    return await connections.getConnection(serviceId).runWithAdapter((adapter: Partial<Capabilities>) => {
      const implementation: Capabilities[Name] | undefined = adapter[capability];
      invariant(implementation, `Service ${serviceId} lacks capability ${capability}`);
      return call(implementation);
    });
  } catch (error) {
    throw toServiceError(error);
  }
}

/** Runs a write without consulting the write gate: only for one that must also work after a subscription has lapsed. */
export function forceWriteToService<Name extends CapabilityName, Result>(
  runtime: Runtime,
  target: CapabilityTarget<Name>,
  call: CapabilityCall<Name, Result>,
): Promise<Result> {
  return runWithGracePeriod(runtime.requestGate, () => readFromService(runtime, target, call));
}

/** Runs a write once, if the write gate allows it, and then marks the service's queries as stale. */
export async function writeToService<Name extends CapabilityName, Result>(
  runtime: Runtime,
  target: CapabilityTarget<Name> & WriteAction,
  call: CapabilityCall<Name, Result>,
): Promise<Result> {
  const writeBlock = selectActionBlock(runtime.store.getState(), target);
  if (writeBlock) {
    throw new WriteBlockedError(target.serviceId, writeBlock);
  }
  try {
    return await forceWriteToService(runtime, target, call);
  } finally {
    // A write that timed out may still have taken effect.
    void invalidateQueriesAfterWrite(runtime, target.serviceId);
  }
}
