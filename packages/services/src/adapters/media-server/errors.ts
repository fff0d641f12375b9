import { ServiceError } from '../../http/service-error';

export function createPlaybackRefusal(itemId: string, cause: string): ServiceError {
  return new ServiceError('rejected', `Item ${itemId} has no stream: ${cause}`, { reason: 'playbackRefused' });
}

/** An issuer deletes a sign-in code when it expires, and then answers 404. */
export function refinePollError(error: ServiceError): ServiceError {
  return error.details.reason === 'notFound'
    ? new ServiceError('rejected', error.message, { reason: 'codeExpired' })
    : error;
}
