import type { Service } from '@/database/schema/services';

import type { Runtime } from '../runtime';

const INDEX_QUERY_KEY = ['titleIndex'];

/** The key of a query that reads the stored entries of `services`. Every change to the index invalidates it. */
export function getIndexQueryKey(services: Service[], ...parameters: unknown[]): unknown[] {
  return [...INDEX_QUERY_KEY, services.map(({ id, viewerId }) => ({ id, viewerId })), ...parameters];
}

export async function invalidateIndexQueries({ queryClient }: Runtime): Promise<void> {
  // Invalidation alone does not restart a query's first read, which may have passed the changed rows already.
  await queryClient.cancelQueries({ queryKey: INDEX_QUERY_KEY });
  void queryClient.invalidateQueries({ queryKey: INDEX_QUERY_KEY });
}
