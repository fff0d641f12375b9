import { ERROR_STATUSES, type ErrorBody, type ErrorCode } from '@media-control/companion-protocol/errors';
import { hasErrorKind, ServiceError } from '@media-control/services/http/service-error';
import type { Context } from 'hono';

/** `message` is sent to the client and logged, so it must contain no secret. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly headers: Record<string, string>;

  constructor(code: ErrorCode, message: string, headers: Record<string, string> = {}) {
    super(message);
    this.code = code;
    this.headers = headers;
  }
}

/** A `ServiceError` is a failed call to the Engine. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (!(error instanceof ServiceError)) {
    return new ApiError('internalError', "The request failed; the companion's log has the cause");
  }
  if (hasErrorKind(error, 'unreachable', 'timeout')) {
    return new ApiError('engineUnreachable', error.message);
  }
  return new ApiError(error.details.reason === 'notFound' ? 'notFound' : 'engineRefused', error.message);
}

export function createErrorResponse(context: Context, { code, message, headers }: ApiError): Response {
  return context.json({ code, message } satisfies ErrorBody, ERROR_STATUSES[code], headers);
}
