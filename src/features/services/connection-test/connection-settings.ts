import { isPlainHttpUrl, isPrivateUrl } from '@media-control/services/http/service-url';
import { uniq } from 'es-toolkit/array/uniq';

import type { ServiceDraft } from '@/connections/service-actions';
import type { Route, ServiceAddress } from '@/database/schema/services';

export interface CandidateAddress extends ServiceAddress {
  /** Tried in order when the service is not found at `url`. */
  fallbackUrls?: string[];
}

/** Everything in the form that the result of a test depends on. */
export interface ConnectionSettings extends Pick<ServiceDraft, 'type' | 'authKind' | 'secrets' | 'hostKey'> {
  addresses: Partial<Record<Route, CandidateAddress>>;
}

/** The origins to which requests would cross the internet unencrypted. */
export function listInsecureOrigins({ addresses }: Pick<ConnectionSettings, 'addresses'>): string[] {
  const insecureAddresses = Object.values(addresses).filter(({ url }) => isPlainHttpUrl(url) && !isPrivateUrl(url));
  return uniq(insecureAddresses.map(({ url }) => new URL(url).origin));
}
