import { isPrivateUrl, parseServiceUrl, type ServiceUrlResult } from '@media-control/services/http/service-url';
import type { ServiceDefinition } from '@media-control/services/model/service-definition';
import { uniq } from 'es-toolkit/array/uniq';

const SCHEME_OR_PORT_PATTERN = /:\/\/|:\d+(?:[/?#]|$)/;
const FIRST_SEGMENT_PATTERN = /^\/[^/]+/;
const USER_INFO_PATTERN = /[^/]*@/;

export type AddressInputResult = ServiceUrlResult & {
  /** Tried in order when the service is not found at `url`. */
  fallbackUrls?: string[];
};

/** A private host without a scheme and a port means the service's default port or, failing that, a proxy on 80 or 443. */
function listOrigins(input: string, origin: string, { defaultPort }: ServiceDefinition): string[] {
  const isBarePrivateHost = !SCHEME_OR_PORT_PATTERN.test(input.trim()) && isPrivateUrl(origin);
  return isBarePrivateHost ? [new URL(`${origin}:${defaultPort}`).origin, origin] : [origin];
}

/** The first path segment of `input` that `baseUrl` lacks, with its slash, or an empty string. */
function getFirstRemovedSegment(input: string, baseUrl: string, definition: ServiceDefinition): string {
  const result = parseServiceUrl(input, { ...definition, pathSegments: [] });
  const removedPath = result.isValid ? result.url.slice(baseUrl.length) : '';
  return FIRST_SEGMENT_PATTERN.exec(removedPath)?.[0] ?? '';
}

export function parseAddressInput(input: string, definition: ServiceDefinition): AddressInputResult {
  const result = parseServiceUrl(input, definition);
  if (!result.isValid) {
    return result;
  }
  const { origin } = new URL(result.url);
  const basePath = result.url.slice(origin.length);
  // A base path can have the name of one of the service's own pages, as for Sonarr at /series.
  const basePaths = [basePath, basePath + getFirstRemovedSegment(input, result.url, definition)];
  const origins = listOrigins(input, origin, definition);
  const [url = result.url, ...fallbackUrls] = uniq(
    origins.flatMap((candidate) => basePaths.map((path) => candidate + path)),
  );
  return { ...result, url, fallbackUrls };
}

/** Removes `user:password@` and leaves the rest of `input` as it was typed. */
export function removeUserInfo(input: string): string {
  return input.replace(USER_INFO_PATTERN, '');
}
