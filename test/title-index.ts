import type { Runtime } from '@/connections/runtime';
import { managerRefreshQuery, mediaServerRefreshQuery } from '@/connections/title-index/refresh-queries';
import { hasCapability } from '@/connections/use-services';
import type { Service } from '@/database/schema/services';

export function refreshServiceIndex(runtime: Runtime, service: Service) {
  const query = hasCapability(service, 'mediaServer') ? mediaServerRefreshQuery : managerRefreshQuery;
  const options = query.getOptions(runtime, { service, parameters: {} });
  return runtime.queryClient.query({ ...options, staleTime: 0, retry: false });
}

/** Refreshes the entries of every service, each of which must be a media server or a library manager. */
export function refreshIndex(runtime: Runtime) {
  return Promise.all(runtime.store.getState().services.map((service) => refreshServiceIndex(runtime, service)));
}

/** Returns a function that counts the index rows that SQLite has inserted, updated or deleted since this call. */
export async function trackIndexWrites({ platform: { executeSql } }: Runtime) {
  await executeSql('create temp table index_writes (operation text)', []);
  for (const operation of ['insert', 'update', 'delete']) {
    await executeSql(
      `create temp trigger track_${operation} after ${operation} on index_entries
       begin insert into index_writes values ('${operation}'); end`,
      [],
    );
  }
  return async () => (await executeSql('select operation from index_writes', [])).length;
}
