import { z } from '@media-control/tree-shaken/zod';

import { LONG_TIMEOUT_MS } from '../../http/http-client';
import type { HttpRequest } from '../../http/http-request';
import type { QueryParameters } from '../../http/query-string';
import type { LibraryManager, Release } from '../../model/library-manager';
import { mapInSlices } from '../../parsing/map-in-slices';
import { makeRowList } from '../../parsing/tolerant-schemas';
import type { ServarrApi } from './api';
import { refineGrabError } from './errors';
import { mapRelease } from './mapping';
import type { Command } from './run-command';
import { qualityProfileListSchema, releaseSchema, rootFolderListSchema } from './schemas';

// Whether the server searches after a blocklisting depends on its settings, so the caller starts the search.
const BLOCKLIST_QUERY = { blocklist: true, skipRedownload: true };

const unparsedListSchema = z.custom<unknown[]>(Array.isArray, 'Expected an array');

type SharedMethods = Pick<
  LibraryManager,
  'listQualityProfiles' | 'listRootFolders' | 'removeQueueItem' | 'grabRelease'
>;

/** Reads an unpaged list that can have thousands of rows. A row that does not match `rowSchema` is left out. */
export async function listUnpagedRows<Row, Result>(
  api: ServarrApi,
  { request, rowSchema, mapRow }: { request: HttpRequest; rowSchema: z.ZodType<Row>; mapRow: (row: Row) => Result },
): Promise<Result[]> {
  const rows = await api.requestJson(unparsedListSchema, { ...request, timeoutMs: LONG_TIMEOUT_MS });
  return mapInSlices(rows, (row) => {
    const result = rowSchema.safeParse(row);
    return result.success ? mapRow(result.data) : undefined;
  });
}

/** Resolves when the command is queued, not when it has run. */
export async function startCommand(api: ServarrApi, command: Command): Promise<void> {
  await api.sendRequest({ method: 'POST', path: '/command', json: command, requiresResponseBody: true });
}

/** Keeps the server's order, which is its order of preference. */
export async function searchReleases(api: ServarrApi, query: QueryParameters): Promise<Release[]> {
  const request = { path: '/release', query, timeoutMs: LONG_TIMEOUT_MS };
  const releases = await api.requestJson(makeRowList(releaseSchema), request);
  return releases.map(mapRelease);
}

/** The methods whose requests are the same in every Servarr library manager. */
export function createSharedMethods(api: ServarrApi): SharedMethods {
  return {
    listQualityProfiles: () => api.requestJson(qualityProfileListSchema, { path: '/qualityprofile' }),

    async listRootFolders() {
      const rootFolders = await api.requestJson(rootFolderListSchema, { path: '/rootfolder' });
      return rootFolders.map(({ path, freeSpace }) => ({ path, freeBytes: freeSpace }));
    },

    async removeQueueItem({ queueItemId, shouldDeleteFiles = false, shouldBlocklist = false }) {
      // `removeFromClient` defaults to true on the server and deletes the download's data.
      const query = { removeFromClient: shouldDeleteFiles, ...(shouldBlocklist && BLOCKLIST_QUERY) };
      await api.sendRequest({ method: 'DELETE', path: `/queue/${encodeURIComponent(queueItemId)}`, query });
    },

    async grabRelease({ guid, indexerId }) {
      await api.sendRequest({
        method: 'POST',
        path: '/release',
        json: { guid, indexerId },
        requiresResponseBody: true,
        timeoutMs: LONG_TIMEOUT_MS,
        refineError: refineGrabError,
      });
    },
  };
}
