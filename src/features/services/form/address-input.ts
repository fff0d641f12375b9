import { isPrivateUrl, parseServiceUrl, type ServiceUrlResult } from '@media-control/services/http/service-url';
import type { ServiceDefinition } from '@media-control/services/model/service-definition';

const SCHEME_OR_PORT_PATTERN = /:\/\/|:\d+(?:[/?#]|$)/;
const USER_INFO_PATTERN = /[^/]*@/;

export type AddressInputResult = ServiceUrlResult & {
  /** Tried when the service is not found at `url`. */
  fallbackUrl?: string;
};

/** A private host without a scheme and a port means the service's default port or, failing that, a proxy on 80 or 443. */
export function parseAddressInput(input: string, definition: ServiceDefinition): AddressInputResult {
  const result = parseServiceUrl(input, definition);
  if (!result.isValid || SCHEME_OR_PORT_PATTERN.test(input.trim()) || !isPrivateUrl(result.url)) {
    return result;
  }
  const { origin } = new URL(result.url);
  const basePath = result.url.slice(origin.length);
  const url = new URL(`${origin}:${definition.defaultPort}`).origin + basePath;
  return url === result.url ? result : { ...result, url, fallbackUrl: result.url };
}

/** Removes `user:password@` and leaves the rest of `input` as it was typed. */
export function removeUserInfo(input: string): string {
  return input.replace(USER_INFO_PATTERN, '');
}
