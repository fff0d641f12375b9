import { attempt } from 'es-toolkit';
import { z } from 'zod';

import type { HttpResponse } from '../http/response-failure';
import { ServiceError } from '../http/service-error';

export function parseJson<Output>(schema: z.ZodType<Output>, { path, status, text }: HttpResponse): Output {
  const [syntaxError, json] = attempt((): unknown => JSON.parse(text));
  if (syntaxError) {
    throw new ServiceError('invalidResponse', `The response to ${path} is not JSON`, { status });
  }

  const result = schema.safeParse(json);
  if (!result.success) {
    const message = `The response to ${path} does not match its schema: ${z.prettifyError(result.error)}`;
    throw new ServiceError('invalidResponse', message, { status });
  }
  return result.data;
}
