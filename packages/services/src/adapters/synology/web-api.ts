import { z } from '@media-control/tree-shaken/zod';

import type { HttpClient } from '../../http/http-client';
import type { HttpRequest } from '../../http/http-request';
import { ServiceError, type ServiceErrorReason } from '../../http/service-error';
import { type ApiDirectory, apiDirectorySchema } from './schemas';

export const AUTH_API = 'SYNO.API.Auth';

export const READ_CALLS = {
  systemInfo: { api: 'SYNO.DSM.Info', version: 2, method: 'getinfo' },
  utilisation: { api: 'SYNO.Core.System.Utilization', version: 1, method: 'get' },
  storage: { api: 'SYNO.Storage.CGI.Storage', version: 1, method: 'load_info' },
};

const MISSING_PRIVILEGE_CODE = 105;
/** 150 means that the client's address has changed since the login. */
const INVALID_SESSION_CODES = [106, 107, 119, 150];
/** From this code up, each API has its own meanings. */
const FIRST_API_SPECIFIC_CODE = 400;

const REASON_BY_LOGIN_CODE: Record<number, ServiceErrorReason> = {
  401: 'accountRestricted',
  402: 'accountRestricted',
  403: 'oneTimeCodeRequired',
  404: 'oneTimeCodeRefused',
  406: 'accountRestricted',
  407: 'accountRestricted',
  408: 'accountRestricted',
  409: 'accountRestricted',
  410: 'accountRestricted',
  411: 'accountRestricted',
};

function createApiError(api: string, code: number): ServiceError {
  const message = `${api} failed with code ${code}`;
  if (api === AUTH_API && code >= FIRST_API_SPECIFIC_CODE) {
    return new ServiceError('unauthorised', message, { reason: REASON_BY_LOGIN_CODE[code] });
  }
  if (INVALID_SESSION_CODES.includes(code)) {
    return new ServiceError('unauthorised', message);
  }
  return new ServiceError(code === MISSING_PRIVILEGE_CODE ? 'forbidden' : 'rejected', message);
}

/** `path` is relative to /webapi/. A failure arrives with status 200. */
export async function sendApiRequest<Data>(
  http: HttpClient,
  schema: z.ZodType<Data>,
  { api, path, ...request }: HttpRequest & { api: string },
): Promise<Data> {
  const replySchema = z.union([z.object({ error: z.object({ code: z.number() }) }), z.object({ data: schema })]);
  const reply = await http.requestJson(replySchema, { ...request, path: `/webapi/${path}` });
  if ('error' in reply) {
    throw createApiError(api, reply.error.code);
  }
  return reply.data;
}

/** Needs no session. */
export function fetchApiDirectory(http: HttpClient): Promise<ApiDirectory> {
  const api = 'SYNO.API.Info';
  const apiNames = [AUTH_API, ...Object.values(READ_CALLS).map((call) => call.api)];
  return sendApiRequest(http, apiDirectorySchema, {
    api,
    path: 'query.cgi',
    query: { api, version: 1, method: 'query', query: apiNames.join(',') },
  });
}
