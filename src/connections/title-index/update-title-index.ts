import { noop } from 'es-toolkit/function/noop';

import { deleteEntry, updateEntryState, upsertEntries } from '@/database/repositories/index-entry-repository';
import type { IndexedState } from '@/database/schema/index-entries';
import type { Service } from '@/database/schema/services';

import { getServiceQueryKey } from '../queries/query-cache';
import type { Runtime } from '../runtime';
import { invalidateIndexQueries } from './index-cache';
import { createIndexEntry, type IndexableTitle } from './index-entry';
import { INDEX_REFRESH_QUERY_NAME } from './refresh-queries';

export type IndexChange =
  | { kind: 'upsert'; title: IndexableTitle }
  | { kind: 'update'; itemId: string; state: IndexedState }
  | { kind: 'delete'; itemId: string };

function writeChange({ database }: Runtime, service: Service, change: IndexChange): Promise<unknown> {
  switch (change.kind) {
    case 'upsert':
      return upsertEntries(database, service, [createIndexEntry(change.title)]);
    case 'update':
      return updateEntryState(database, service, change.itemId, change.state);
    case 'delete':
      return deleteEntry(database, service, change.itemId);
  }
}

/** Records the outcome of a successful write to `service`, without downloading its library again. */
export async function updateTitleIndex(runtime: Runtime, service: Service, change: IndexChange): Promise<void> {
  async function applyChange(): Promise<void> {
    await writeChange(runtime, service, change);
    await invalidateIndexQueries(runtime);
  }

  // A running refresh may have listed the titles before the write, in which case it undoes the change.
  const runningRefresh = runtime.queryClient.getQueryCache().find({
    queryKey: [...getServiceQueryKey(service.id), INDEX_REFRESH_QUERY_NAME],
    exact: false,
    fetchStatus: 'fetching',
  });
  runningRefresh?.promise?.then(applyChange).catch(noop);
  await applyChange();
}
