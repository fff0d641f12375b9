import type { HttpClient } from '../../http/http-client';
import type { HttpResponse } from '../../http/response-failure';
import { parseJson } from '../../parsing/parse-json';
import { statusV4Schema, statusV5Schema } from './schemas';

export interface GlancesVersion {
  apiVersion: 3 | 4 | 5;
  version?: string;
}

/**
 * Needs no credential. A protected Glances 3 or 4 answers 401 on its own API's routes and 404 on any other, whereas a
 * proxy's challenge already fails the first request.
 */
export async function detectVersion(http: HttpClient): Promise<GlancesVersion> {
  function requestStatus(path: string, expectedStatuses: number[]): Promise<HttpResponse> {
    return http.sendRequest({ path, isExpectedResponse: ({ status }) => expectedStatuses.includes(status) });
  }

  const responseV5 = await requestStatus('/status', [404]);
  if (responseV5.status !== 404) {
    return { apiVersion: 5, version: parseJson(statusV5Schema, responseV5).glances_version };
  }
  const responseV4 = await requestStatus('/api/4/status', [401, 404]);
  if (responseV4.status !== 404) {
    return {
      apiVersion: 4,
      version: responseV4.status === 401 ? undefined : parseJson(statusV4Schema, responseV4).version,
    };
  }
  await requestStatus('/api/3/status', [401]);
  return { apiVersion: 3 };
}
