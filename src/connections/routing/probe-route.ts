import { hasErrorKind, ServiceError } from '@media-control/services/http/service-error';
import { getHostName } from '@media-control/services/http/service-url';
import { once } from 'es-toolkit/function/once';
import { isEmptyObject } from 'es-toolkit/predicate/isEmptyObject';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';

import type { Route, Service, ServiceAddress } from '@/database/schema/services';

import { getProxyHeaders, type ProxySecrets } from '../service-secrets';
import type { NetworkPlatform } from '../tls-transport';
import type { CheckResult } from './connection-machine';
import { type NetworkTrust, requiresTrustedNetwork } from './network-trust';
import { probeAddress } from './probe-address';

export interface ProbeContext {
  platform: NetworkPlatform;
  networkTrust: NetworkTrust;
  /** The services of the probed service's profile. */
  listServices: () => Service[];
}

export interface RouteTarget {
  service: Service;
  route: Route;
  address: ServiceAddress;
  secrets: ProxySecrets;
}

/** Resolves at the first `true`, without waiting for the other promises. */
function isAnyTrue(promises: Promise<boolean>[]): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const checks = promises.map(async (promise) => {
      if (await promise) {
        resolve(true);
      }
    });
    Promise.all(checks).then(() => resolve(false), reject);
  });
}

/** Whether another service on the same host still reports the instance id that was stored for it. */
async function hasMatchingServiceOnHost(context: ProbeContext, { service, address }: RouteTarget): Promise<boolean> {
  const matches = context.listServices().map(async ({ id, type, addresses: { local }, instanceId }) => {
    if (id === service.id || instanceId === null || !local || getHostName(local.url) !== getHostName(address.url)) {
      return false;
    }
    const [, probe] = await attemptAsync(() =>
      probeAddress(context.platform, { type, route: 'local', address: local, secrets: {} }),
    );
    return probe?.instanceId === instanceId;
  });
  return isAnyTrue(matches);
}

async function isAddressTrusted(context: ProbeContext, target: RouteTarget): Promise<boolean> {
  if (target.route === 'remote' || !requiresTrustedNetwork(target.address.url)) {
    return true;
  }
  return (
    (await context.networkTrust.isCurrentNetworkTrusted(target.service.profileId)) ||
    hasMatchingServiceOnHost(context, target)
  );
}

/** Probes one address of a saved service and decides whether it may receive the credential. */
export async function probeRoute(context: ProbeContext, target: RouteTarget): Promise<CheckResult> {
  const { service, route, address } = target;
  // It may wait for other services, so it is called only when the result depends on it.
  const isTrusted = once(() => isAddressTrusted(context, target));
  // A proxy's headers are secrets too, so an address in doubt is probed without them.
  const areHeadersWithheld = !isEmptyObject(getProxyHeaders(target.secrets)) && !(await isTrusted());
  const secrets = areHeadersWithheld ? {} : target.secrets;

  try {
    const { instanceId, latencyMs } = await probeAddress(context.platform, {
      type: service.type,
      route,
      address,
      secrets,
    });
    if (service.instanceId !== null && instanceId !== undefined && instanceId !== service.instanceId) {
      throw new ServiceError('invalidResponse', `Expected instance ${service.instanceId}; got ${instanceId}`, {
        reason: 'otherInstance',
      });
    }
    return instanceId === service.instanceId || (await isTrusted())
      ? { type: 'probeSucceeded', latencyMs }
      : { type: 'probeUnconfirmed' };
  } catch (error) {
    if (areHeadersWithheld && hasErrorKind(error, 'proxyLogin', 'unauthorised')) {
      return { type: 'probeUnconfirmed' };
    }
    throw error;
  }
}
