import { redactUrls } from './redact-urls';

export type ServiceErrorKind =
  | 'unreachable'
  | 'timeout'
  | 'unauthorised'
  | 'forbidden'
  | 'certificate'
  | 'proxyLogin'
  | 'rateLimited'
  | 'rejected'
  | 'invalidResponse'
  | 'responseTooLarge';

/** A cause that has its own message and remedy. */
export type ServiceErrorReason =
  | 'redirected'
  | 'notFound'
  | 'lineTooLong'
  | 'noConditionalWrites'
  | 'directoryNotWritable'
  | 'otherInstance'
  | 'unconfirmedNetwork'
  | 'certificateChanged'
  | 'proxyCredentialRefused'
  | 'addressBanned'
  | 'sessionLimitReached'
  | 'twoFactorUnsupported'
  | 'hostNotAllowed'
  | 'authorizationHeaderInUse'
  | 'tlsRequired'
  | 'keyRevoked'
  | 'noPermissions'
  | 'accountRestricted'
  | 'accountIsAdministrator'
  | 'oneTimeCodeRequired'
  | 'oneTimeCodeRefused'
  | 'versionTooOld'
  | 'shutdownIgnored'
  | 'codeExpired'
  | 'codeSignInDisabled'
  | 'localSignInDisabled'
  | 'pairingCodeExpired'
  | 'pairingCodeUsed'
  | 'pairingCodeUnknown'
  | 'deviceRevoked'
  | 'permissionMissing'
  | 'engineUnreachable'
  | 'updateInProgress'
  | 'updateFailed'
  | 'updateRolledBack'
  | 'rollbackFailed'
  | 'playbackRefused'
  | 'duplicateRequest'
  | 'nothingToRequest'
  | 'quotaExceeded'
  | 'blocklisted'
  | 'requestNotPending'
  | 'alreadyAdded'
  | 'releaseExpired'
  | 'commandFailed'
  | 'indexerFailed';

export interface ServiceErrorDetails {
  status?: number;
  reason?: ServiceErrorReason;
  /** With reason `redirected`: the base URL that the server redirects to. */
  redirectUrl?: string;
  /** With kind `certificate`: the SHA-256 fingerprint of the certificate that the server presented. */
  presentedFingerprint?: string;
  /** With reason `commandFailed`: the server's own explanation, in its language. */
  serverMessage?: string;
}

/** Every failure of a service call. `message` is for developers and contains no query or credential. */
export class ServiceError extends Error {
  override readonly name = 'ServiceError';
  readonly kind: ServiceErrorKind;
  readonly details: ServiceErrorDetails;

  constructor(kind: ServiceErrorKind, message: string, details: ServiceErrorDetails = {}) {
    super(redactUrls(message));
    this.kind = kind;
    this.details = details;
  }
}

export function hasErrorKind(error: unknown, ...kinds: ServiceErrorKind[]): boolean {
  return error instanceof ServiceError && kinds.includes(error.kind);
}

/** Any other error from an adapter means that it could not map a response. */
export function toServiceError(error: unknown): ServiceError {
  return error instanceof ServiceError ? error : new ServiceError('invalidResponse', String(error));
}
