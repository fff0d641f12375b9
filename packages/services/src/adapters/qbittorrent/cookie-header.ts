import { compact } from 'es-toolkit/array/compact';
import { uniqBy } from 'es-toolkit/array/uniqBy';

/** Combines two Cookie header values. Of two cookies with the same name, the one in `overrides` is kept. */
export function mergeCookieHeaders(cookieHeader: string, overrides: string): string {
  const cookies = compact([...overrides.split('; '), ...cookieHeader.split('; ')]);
  return uniqBy(cookies, (cookie) => cookie.split('=')[0]).join('; ');
}
