import { z } from '@media-control/tree-shaken/zod';

/** The HTTP status of each error code. */
export const ERROR_STATUSES = {
  invalidRequest: 400,
  /** The device token is missing, unknown or revoked. */
  unauthorised: 401,
  /** This companion did not issue the pairing token. */
  pairingTokenUnknown: 401,
  permissionMissing: 403,
  notFound: 404,
  /** The container has an update blocker. */
  updateBlocked: 409,
  updateInProgress: 409,
  pairingTokenExpired: 410,
  pairingTokenUsed: 410,
  preconditionFailed: 412,
  bodyTooLarge: 413,
  /** The Docker Engine answered with an error. */
  engineRefused: 422,
  /** Comes with a `Retry-After` header. */
  rateLimited: 429,
  internalError: 500,
  engineUnreachable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

const errorCodeSchema = z.custom<ErrorCode>((code) => typeof code === 'string' && Object.hasOwn(ERROR_STATUSES, code));

/** `message` is technical English for logs, not text for users. */
export const errorBodySchema = z.object({ code: errorCodeSchema, message: z.string() });

export type ErrorBody = z.infer<typeof errorBodySchema>;
