import type { TransportResponse } from './http-transport';
import { ServiceError, type ServiceErrorKind } from './service-error';

export interface HttpResponse {
  /** The request's URL, without its query. */
  url: string;
  /** The request's path, relative to the service's base URL. */
  path: string;
  status: number;
  headers: TransportResponse['headers'];
  text: string;
}

const ERROR_KIND_BY_STATUS: Record<number, ServiceErrorKind> = {
  401: 'unauthorised',
  403: 'unauthorised',
  407: 'proxyLogin',
  408: 'timeout',
  429: 'rateLimited',
  502: 'unreachable',
  503: 'unreachable',
  504: 'timeout',
};

function isSuccessStatus(status: number): boolean {
  return status >= 200 && status < 300;
}

function hasHtmlType({ headers }: Pick<TransportResponse, 'headers'>): boolean {
  return headers.get('content-type')?.toLowerCase().includes('text/html') ?? false;
}

export function isStreamAccepted(response: TransportResponse): boolean {
  return isSuccessStatus(response.status) && !hasHtmlType(response);
}

function isHtmlDocument(response: HttpResponse): boolean {
  return hasHtmlType(response) && /^\s*</.test(response.text);
}

/** The content type is not sufficient, because a server may give every response that type. */
export function isJsonDocument({ headers, text }: HttpResponse): boolean {
  return /json/i.test(headers.get('content-type') ?? '') && /^\s*[[{]/.test(text);
}

/** A reverse proxy can answer with an empty 200 without reaching the service. Only a 204 states that no body is due. */
export function isBodyMissing({ status, text }: HttpResponse): boolean {
  return isSuccessStatus(status) && status !== 204 && text === '';
}

function isProxyChallenge(response: HttpResponse): boolean {
  if (response.status === 401 || response.status === 403) {
    return isHtmlDocument(response) || /^basic\b/i.test(response.headers.get('www-authenticate') ?? '');
  }
  return isSuccessStatus(response.status) && isHtmlDocument(response);
}

/** A redirect that keeps the API path means that the service has another base URL. Any other leads to a sign-in page. */
function createRedirectError({ url, path, status }: HttpResponse, location: string): ServiceError {
  const target = new URL(location, url);
  if (!target.pathname.endsWith(path)) {
    return new ServiceError('proxyLogin', `${path} redirects to another page`, { status });
  }
  const redirectUrl = target.origin + target.pathname.slice(0, -path.length);
  return new ServiceError('rejected', `${path} redirects to another base URL`, {
    status,
    reason: 'redirected',
    redirectUrl,
  });
}

/** Returns the failure that `response` stands for on any service, or undefined when it is a success. */
export function classifyResponse(response: HttpResponse): ServiceError | undefined {
  const { path, status } = response;
  const location = response.headers.get('location');

  if (status >= 300 && status < 400 && location !== null && URL.canParse(location, response.url)) {
    return createRedirectError(response, location);
  }
  if (isProxyChallenge(response)) {
    return new ServiceError('proxyLogin', `${path} answered ${status} with a web page or a Basic challenge`, {
      status,
    });
  }
  if (isSuccessStatus(status)) {
    return undefined;
  }
  return new ServiceError(ERROR_KIND_BY_STATUS[status] ?? 'rejected', `${path} answered ${status}`, {
    status,
    reason: status === 404 ? 'notFound' : undefined,
  });
}
