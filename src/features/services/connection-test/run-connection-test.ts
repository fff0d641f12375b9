import { hasErrorKind, ServiceError, toServiceError } from '@media-control/services/http/service-error';
import { createMemorySessionStore, type SessionStore } from '@media-control/services/http/session';
import type { RemoteShell } from '@media-control/services/model/remote-shell';
import type { AdapterContext } from '@media-control/services/model/service-definition';
import { getServiceDefinition } from '@media-control/services/registry';

import { ROUTES } from '@/connections/routing/connection-state';
import { probeAddress } from '@/connections/routing/probe-address';
import { createPublicHttpClient, createServiceHttpClient } from '@/connections/service-http-client';
import type { NetworkPlatform } from '@/connections/tls-transport';
import type { Route, ServiceAddress } from '@/database/schema/services';

import type { CandidateAddress, ConnectionSettings } from './connection-settings';
import { type AddressProbe, type AddressResult, type TestReport, type TestStage } from './test-report';

interface TestEnvironment {
  platform: NetworkPlatform;
  device: AdapterContext['device'];
}

interface TestOptions {
  /** When false, the local address fails without a request. */
  isLocalAddressTrusted?: boolean;
  /** Set when an earlier test saw the credential refused. The addresses are then only probed. */
  wasCredentialRefused?: boolean;
  /** Ends the test of each address after its identity stage. */
  isProbeOnly?: boolean;
  /** Signs in to the SSH server at `url`, which its adapter cannot do. Without it, finding that server is a pass. */
  testShellSignIn?: (remoteShell: RemoteShell, url: string) => Promise<void>;
  onProgress?: (report: TestReport) => void;
}

interface TestContext extends TestEnvironment, Pick<TestOptions, 'testShellSignIn'> {
  settings: ConnectionSettings;
  sessionStore: SessionStore;
}

/** A probe carries no credential and names no item, so its 401 comes from a proxy and its 404 from another product. */
function refineProbeError(error: ServiceError): ServiceError {
  if (error.kind === 'unauthorised') {
    return new ServiceError('proxyLogin', error.message);
  }
  return error.details.reason === 'notFound' ? new ServiceError('invalidResponse', error.message) : error;
}

/** When the fallbacks fail too, rejects with the error of `address.url`, which is the URL that the form shows. */
async function findService(
  { platform, settings }: TestContext,
  route: Route,
  address: CandidateAddress,
): Promise<AddressProbe> {
  const { type, secrets } = settings;
  const errors: unknown[] = [];
  for (const url of [address.url, ...(address.fallbackUrls ?? [])]) {
    try {
      return { url, ...(await probeAddress(platform, { type, route, address: { ...address, url }, secrets })) };
    } catch (error) {
      errors.push(error);
    }
  }
  throw refineProbeError(toServiceError(errors[0]));
}

function assertSameInstance({ instanceId }: AddressProbe, localResult: AddressResult | undefined): void {
  const expectedId = localResult?.status === 'passed' ? localResult.probe?.instanceId : undefined;
  if (expectedId !== undefined && instanceId !== undefined && instanceId !== expectedId) {
    throw new ServiceError('invalidResponse', `Expected instance ${expectedId}; got ${instanceId}`, {
      reason: 'otherInstance',
    });
  }
}

async function verifyCredential(
  { platform, device, settings, sessionStore, testShellSignIn }: TestContext,
  address: ServiceAddress,
): Promise<void> {
  const { type, secrets } = settings;
  const adapter = getServiceDefinition(type).createAdapter({
    serviceId: 'connection-test',
    http: createServiceHttpClient({ platform, address, secrets }),
    createPublicHttpClient: (origin) => createPublicHttpClient(platform, origin),
    credentials: secrets.credentials,
    sessionStore,
    device,
  });
  await adapter.testConnection().finally(() => adapter.closeSockets?.());
  if (adapter.remoteShell) {
    await testShellSignIn?.(adapter.remoteShell, address.url);
  }
}

function getFailedStage(error: unknown, hasProbePassed: boolean): TestStage {
  if (hasProbePassed) {
    // Radarr and Sonarr name their product only in an authenticated response.
    return hasErrorKind(error, 'invalidResponse') ? 'identity' : 'credential';
  }
  return hasErrorKind(error, 'unreachable', 'timeout', 'certificate') ? 'reachability' : 'identity';
}

/**
 * Tests that each address is reachable, is the right product and accepts the credential. Never rejects.
 * The addresses are tested in sequence, so that the second reuses the session of the first and must be the same instance.
 */
export async function runConnectionTest(
  { platform, device }: TestEnvironment,
  settings: ConnectionSettings,
  {
    isLocalAddressTrusted = true,
    wasCredentialRefused = false,
    isProbeOnly = false,
    testShellSignIn,
    onProgress,
  }: TestOptions = {},
): Promise<TestReport> {
  const context = { platform, device, settings, testShellSignIn, sessionStore: createMemorySessionStore() };
  let report: TestReport = { settings, results: {} };

  function recordResult(route: Route, result: AddressResult): void {
    report = { settings, results: { ...report.results, [route]: result }, session: context.sessionStore.readSession() };
    onProgress?.(report);
  }

  async function testAddress(route: Route, address: CandidateAddress): Promise<void> {
    let probe: AddressProbe | undefined;
    try {
      if (route === 'local' && !isLocalAddressTrusted) {
        throw new ServiceError('unreachable', 'The network is not a home network', { reason: 'unconfirmedNetwork' });
      }
      recordResult(route, { stage: 'reachability', status: 'running' });
      probe = await findService(context, route, address);
      assertSameInstance(probe, report.results.local);
      if (isProbeOnly) {
        recordResult(route, { stage: 'identity', status: 'passed', probe });
        return;
      }
      if (wasCredentialRefused) {
        throw new ServiceError('unauthorised', 'The credential was refused by an earlier test');
      }
      recordResult(route, { stage: 'credential', status: 'running', probe });
      await verifyCredential(context, { ...address, url: probe.url });
      recordResult(route, { stage: 'credential', status: 'passed', probe });
    } catch (error) {
      const stage = getFailedStage(error, probe !== undefined);
      recordResult(route, { stage, status: 'failed', probe, error: toServiceError(error) });
    }
  }

  for (const route of ROUTES) {
    const address = settings.addresses[route];
    if (address) {
      await testAddress(route, address);
    }
  }
  return report;
}
