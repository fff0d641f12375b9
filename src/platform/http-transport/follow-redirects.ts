import type { HttpHeaders, HttpTransport, TransportResponse } from '@media-control/services/http/http-transport';

const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];

export interface RemoteResource {
  uri: string;
  /** Secrets, which only the origin of `uri` may receive. */
  headers: HttpHeaders;
}

function getRedirectTarget({ uri, headers }: RemoteResource, location: string): RemoteResource {
  const target = new URL(location, uri);
  return { uri: target.href, headers: target.origin === new URL(uri).origin ? headers : {} };
}

/** Sends a GET request and follows its redirects. Returns the final response with its body unread. */
export async function followRedirects(
  transport: HttpTransport,
  initialResource: RemoteResource,
  signal: AbortSignal,
): Promise<TransportResponse> {
  let resource = initialResource;
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
    const response = await transport({ method: 'GET', url: resource.uri, headers: resource.headers, signal });
    const location = response.headers.get('location');
    if (location === null || !REDIRECT_STATUSES.includes(response.status)) {
      return response;
    }
    resource = getRedirectTarget(resource, location);
  }
  throw new Error(`The request was redirected more than ${MAX_REDIRECT_COUNT} times`);
}
