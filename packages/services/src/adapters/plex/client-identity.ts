import { deburr } from 'es-toolkit/string/deburr';

import type { HttpClient } from '../../http/http-client';
import { CLIENT_NAME, type Device } from '../../model/device';

/** Valid both as headers and as query parameters. */
export function getClientParameters({ id, name, appVersion }: Device): Record<string, string> {
  return {
    'X-Plex-Client-Identifier': id,
    'X-Plex-Product': CLIENT_NAME,
    'X-Plex-Version': appVersion,
    // The transcoder refuses an unknown platform. This one has no formats of its own, so each request lists them.
    'X-Plex-Platform': 'Generic',
    // A header value must be ASCII.
    'X-Plex-Device-Name': deburr(name).replace(/[^ -~]/g, ''),
  };
}

export function addToken(http: HttpClient, token: string): HttpClient {
  return http.withDefaults({ headers: { 'X-Plex-Token': token } });
}
