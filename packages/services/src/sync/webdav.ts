import { attemptAsync } from 'es-toolkit/util/attemptAsync';

import { type BasicCredentials, formatBasicAuthorization } from '../http/basic-auth';
import type { HttpClient } from '../http/http-client';
import type { HttpResponse } from '../http/response-failure';
import { ServiceError } from '../http/service-error';
import type { SyncStore } from '../model/sync-store';
import { createHttpSyncStore } from './http-sync-store';

export const WEBDAV_BLOB_PATH = '/media-control-sync.json';

const PROBE_TEXT = '{}';

/** What servers answer for a directory that is missing, read-only or not served by WebDAV. */
const NOT_WRITABLE_STATUSES = [403, 404, 405, 409, 501];

export interface WebDavStore extends SyncStore {
  /** Rejects unless the server honours both preconditions. It writes only a temporary file, named after `probeId`. */
  checkConditionalWrites(probeId: string): Promise<void>;
}

function refineError(error: ServiceError, { status }: HttpResponse): ServiceError {
  if (status === 401) {
    return new ServiceError('unauthorised', error.message, { status });
  }
  return NOT_WRITABLE_STATUSES.includes(status)
    ? new ServiceError('rejected', error.message, { status, reason: 'directoryNotWritable' })
    : error;
}

/** Requires a blob in `store`. */
async function honoursPreconditions(store: SyncStore): Promise<boolean> {
  const text = PROBE_TEXT;
  const blob = await store.getBlob();
  return (
    (await store.putBlob({ text })) === 'conflict' &&
    (await store.putBlob({ text, expectedRevision: '"outdated"' })) === 'conflict' &&
    (await store.putBlob({ text, expectedRevision: blob?.revision })) === 'stored'
  );
}

/** The base URL of `directoryHttp` is an existing directory. An empty `username` sends no credential. */
export function createWebDavStore(directoryHttp: HttpClient, credentials: BasicCredentials): WebDavStore {
  const http = directoryHttp.withDefaults({
    headers: credentials.username === '' ? {} : { authorization: formatBasicAuthorization(credentials) },
    refineError,
  });

  return {
    ...createHttpSyncStore(http, WEBDAV_BLOB_PATH),
    async checkConditionalWrites(probeId) {
      const path = `/media-control-probe-${probeId}.json`;
      const probeStore = createHttpSyncStore(http, path);
      await probeStore.putBlob({ text: PROBE_TEXT });
      try {
        if (!(await honoursPreconditions(probeStore))) {
          throw new ServiceError('rejected', 'The server does not honour If-Match and If-None-Match on PUT', {
            reason: 'noConditionalWrites',
          });
        }
      } finally {
        // Sync itself deletes nothing, so an account without that right is usable.
        await attemptAsync(() => http.sendRequest({ method: 'DELETE', path }));
      }
    },
  };
}
