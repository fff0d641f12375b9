import type { MiddlewareHandler } from 'hono';
import type { Logger } from 'pino';

import { toApiError } from './api-error';
import type { PublicEnv } from './app-env';

/** Logs no header, query or body, because those carry the tokens and API keys. */
export function logRequests(logger: Logger): MiddlewareHandler<PublicEnv> {
  return async (context, next) => {
    const startedAtMs = Date.now();
    await next();
    const fields = {
      method: context.req.method,
      path: context.req.path,
      status: context.res.status,
      durationMs: Date.now() - startedAtMs,
      clientAddress: context.env.clientAddress,
      deviceId: context.var.device?.id,
    };
    if (!context.error) {
      logger.debug(fields, 'Request served');
      return;
    }
    const { code, message } = toApiError(context.error);
    if (code === 'internalError') {
      logger.error({ ...fields, err: context.error }, 'Request failed');
    } else {
      logger.warn({ ...fields, code, reason: message }, 'Request refused');
    }
  };
}
