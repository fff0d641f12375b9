import { z } from '@media-control/tree-shaken/zod';
import { attempt } from 'es-toolkit/util/attempt';

import type { HttpResponse } from '../http/response-failure';
import { ServiceError } from '../http/service-error';

/** An RPC reply is checked against several schemas, and can be megabytes long. */
const decodedBodies = new WeakMap<HttpResponse, unknown>();

export function decodeJsonBody(response: HttpResponse): unknown {
  const { path, status, text } = response;
  if (!decodedBodies.has(response)) {
    const [syntaxError, json] = attempt((): unknown => JSON.parse(text));
    if (syntaxError) {
      throw new ServiceError('invalidResponse', `The response to ${path} is not JSON`, { status });
    }
    decodedBodies.set(response, json);
  }
  return decodedBodies.get(response);
}

export function parseJson<Output>(schema: z.ZodType<Output>, response: HttpResponse): Output {
  const { path, status } = response;
  const result = schema.safeParse(decodeJsonBody(response));
  if (!result.success) {
    const message = `The response to ${path} does not match its schema: ${z.prettifyError(result.error)}`;
    throw new ServiceError('invalidResponse', message, { status });
  }
  return result.data;
}
