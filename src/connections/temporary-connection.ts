import type { Adapter } from '@media-control/services/model/service-definition';
import { noop } from 'es-toolkit/function/noop';

import type { Service } from '@/database/schema/services';

import { openServiceConnection } from './open-service-connection';
import type { Runtime } from './runtime';

/** Reaches a service of any profile. The connection pool has only those of the active profile. */
export async function runWithTemporaryConnection<Result>(
  runtime: Runtime,
  service: Service,
  work: (adapter: Adapter) => Promise<Result>,
): Promise<Result> {
  const connection = await openServiceConnection({ ...runtime, listServices: () => [service] }, service, noop);
  try {
    return await connection.runWithAdapter(work);
  } finally {
    connection.stop();
  }
}
