import type { HttpResponse } from '../../http/response-failure';
import { ServiceError, type ServiceErrorReason } from '../../http/service-error';

const GRAB_REASON_BY_STATUS: Record<number, ServiceErrorReason> = {
  // The server caches the results of a release search for 30 minutes.
  404: 'releaseExpired',
  409: 'indexerFailed',
};

/** ASP.NET's host filter answers with this page or with no body. The application's own 400 has a JSON body. */
function isHostRefusal({ status, text }: HttpResponse): boolean {
  return status === 400 && (text === '' || text.includes('Invalid Hostname'));
}

function isDuplicateRefusal({ status, text }: HttpResponse): boolean {
  return status === 400 && text.includes('has already been added');
}

/** The server passes on a failure of its metadata source as 503. While it starts, the property is `errorMessage`. */
function isMetadataSourceFailure({ status, text }: HttpResponse): boolean {
  return status === 503 && text.includes('"message"');
}

export function refineServarrError(error: ServiceError, response: HttpResponse): ServiceError {
  const { path, status } = response;
  if (isHostRefusal(response)) {
    return new ServiceError('forbidden', `${path} refused the Host header`, { status, reason: 'hostNotAllowed' });
  }
  if (isDuplicateRefusal(response)) {
    return new ServiceError('rejected', `${path} refused a duplicate title`, { status, reason: 'alreadyAdded' });
  }
  if (isMetadataSourceFailure(response)) {
    return new ServiceError('rejected', `${path} could not reach the metadata source`, { status });
  }
  return error;
}

export function refineGrabError(error: ServiceError, response: HttpResponse): ServiceError {
  const { status } = response;
  const reason = GRAB_REASON_BY_STATUS[status];
  return reason ? new ServiceError('rejected', error.message, { status, reason }) : refineServarrError(error, response);
}
