import { ServiceError } from '@media-control/services/http/service-error';
import type { ServiceIdentity } from '@media-control/services/model/service-definition';
import { getServiceDefinition, type ServiceType } from '@media-control/services/registry';

import type { Route, ServiceAddress } from '@/database/schema/services';

import { createServiceHttpClient } from '../service-http-client';
import type { ProxySecrets } from '../service-secrets';
import type { NetworkPlatform } from '../tls-transport';

const PROBE_TIMEOUT_MS: Record<Route, number> = { local: 2_000, remote: 5_000 };

interface ProbeTarget {
  type: ServiceType;
  route: Route;
  address: ServiceAddress;
  secrets: ProxySecrets;
}

export interface ProbeResult extends ServiceIdentity {
  latencyMs: number;
}

function isProxyRefusal(error: unknown): boolean {
  return error instanceof ServiceError && error.kind === 'proxyLogin' && error.details.status === 401;
}

/** Requests the identity of the server at an address. The request carries the proxy's headers but no credential of the service. */
export async function probeAddress(
  platform: NetworkPlatform,
  { type, route, address, secrets }: ProbeTarget,
): Promise<ProbeResult> {
  const http = createServiceHttpClient({ platform, address, secrets }).withDefaults({
    timeoutMs: PROBE_TIMEOUT_MS[route],
  });
  const startMs = Date.now();
  try {
    const identity = await getServiceDefinition(type).probeIdentity(http);
    return { ...identity, latencyMs: Date.now() - startMs };
  } catch (error) {
    if (secrets.proxyCredentials && isProxyRefusal(error)) {
      throw new ServiceError('proxyLogin', 'The proxy answered 401 to proxyCredentials', {
        reason: 'proxyCredentialRefused',
      });
    }
    throw error;
  }
}
