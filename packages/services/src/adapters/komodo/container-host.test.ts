import { range } from 'es-toolkit/math/range';

import { type ConnectionOptions, connectFakeServer, overrideResponse } from '@test/adapters/connect-fake-server';
import { fetchContainer, followLog, getContainerHost } from '@test/adapters/container-hosts';
import { createFakeKomodo } from '@test/fakes/fake-komodo';

import { komodoDefinition } from './definition';

const JELLYFIN = { environmentId: 'atlas-id', containerId: 'jellyfin' };
const CADDY = { environmentId: 'atlas-id', containerId: 'caddy' };
const ANONYMOUS_VOLUME = 'a'.repeat(64);

function connectKomodo(options?: ConnectionOptions) {
  const server = createFakeKomodo();
  const connection = connectFakeServer(komodoDefinition, server, options);
  return { ...connection, state: server.state, host: getContainerHost(connection.adapter) };
}

async function completeAction(action: Promise<void>): Promise<void> {
  await Promise.all([action, jest.advanceTimersByTimeAsync(10_000)]);
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

test('identifies Komodo by its plain-text version', async () => {
  expect(await komodoDefinition.probeIdentity(connectKomodo().http)).toEqual({});
});

test('does not identify another product as Komodo', async () => {
  const { http } = connectKomodo({ overrides: overrideResponse('/version', { Version: '29.10.0' }) });

  await expect(komodoDefinition.probeIdentity(http)).rejects.toMatchObject({ kind: 'invalidResponse' });
});

test('reports the version', async () => {
  expect(await connectKomodo().adapter.testConnection()).toEqual({ version: '2.4.0' });
});

test('reports a wrong secret as unauthorised', async () => {
  const { adapter } = connectKomodo({ credentials: { apiKey: 'K-komodo-key', apiSecret: 'wrong' } });

  await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
});

test('lists the enabled servers and their containers', async () => {
  expect(await connectKomodo().host.listContainers()).toMatchObject({
    environments: [
      { name: 'atlas', isReachable: true },
      { name: 'garage', isReachable: false },
    ],
    containers: [
      { name: 'jellyfin', stackName: 'media', state: 'running', health: 'healthy' },
      { name: 'caddy', stackName: undefined },
      { name: 'toolbox', state: 'paused' },
    ],
  });
});

test('lists more servers than the default page holds', async () => {
  const { host, state } = connectKomodo();
  state.servers = range(60).flatMap(() => state.servers.slice(1, 2));

  expect((await host.listContainers()).environments).toHaveLength(60);
});

test('allows an update only for a stack or a deployment', async () => {
  const { containers } = await connectKomodo().host.listContainers();

  expect(containers.filter(({ allowedActions }) => allowedActions.includes('update'))).toMatchObject([
    { name: 'jellyfin' },
    { name: 'caddy' },
  ]);
});

test('allows a read-only user no action and no log', async () => {
  const { host, state } = connectKomodo();
  state.permission = { level: 'Read', specific: [] };

  expect(await fetchContainer(host, 'jellyfin')).toMatchObject({ allowedActions: [], isLogRestricted: true });
});

test('reads stats from their display text', async () => {
  expect(await connectKomodo().host.listContainerStats({ containers: [JELLYFIN] })).toEqual([
    { ...JELLYFIN, cpuPercent: 14.2, memoryBytes: 512 * 1024 ** 2, memoryLimitBytes: 16 * 1024 ** 3 },
  ]);
});

test('reports the update of a stack service on its container', async () => {
  expect(await connectKomodo().host.listContainerUpdates()).toEqual([JELLYFIN]);
});

test.each([
  { method: 'startContainer', container: 'jellyfin', type: 'StartContainer' },
  { method: 'startContainer', container: 'toolbox', type: 'UnpauseContainer' },
  { method: 'stopContainer', container: 'jellyfin', type: 'StopContainer' },
  { method: 'restartContainer', container: 'jellyfin', type: 'RestartContainer' },
] as const)('executes $type for $method on $container', async ({ method, container, type }) => {
  const { host, state } = connectKomodo();

  await completeAction(host[method]({ environmentId: 'atlas-id', containerId: container }));

  expect(state.executions).toEqual([{ type, params: { server: 'atlas-id', container } }]);
});

test('updates only the container’s own service of a stack', async () => {
  const { host, state } = connectKomodo();

  await completeAction(host.updateContainer(JELLYFIN));

  const params = { stack: 'media-id', services: ['server'] };
  expect(state.executions).toEqual([
    { type: 'PullStack', params },
    { type: 'DeployStack', params },
  ]);
});

test('updates a deployment', async () => {
  const { host, state } = connectKomodo();

  await completeAction(host.updateContainer(CADDY));

  expect(state.executions).toEqual([{ type: 'Deploy', params: { deployment: 'caddy-id' } }]);
});

test('does not update a deployment that has an anonymous volume', async () => {
  const { host, state } = connectKomodo();
  state.containers.caddy.volumes = [ANONYMOUS_VOLUME];

  await expect(host.updateContainer(CADDY)).rejects.toMatchObject({ kind: 'rejected' });
  expect(state.executions).toEqual([]);
});

test.each([
  { isDestroyedFirst: false, blocker: undefined },
  { isDestroyedFirst: true, blocker: 'anonymousVolumes' },
])(
  'an anonymous volume gives the blocker $blocker when destroy_before_deploy is $isDestroyedFirst',
  async ({ isDestroyedFirst, blocker }) => {
    const { host, state } = connectKomodo();
    state.containers.jellyfin.volumes = [ANONYMOUS_VOLUME];
    state.stackConfig.destroy_before_deploy = isDestroyedFirst;

    expect(await host.listContainerUpdates()).toEqual([{ ...JELLYFIN, blocker }]);
  },
);

test('blocks the update of a container whose network another one uses', async () => {
  const { host, state } = connectKomodo();
  state.containers.caddy.network_mode = 'container:jellyfin-container-id';

  expect(await host.listContainerUpdates()).toEqual([{ ...JELLYFIN, blocker: 'sharedNetwork' }]);
});

test('blocks the update of the agent that would perform it', async () => {
  const { host, state } = connectKomodo();
  state.containers.jellyfin.image = 'ghcr.io/moghtech/komodo-periphery:2';

  expect(await host.listContainerUpdates()).toEqual([{ ...JELLYFIN, blocker: 'carriesConnection' }]);
});

test('does not deploy a stack whose pull was accepted and then failed', async () => {
  const { host, state } = connectKomodo();
  state.failingExecutionType = 'PullStack';

  await expect(completeAction(host.updateContainer(JELLYFIN))).rejects.toMatchObject({
    details: { reason: 'commandFailed' },
  });
  expect(state.executions).toHaveLength(1);
});

test('follows a log, with stdout and stderr merged by time', async () => {
  const { host, state } = connectKomodo();
  state.log = { stdout: '2027-01-09T10:00:02.0Z second\n', stderr: '2027-01-09T10:00:01.0Z first\n' };
  const { lines, closeStream } = followLog(host, JELLYFIN);
  await jest.advanceTimersByTimeAsync(1_000);

  state.log.stdout += '2027-01-09T10:00:03.0Z third\n';
  await jest.advanceTimersByTimeAsync(5_000);
  closeStream();

  expect(lines.map(({ text }) => text)).toEqual(['first', 'second', 'third']);
});
