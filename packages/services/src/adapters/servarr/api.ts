import type { HttpClient } from '../../http/http-client';
import type { HttpRequest } from '../../http/http-request';
import type { HttpHeaders } from '../../http/http-transport';
import type { AdapterContext } from '../../model/service-definition';
import { refineServarrError } from './errors';

export type ApiRoot = '/api/v1' | '/api/v3';

/** Authenticated calls to one Servarr application. A request's `path` is relative to `apiRoot`. */
export interface ServarrApi extends Pick<HttpClient, 'sendRequest' | 'requestJson'> {
  serviceId: string;
  apiRoot: ApiRoot;
  authHeaders: HttpHeaders;
}

export function createServarrApi({ serviceId, http, credentials }: AdapterContext, apiRoot: ApiRoot): ServarrApi {
  const authHeaders = { 'x-api-key': credentials.apiKey ?? '' };
  const client = http.withDefaults({ headers: authHeaders, refineError: refineServarrError });
  const addApiRoot = (request: HttpRequest): HttpRequest => ({ ...request, path: apiRoot + request.path });

  return {
    serviceId,
    apiRoot,
    authHeaders,
    sendRequest: (request) => client.sendRequest(addApiRoot(request)),
    requestJson: (schema, request) => client.requestJson(schema, addApiRoot(request)),
  };
}
