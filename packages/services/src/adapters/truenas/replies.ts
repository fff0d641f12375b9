import { z } from '@media-control/tree-shaken/zod';

import { ServiceError, type ServiceErrorKind } from '../../http/service-error';
import type { Fault, Message } from './schemas';

const TOO_MANY_CALLS_CODE = -32000;

const KIND_BY_ERROR_NAME: Record<string, ServiceErrorKind> = {
  // The session of an open socket has ended. Only the login on a new socket can tell whether the key is still valid.
  ENOTAUTHENTICATED: 'unreachable',
  EACCES: 'forbidden',
  EPERM: 'forbidden',
};

function createFaultError(method: string, { code, data }: Fault): ServiceError {
  const message = `${method} failed with code ${code} and errname ${data?.errname}`;
  const kind = code === TOO_MANY_CALLS_CODE ? 'rateLimited' : KIND_BY_ERROR_NAME[data?.errname ?? ''];
  return kind
    ? new ServiceError(kind, message)
    : new ServiceError('rejected', message, { reason: 'commandFailed', serverMessage: data?.reason });
}

export function parseReply<Result>(schema: z.ZodType<Result>, method: string, { result, error }: Message): Result {
  if (error) {
    throw createFaultError(method, error);
  }
  const parsedResult = schema.safeParse(result);
  if (!parsedResult.success) {
    const message = `The result of ${method} does not match its schema: ${z.prettifyError(parsedResult.error)}`;
    throw new ServiceError('invalidResponse', message);
  }
  return parsedResult.data;
}
