import type { Capabilities } from '@media-control/services/model/capabilities';
import type { ViewerScope } from '@media-control/services/model/media-server';
import { clamp } from 'es-toolkit/math/clamp';

import { insertNewEntries } from '@/database/repositories/index-entry-repository';
import type { Service } from '@/database/schema/services';

import { defineServiceQuery, type ServiceQuery, STALE_TIME_MS } from '../queries/service-query';
import type { Runtime } from '../runtime';
import { invalidateIndexQueries } from './index-cache';
import { createIndexEntry, type IndexableTitle } from './index-entry';
import { replaceEntries } from './replace-entries';

export const INDEX_REFRESH_QUERY_NAME = 'indexRefresh';

/** A refresh downloads the whole library, so a larger library is refreshed less often. */
const STALE_TIME_PER_TITLE_MS = 200;

export interface IndexRefresh {
  titleCount: number;
}

function getStaleTimeMs(refresh: IndexRefresh | undefined): number {
  return clamp((refresh?.titleCount ?? 0) * STALE_TIME_PER_TITLE_MS, STALE_TIME_MS.short, STALE_TIME_MS.long);
}

/** The result is persisted after the last row, so a refresh that the end of the process interrupts stays due. */
function defineRefreshQuery<Name extends 'mediaServer' | 'libraryManager'>(
  capability: Name,
  listTitles: (implementation: Capabilities[Name], scope: ViewerScope) => Promise<IndexableTitle[]>,
): ServiceQuery<object, IndexRefresh> {
  return {
    capability,
    getOptions(runtime, target) {
      const query = defineServiceQuery({
        name: INDEX_REFRESH_QUERY_NAME,
        capability,
        staleTimeMs: STALE_TIME_MS.short,
        isPersisted: true,
        isKeptAfterWrite: true,
        async read(implementation, scope) {
          const titles = await listTitles(implementation, scope);
          if ((await replaceEntries(runtime.database, target.service, titles)) > 0) {
            await invalidateIndexQueries(runtime);
          }
          return { titleCount: titles.length };
        },
      });
      return { ...query.getOptions(runtime, target), staleTime: ({ state }) => getStaleTimeMs(state.data) };
    },
  };
}

export const mediaServerRefreshQuery = defineRefreshQuery('mediaServer', (server, scope) => server.listTitles(scope));

export const managerRefreshQuery = defineRefreshQuery('libraryManager', (manager) => manager.listTitles());

/** Adds the titles that the index lacks. It keeps the other entries, which a full refresh describes better. */
export async function indexNewTitles(runtime: Runtime, service: Service, titles: IndexableTitle[]): Promise<void> {
  if ((await insertNewEntries(runtime.database, service, titles.map(createIndexEntry))) > 0) {
    await invalidateIndexQueries(runtime);
  }
}

/** Indexes a media server's newest titles between two refreshes, with one small request. */
export const newTitlesRefreshQuery: ServiceQuery<object, IndexRefresh> = {
  capability: 'mediaServer',
  getOptions: (runtime, target) =>
    defineServiceQuery({
      name: 'newTitlesRefresh',
      capability: 'mediaServer',
      staleTimeMs: STALE_TIME_MS.live,
      isKeptAfterWrite: true,
      async read(server, scope) {
        const titles = await server.listRecentlyAdded(scope);
        await indexNewTitles(runtime, target.service, titles);
        return { titleCount: titles.length };
      },
    }).getOptions(runtime, target),
};
