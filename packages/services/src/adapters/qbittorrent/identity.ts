import type { HttpClient } from '../../http/http-client';
import type { HttpResponse } from '../../http/response-failure';
import { ServiceError } from '../../http/service-error';
import type { ServiceIdentity } from '../../model/service-definition';

export const API_VERSION_PATH = '/api/v2/app/webapiVersion';

const VERSION_PATTERN = /^v?(\d+\.\d+\S*)$/;

/** Reads a plain-text version such as "v5.1.0" or "2.11.4". */
export function parseVersion({ path, status, text }: HttpResponse): string {
  const version = VERSION_PATTERN.exec(text.trim())?.[1];
  if (version === undefined) {
    throw new ServiceError('invalidResponse', `The response to ${path} is not a version`, { status });
  }
  return version;
}

function isSessionRequired({ status, text }: HttpResponse): boolean {
  return status === 403 && text.trim() === 'Forbidden';
}

/**
 * qBittorrent answers a probe with 401 when it does not accept the name or port in the Host header.
 * From version 5.2 it also does when a proxy forwards its own Basic credential, which counts as a failed login.
 */
function refineProbeError(http: HttpClient, error: ServiceError, { path, status, text }: HttpResponse): ServiceError {
  if (error.kind !== 'unauthorised') {
    return error;
  }
  if (status !== 401 || text.trim() !== 'Unauthorized') {
    return new ServiceError('invalidResponse', `${path} answered ${status} with another product's body`, { status });
  }
  const reason = http.isAuthorizationHeaderInUse ? 'authorizationHeaderInUse' : 'hostNotAllowed';
  return new ServiceError('forbidden', `${path} refused a request header`, { status, reason });
}

/** No API route is public, so the evidence is qBittorrent's own refusal, or a version where it waives the login. */
export async function probeIdentity(http: HttpClient): Promise<ServiceIdentity> {
  const response = await http.sendRequest({
    path: API_VERSION_PATH,
    isExpectedResponse: isSessionRequired,
    refineError: (error, refusal) => refineProbeError(http, error, refusal),
  });
  if (!isSessionRequired(response)) {
    parseVersion(response);
  }
  return {};
}
