import { parseSetCookie } from 'set-cookie-parser';

import type { HttpResponse } from './response-failure';

/** Returns the cookies that `response` sets, as the value of a Cookie header. */
export function readCookieHeader(response: HttpResponse): string {
  return parseSetCookie(response.headers.get('set-cookie') ?? '', { decodeValues: false, split: true })
    .map(({ name, value }) => `${name}=${value}`)
    .join('; ');
}
