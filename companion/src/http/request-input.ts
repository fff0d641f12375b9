import { z } from '@media-control/tree-shaken/zod';
import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';

import { ApiError } from './api-error';

export function limitBodySize(maxSizeBytes: number): MiddlewareHandler {
  return bodyLimit({
    maxSize: maxSizeBytes,
    onError() {
      throw new ApiError('bodyTooLarge', `The request body exceeds ${maxSizeBytes} bytes`);
    },
  });
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new ApiError('invalidRequest', z.prettifyError(result.error));
  }
  return result.data;
}

export async function readJsonBody<Output>(context: Pick<Context, 'req'>, schema: z.ZodType<Output>): Promise<Output> {
  // The parser's own message quotes the body, which can hold a token.
  const body = await context.req.json().catch(() => {
    throw new ApiError('invalidRequest', 'The request body is not JSON');
  });
  return parseInput(schema, body);
}
