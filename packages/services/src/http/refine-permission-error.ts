import { ServiceError } from './service-error';

/** For a service that answers a wrong credential with 401, and a missing permission with 403. */
export function refinePermissionError(error: ServiceError): ServiceError {
  return error.kind === 'unauthorised' && error.details.status === 403
    ? new ServiceError('forbidden', error.message, error.details)
    : error;
}

/** Like `refinePermissionError`, for a service whose own 401 has a Basic challenge and so looks like a proxy's. */
export function refineOwnChallengeError(error: ServiceError): ServiceError {
  return error.details.status === 401
    ? new ServiceError('unauthorised', error.message, error.details)
    : refinePermissionError(error);
}
