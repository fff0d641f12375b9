import type { QueryParameters } from '../../http/query-string';
import type { HttpResponse } from '../../http/response-failure';
import { ServiceError } from '../../http/service-error';
import type { AdapterContext } from '../../model/service-definition';
import { parseJson } from '../../parsing/parse-json';
import { envelopeSchema } from './schemas';

export type CallApi = (path: string, parameters?: QueryParameters) => Promise<HttpResponse>;

/** Technitium reports every failure with HTTP status 200. */
function assertSuccess(response: HttpResponse): void {
  const { status, errorMessage } = parseJson(envelopeSchema, response);
  const message = `${response.path} answered with status "${status}"`;
  if (status === 'error') {
    throw new ServiceError(errorMessage === 'Access was denied.' ? 'forbidden' : 'rejected', message);
  }
  if (status !== 'ok') {
    throw new ServiceError('unauthorised', message);
  }
}

export function createApiCaller({ http, credentials: { token } }: AdapterContext): CallApi {
  return async (path, parameters) => {
    // A form field works in every version, unlike a Bearer header, and keeps the token out of access logs.
    const response = await http.sendRequest({ method: 'POST', path, form: { ...parameters, token } });
    assertSuccess(response);
    return response;
  };
}
