import type { HttpTransport } from '@media-control/services/http/http-transport';

const VENDOR_HOST_PATTERN = /(^|\.)(plex\.tv|tailscale\.com)$/;

/**
 * Keeps the development tools from registering a device with a vendor's cloud, or sending it a test token.
 * To use a real Plex or Tailscale account, set `EXPO_PUBLIC_ALLOW_VENDOR_HOSTS=1`.
 */
export function blockVendorHosts(
  transport: HttpTransport,
  { isAllowed = process.env.EXPO_PUBLIC_ALLOW_VENDOR_HOSTS === '1' } = {},
): HttpTransport {
  return async (request) => {
    const { hostname } = new URL(request.url);
    if (!isAllowed && VENDOR_HOST_PATTERN.test(hostname)) {
      throw new TypeError(`Host ${hostname} is blocked unless EXPO_PUBLIC_ALLOW_VENDOR_HOSTS is 1`);
    }
    return transport(request);
  };
}
