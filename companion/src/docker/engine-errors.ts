import type { HttpResponse } from '@media-control/services/http/response-failure';
import { ServiceError } from '@media-control/services/http/service-error';
import { z } from '@media-control/tree-shaken/zod';
import { attempt } from 'es-toolkit/util/attempt';

const errorBodySchema = z.object({ message: z.string() });

/** A `refineError` that replaces the generic message with the Engine's explanation. */
export function addEngineMessage(error: ServiceError, { text }: HttpResponse): ServiceError {
  const [, body] = attempt(() => errorBodySchema.parse(JSON.parse(text)));
  return body ? new ServiceError(error.kind, body.message, error.details) : error;
}

/** A rejection handler that turns status 404 into undefined. */
export function ignoreNotFound(error: unknown): undefined {
  if (error instanceof ServiceError && error.details.reason === 'notFound') {
    return undefined;
  }
  throw error;
}
