import type { HttpTransport } from '@media-control/services/http/http-transport';
import { fetch } from 'expo/fetch';

/** Several `Set-Cookie` headers arrive as one comma-separated value, and an empty body as an empty stream. */
export const nativeHttpTransport: HttpTransport = ({ url, method, headers, body, signal }) =>
  fetch(url, {
    method,
    // expo/fetch has no `cache` option, and URLCache and OkHttp would write authenticated exchanges to disk.
    headers: { ...headers, 'Cache-Control': 'no-cache, no-store' },
    body,
    signal,
    credentials: 'omit',
    redirect: 'manual',
  });
