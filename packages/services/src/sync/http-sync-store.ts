import { delay } from 'es-toolkit/promise/delay';

import type { HttpClient } from '../http/http-client';
import type { HttpHeaders } from '../http/http-transport';
import { ServiceError } from '../http/service-error';
import type { SyncStore } from '../model/sync-store';

const WEAK_PREFIX = 'W/';
/** Apache marks an ETag as weak for one second after a write, and If-Match never matches a weak ETag. */
const WEAK_ETAG_DURATION_MS = 1_100;
/** Apache and Caddy append the content coding to the ETag of a compressed response. */
const CONTENT_CODING_PATTERN = /-(?:gzip|br|zstd)"$/;
/** Apache sends an HTML page with 201, which the client would take for a proxy's sign-in page. */
const EXPECTED_PUT_STATUSES = [201, 204, 412];

function getPreconditionHeaders(etag: string | undefined): HttpHeaders {
  return etag === undefined
    ? { 'if-none-match': '*' }
    : { 'if-match': etag.replace(WEAK_PREFIX, '').replace(CONTENT_CODING_PATTERN, '"') };
}

/** Keeps the blob at `path`, with its ETag as the revision. WebDAV servers and the companion both work this way. */
export function createHttpSyncStore(http: HttpClient, path: string): SyncStore {
  return {
    async getBlob() {
      const { status, headers, text } = await http.sendRequest({
        path,
        isExpectedResponse: (response) => response.status === 404,
      });
      if (status === 404) {
        return undefined;
      }
      const revision = headers.get('etag');
      if (revision === null) {
        throw text === ''
          ? new ServiceError('invalidResponse', `${path} answered without a body or an ETag`, { status })
          : new ServiceError('rejected', `${path} answered without an ETag`, { reason: 'noConditionalWrites' });
      }
      // An empty or truncated file is returned too, because replacing it needs its revision.
      return { text, revision };
    },

    async putBlob({ text, expectedRevision }) {
      if (expectedRevision?.startsWith(WEAK_PREFIX)) {
        await delay(WEAK_ETAG_DURATION_MS);
      }
      const { status } = await http.sendRequest({
        method: 'PUT',
        path,
        text,
        headers: getPreconditionHeaders(expectedRevision),
        isExpectedResponse: (response) => EXPECTED_PUT_STATUSES.includes(response.status),
      });
      return status === 412 ? 'conflict' : 'stored';
    },
  };
}
