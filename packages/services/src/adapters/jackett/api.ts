import { z } from '@media-control/tree-shaken/zod';
import { unescape } from 'es-toolkit/string/unescape';

import { type HttpClient, LONG_TIMEOUT_MS } from '../../http/http-client';
import type { QueryParameters } from '../../http/query-string';
import { ServiceError } from '../../http/service-error';
import { parseJson } from '../../parsing/parse-json';
import {
  makeOptional,
  makeRowList,
  optionalNonNegativeSchema,
  optionalTextSchema,
  timestampMsSchema,
} from '../../parsing/tolerant-schemas';

// Torznab's categories end at 8999, and a tracker's own start at 100000.
const UNUSED_CATEGORY = 99_999;
const INVALID_KEY_PATTERN = /<error code="100"/;
const INDEXER_PATTERN = /<indexer id="([^"]+)"[^>]*>\s*<title>([^<]*)</g;

const searchReplySchema = z.object({
  Results: makeRowList(
    z.object({
      Title: z.string(),
      Tracker: z.string(),
      TrackerId: z.string(),
      Guid: optionalTextSchema,
      Link: optionalTextSchema,
      MagnetUri: optionalTextSchema,
      Size: z.number().catch(0),
      Seeders: optionalNonNegativeSchema,
      PublishDate: makeOptional(timestampMsSchema),
    }),
  ),
  Indexers: makeRowList(z.object({ ID: z.string(), Error: optionalTextSchema })),
});
export type SearchReply = z.infer<typeof searchReplySchema>;

/** Only the routes under this path accept the API key. The others need the dashboard's cookie. */
function getResultsPath(indexerFilter = 'all'): string {
  return `/api/v2.0/indexers/${indexerFilter}/results`;
}

export function fetchResults(client: HttpClient, query: QueryParameters): Promise<SearchReply> {
  return client.requestJson(searchReplySchema, { path: getResultsPath(), query, timeoutMs: LONG_TIMEOUT_MS });
}

/**
 * Jackett derives `status` from every client's recent queries, but applies that filter only to a search. It skips an
 * indexer that lacks the searched category, so this search names the indexers without contacting a tracker.
 */
export async function fetchIndexerIds(client: HttpClient, status: 'healthy' | 'failing'): Promise<string[]> {
  const response = await client.sendRequest({
    path: getResultsPath(`status:${status}`),
    query: { 'Category[]': UNUSED_CATEGORY },
    // The answer is 404 when no indexer matches the filter.
    isExpectedResponse: (reply) => reply.status === 404,
  });
  return response.status === 404 ? [] : parseJson(searchReplySchema, response).Indexers.map(({ ID }) => ID);
}

/** The Torznab route answers only in XML, and reports an error with status 200. */
export async function fetchConfiguredIndexers(client: HttpClient): Promise<{ id: string; name: string }[]> {
  const path = `${getResultsPath()}/torznab/api`;
  const { text } = await client.sendRequest({ path, query: { t: 'indexers', configured: true } });
  if (INVALID_KEY_PATTERN.test(text)) {
    throw new ServiceError('unauthorised', `${path} refused the API key`);
  }
  if (!text.includes('<indexers')) {
    throw new ServiceError('invalidResponse', `${path} returned no indexers element`);
  }
  return Array.from(text.matchAll(INDEXER_PATTERN), ([, id = '', title = '']) => ({ id, name: unescape(title) }));
}
