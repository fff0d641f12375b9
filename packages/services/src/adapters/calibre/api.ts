import type { z } from '@media-control/tree-shaken/zod';

import { formatBasicAuthorization } from '../../http/basic-auth';
import { formatDigestAuthorization } from '../../http/digest-auth';
import type { HttpHeaders } from '../../http/http-transport';
import { appendQuery, type QueryParameters } from '../../http/query-string';
import { refineOwnChallengeError } from '../../http/refine-permission-error';
import { createSessionRunner } from '../../http/session';
import type { AdapterContext } from '../../model/service-definition';

export const LIBRARY_INFO_PATH = '/ajax/library-info';
const NO_CHALLENGE = 'None';

export interface CalibreApi {
  fetchJson: <Output>(schema: z.ZodType<Output>, path: string, query?: QueryParameters) => Promise<Output>;
  /** `path` includes the query. */
  getImageAuthorization: (path: string) => string | undefined;
}

/**
 * By default Calibre takes Digest over HTTP and Basic over HTTPS, and it answers 400 to Basic in Digest mode.
 * Its latest challenge is therefore kept as the session, and is renewed when its nonce expires.
 */
export function createCalibreApi({ http, credentials, sessionStore, device }: AdapterContext): CalibreApi {
  const { username = '', password = '' } = credentials;
  const basePath = new URL(http.baseUrl).pathname.replace(/\/$/, '');

  const runWithChallenge = createSessionRunner(sessionStore, async () => {
    const { headers } = await http.sendRequest({
      path: LIBRARY_INFO_PATH,
      isExpectedResponse: ({ status }) => status === 401,
    });
    return headers.get('www-authenticate') ?? NO_CHALLENGE;
  });

  function createHeaders(path: string, challenge = NO_CHALLENGE): HttpHeaders {
    if (challenge === NO_CHALLENGE || password === '') {
      return {};
    }
    const authorization = /^digest\b/i.test(challenge)
      ? formatDigestAuthorization({ username, password, challenge, uri: basePath + path, clientNonce: device.id })
      : formatBasicAuthorization({ username, password });
    return { authorization };
  }

  return {
    fetchJson: (schema, path, query) =>
      runWithChallenge((challenge) => {
        const headers = createHeaders(appendQuery(path, query), challenge);
        return http.requestJson(schema, { path, query, headers, refineError: refineOwnChallengeError });
      }),
    getImageAuthorization: (path) => createHeaders(path, sessionStore.readSession()).authorization,
  };
}
