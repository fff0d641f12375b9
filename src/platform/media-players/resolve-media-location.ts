import type { HttpTransport } from '@media-control/services/http/http-transport';

import { followRedirects } from '../http-transport/follow-redirects';
import type { MediaLocation } from './media-players';

const RESPONSE_TIMEOUT_MS = 30_000;

/** Both native players would carry a stream's headers to the target of a redirect, so they get its final location. */
export async function resolveMediaLocation(transport: HttpTransport, location: MediaLocation): Promise<MediaLocation> {
  if ('assetId' in location || Object.keys(location.headers).length === 0) {
    return location;
  }

  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), RESPONSE_TIMEOUT_MS);
  try {
    const { resource } = await followRedirects(transport, location, abortController.signal);
    return resource;
  } finally {
    clearTimeout(timer);
    // The body can be a whole film.
    abortController.abort();
  }
}
