import type { Permission } from '@media-control/companion-protocol/permissions';
import { noop } from 'es-toolkit/function/noop';
import { invariant } from 'es-toolkit/util/invariant';
import { Hono } from 'hono';

import { connectFakeServer, overrideResponse } from '@test/adapters/connect-fake-server';
import { decodePairingCode } from '@test/companion/decode-pairing-code';
import { createCompanionPlatform } from '@test/companion-platform';

import type { ContainerInventory, LogLine } from '../../model/container-host';
import { companionDefinition } from './definition';
import { redeemPairingToken } from './pairing';

const abortController = new AbortController();
const streamControl = { signal: abortController.signal, onOpen: noop };

afterAll(() => abortController.abort());

async function connectCompanion(permissions: Permission[], overrides?: Hono) {
  const context = await createCompanionPlatform();
  const app = new Hono();
  app.all('*', ({ req }) => context.companion.fetch(req.raw));
  const { token } = decodePairingCode(await context.companion.createPairingCode());
  const { http } = connectFakeServer(companionDefinition, { app, credentials: {} });
  const { deviceToken } = await redeemPairingToken(http, { token, deviceName: 'Phone', permissions });
  const { adapter } = connectFakeServer(
    companionDefinition,
    { app, credentials: { token: deviceToken } },
    { overrides },
  );
  const { containerHost: host, companion } = adapter;
  invariant(host && companion, 'Expected the capabilities containerHost and companion');
  const getReference = (name: string) => ({ environmentId: 'local', containerId: context.getContainer(name).id });
  return { ...context, http, adapter, host, companion, getReference };
}

test('identifies a companion without a credential', async () => {
  const { http } = await connectCompanion(['view']);

  await expect(companionDefinition.probeIdentity(http)).resolves.toEqual({});
});

test('lists each volume with the containers that mount it', async () => {
  const { companion } = await connectCompanion(['view']);

  expect(await companion.listVolumes()).toContainEqual(
    expect.objectContaining({ name: 'media_radarr-config', containerNames: ['radarr'] }),
  );
});

test('reads the memory usage of a container', async () => {
  const { host, getReference } = await connectCompanion(['view']);

  const stats = await host.listContainerStats({ containers: [getReference('jellyfin')] });

  expect(stats).toMatchObject([{ memoryBytes: 1_100_000_000 }]);
});

test('stops a container with the control permission', async () => {
  const { host, getReference, getContainer } = await connectCompanion(['view', 'control']);

  await host.stopContainer(getReference('radarr'));

  expect(getContainer('radarr').status).toBe('exited');
});

test('reports a missing permission as forbidden, so that the connection stays usable', async () => {
  const { host, getReference } = await connectCompanion(['view']);

  await expect(host.stopContainer(getReference('radarr'))).rejects.toMatchObject({
    kind: 'forbidden',
    details: { reason: 'permissionMissing' },
  });
});

test('reports a revoked device as unauthorised', async () => {
  const { adapter, revokeDevices } = await connectCompanion(['view']);

  await revokeDevices();

  await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
});

test('delivers the inventory through the event stream', async () => {
  const { host } = await connectCompanion(['view']);

  const inventory = await new Promise<ContainerInventory>((resolve) => {
    void host.streamInventory?.({ ...streamControl, onInventory: resolve, onUpdates: noop });
  });

  expect(inventory.containers).toContainEqual(expect.objectContaining({ name: 'radarr', state: 'running' }));
});

test('streams the log of a container', async () => {
  const { host, getReference } = await connectCompanion(['view', 'logs']);

  const lines = await new Promise<LogLine[]>((resolve) => {
    void host.streamLogs({ ...getReference('radarr'), ...streamControl, tailLineCount: 10, onLines: resolve });
  });

  expect(lines[0]?.text).toBe('Starting radarr');
});

test('resolves an update once the container has been replaced', async () => {
  const { host, getReference } = await connectCompanion(['view', 'updates']);
  const oldReference = getReference('jellyfin');

  await host.updateContainer(oldReference);

  expect(getReference('jellyfin')).not.toEqual(oldReference);
});

test.each([
  { status: 'failed', reason: 'updateFailed' },
  { status: 'rolledBack', reason: 'updateRolledBack' },
  { status: 'rollbackFailed', reason: 'rollbackFailed' },
])('rejects with $reason when the update job ends as $status', async ({ status, reason }) => {
  const job = { id: 'job-1', containerId: 'web', containerName: 'web', image: 'web', startedAtMs: 0, finishedAtMs: 1 };
  const { host, getReference } = await connectCompanion(['view'], overrideResponse('*', { ...job, status }));

  await expect(host.updateContainer(getReference('jellyfin'))).rejects.toMatchObject({ details: { reason } });
});

test('names the cause when a proxy needs the Authorization header', async () => {
  const server = { app: new Hono(), credentials: { token: 'device-token' } };
  const { adapter } = connectFakeServer(companionDefinition, server, { proxyHeaders: { authorization: 'Basic YTpi' } });

  await expect(adapter.testConnection()).rejects.toMatchObject({ details: { reason: 'authorizationHeaderInUse' } });
});
