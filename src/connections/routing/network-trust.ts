import { ServiceError } from '@media-control/services/http/service-error';
import { isLoopbackUrl, isPrivateUrl } from '@media-control/services/http/service-url';

import type { Queryable } from '@/database/database';
import { insertHomeNetwork, isHomeNetwork } from '@/database/repositories/profile-repository';
import type { NetworkMonitor } from '@/platform/network-monitor/network-monitor';

/** Decides whether a private address on the current network can be expected to be the user's own machine. */
export interface NetworkTrust {
  isCurrentNetworkTrusted(profileId: string): Promise<boolean>;
  /** Saves a named network as a home network. One without a name is trusted until `revokeUnnamedNetworkTrust`. */
  trustCurrentNetwork(profileId: string, transaction?: Queryable): Promise<void>;
  revokeUnnamedNetworkTrust(): void;
}

/** On an untrusted network, a local address whose probe checks no certificate may belong to another host. */
export function requiresTrustedNetwork(localUrl: string): boolean {
  return !localUrl.startsWith('https:') && !isLoopbackUrl(localUrl);
}

/** Like `requiresTrustedNetwork`, for a server that has one address, which can be private or public. */
export function requiresHomeNetwork(url: string): boolean {
  return isPrivateUrl(url) && requiresTrustedNetwork(url);
}

/** Rejects unless one of `profileIds` trusts the current network. */
export async function assertHomeNetwork(networkTrust: NetworkTrust, profileIds: string[]): Promise<void> {
  const trustResults = await Promise.all(profileIds.map((id) => networkTrust.isCurrentNetworkTrusted(id)));
  if (!trustResults.includes(true)) {
    throw new ServiceError('unreachable', 'The current network is not a home network', {
      reason: 'unconfirmedNetwork',
    });
  }
}

export function createNetworkTrust(database: Queryable, networkMonitor: NetworkMonitor): NetworkTrust {
  const profileIdsOnUnnamedNetwork = new Set<string>();

  return {
    async isCurrentNetworkTrusted(profileId) {
      const network = await networkMonitor.getNetwork();
      if (network.type === 'lan' && network.name !== null) {
        return isHomeNetwork(database, profileId, network.name);
      }
      return network.type === 'cellular' || profileIdsOnUnnamedNetwork.has(profileId);
    },
    async trustCurrentNetwork(profileId, transaction = database) {
      const network = await networkMonitor.getNetwork();
      if (network.type === 'lan' && network.name !== null) {
        await insertHomeNetwork(transaction, profileId, network.name);
      } else {
        profileIdsOnUnnamedNetwork.add(profileId);
      }
    },
    revokeUnnamedNetworkTrust: () => profileIdsOnUnnamedNetwork.clear(),
  };
}
