import { errorBodySchema, type ErrorCode } from '@media-control/companion-protocol/errors';
import { attempt } from 'es-toolkit/util/attempt';

import type { HttpResponse } from '../../http/response-failure';
import { ServiceError, type ServiceErrorKind, type ServiceErrorReason } from '../../http/service-error';
import { parseJson } from '../../parsing/parse-json';

/** The codes whose HTTP status alone would be classified wrongly or too broadly. */
const CAUSES_BY_CODE: Partial<Record<ErrorCode, { kind: ServiceErrorKind; reason: ServiceErrorReason }>> = {
  pairingTokenExpired: { kind: 'rejected', reason: 'pairingCodeExpired' },
  pairingTokenUsed: { kind: 'rejected', reason: 'pairingCodeUsed' },
  pairingTokenUnknown: { kind: 'rejected', reason: 'pairingCodeUnknown' },
  unauthorised: { kind: 'unauthorised', reason: 'deviceRevoked' },
  permissionMissing: { kind: 'forbidden', reason: 'permissionMissing' },
  updateInProgress: { kind: 'rejected', reason: 'updateInProgress' },
  updateBlocked: { kind: 'rejected', reason: 'updateFailed' },
  engineRefused: { kind: 'rejected', reason: 'commandFailed' },
  engineUnreachable: { kind: 'rejected', reason: 'engineUnreachable' },
};

export function refineCompanionError(error: ServiceError, response: HttpResponse): ServiceError {
  const [, body] = attempt(() => parseJson(errorBodySchema, response));
  const cause = body && CAUSES_BY_CODE[body.code];
  if (!cause) {
    return error;
  }
  const { path, status } = response;
  return new ServiceError(cause.kind, `${path} answered with code ${body.code}`, { status, reason: cause.reason });
}
