import { unescape } from 'es-toolkit';
import { z } from 'zod';

import { type HttpClient, LONG_TIMEOUT_MS } from '../../http/http-client';
import type { QueryParameters } from '../../http/query-string';
import { ServiceError } from '../../http/service-error';
import {
  makeOptional,
  makeRowList,
  optionalNonNegativeSchema,
  optionalTextSchema,
  timestampMsSchema,
} from '../../parsing/tolerant-schemas';

// Only the routes under this path accept the API key. The others need the dashboard's cookie.
const RESULTS_PATH = '/api/v2.0/indexers/all/results';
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

export function fetchResults(client: HttpClient, query: QueryParameters): Promise<SearchReply> {
  return client.requestJson(searchReplySchema, { path: RESULTS_PATH, query, timeoutMs: LONG_TIMEOUT_MS });
}

/** The Torznab route answers only in XML, and reports an error with status 200. */
export async function fetchConfiguredIndexers(client: HttpClient): Promise<{ id: string; name: string }[]> {
  const path = `${RESULTS_PATH}/torznab/api`;
  const { text } = await client.sendRequest({ path, query: { t: 'indexers', configured: true } });
  if (INVALID_KEY_PATTERN.test(text)) {
    throw new ServiceError('unauthorised', `${path} refused the API key`);
  }
  if (!text.includes('<indexers')) {
    throw new ServiceError('invalidResponse', `${path} returned no indexers element`);
  }
  return Array.from(text.matchAll(INDEXER_PATTERN), ([, id = '', title = '']) => ({ id, name: unescape(title) }));
}
