import type { HttpTransport } from '@media-control/services/http/http-transport';

const VENDOR_HOST_PATTERN = /(^|\.)plex\.tv$/;

/** Makes plex.tv unreachable, so that no development tool registers a device with an account or sends it a token. */
export function blockVendorHosts(transport: HttpTransport): HttpTransport {
  return async (request) => {
    const { hostname } = new URL(request.url);
    if (VENDOR_HOST_PATTERN.test(hostname)) {
      throw new TypeError(`Host ${hostname} is blocked in development`);
    }
    return transport(request);
  };
}
