import {
  addContainer,
  type ContainerOptions,
  createEngineState,
  publishImage,
} from '@dev/fake-services/docker/engine-state';
import { type ConnectionOptions, connectFakeServer, overrideResponse } from '@test/adapters/connect-fake-server';
import { fetchContainer, followLog, getContainerHost } from '@test/adapters/container-hosts';
import { createFakePortainer } from '@test/fakes/fake-portainer';

import { portainerDefinition } from './definition';

const ANONYMOUS_VOLUME = { Type: 'volume', Name: 'f'.repeat(64), Destination: '/data' } as const;

/** Connects to a Portainer whose container "web" has an update. */
function connectPortainer(containerOptions: Partial<ContainerOptions> = {}, options?: ConnectionOptions) {
  const engine = createEngineState();
  const container = addContainer(engine, { name: 'web', ...containerOptions });
  publishImage(engine, container.config.Image);
  const server = createFakePortainer(engine);
  const connection = connectFakeServer(portainerDefinition, server, options);
  const reference = { environmentId: '3', containerId: container.id };
  return { ...connection, engine, server, container, reference, host: getContainerHost(connection.adapter) };
}

test('identifies the instance without sending the key', async () => {
  const { http, requests } = connectPortainer();

  expect(await portainerDefinition.probeIdentity(http)).toEqual({ instanceId: 'portainer-instance' });
  expect(requests[0]?.headers).not.toHaveProperty('x-api-key');
});

test('reports the version', async () => {
  expect(await connectPortainer().adapter.testConnection()).toEqual({ version: '2.45.0' });
});

test('reports a wrong key as unauthorised', async () => {
  const { adapter } = connectPortainer({}, { credentials: { apiKey: 'wrong' } });

  await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
});

test('lists the Docker environments and their containers', async () => {
  expect(await connectPortainer().host.listContainers()).toMatchObject({
    environments: [
      { id: '3', name: 'atlas', isReachable: true },
      { id: '5', name: 'garage', isReachable: false },
    ],
    containers: [{ name: 'web', environmentId: '3', allowedActions: ['start', 'stop', 'restart', 'update'] }],
  });
});

test('keeps the other containers when one environment fails', async () => {
  const { host, server } = connectPortainer();
  server.endpoints.push({ Id: 6, Name: 'attic', Type: 2, Status: 1 });

  const { environments, containers } = await host.listContainers();

  expect(environments).toContainEqual({ id: '6', name: 'attic', isReachable: false });
  expect(containers).toHaveLength(1);
});

test('allows only the actions of the user’s role in the environment', async () => {
  const user = { Role: 2, EndpointAuthorizations: { 3: { DockerContainerList: true, DockerContainerRestart: true } } };
  const { host } = connectPortainer({}, { overrides: overrideResponse('/api/users/me', user) });

  expect((await fetchContainer(host, 'web')).allowedActions).toEqual(['restart']);
});

test.each([
  { method: 'startContainer', status: 'exited', expectedStatus: 'running' },
  { method: 'stopContainer', status: 'running', expectedStatus: 'exited' },
  { method: 'restartContainer', status: 'exited', expectedStatus: 'running' },
] as const)('sends $method to the environment’s Engine', async ({ method, status, expectedStatus }) => {
  const { host, reference, container } = connectPortainer({ status });

  await host[method](reference);

  expect(container.status).toBe(expectedStatus);
});

test('reports a denied action as forbidden', async () => {
  const overrides = overrideResponse(
    '/api/endpoints/3/docker/:version/containers/:id/stop',
    { message: 'access denied' },
    403,
  );
  const { host, reference } = connectPortainer({}, { overrides });

  await expect(host.stopContainer(reference)).rejects.toMatchObject({ kind: 'forbidden' });
});

test('reads stats', async () => {
  const { host, reference } = connectPortainer({ memoryBytes: 5_000 });

  expect(await host.listContainerStats({ containers: [reference] })).toMatchObject([
    { ...reference, memoryBytes: 5_000 },
  ]);
});

test('reads a log', async () => {
  const { host, reference } = connectPortainer({
    status: 'exited',
    startupOutput: [{ source: 'stdout', text: 'Ready' }],
  });
  const { lines, completion } = followLog(host, reference);

  await completion;

  expect(lines).toMatchObject([{ text: 'Ready' }]);
});

test('offers an update of a container whose volumes are named', async () => {
  const { host, reference } = connectPortainer({
    mounts: [
      { Type: 'volume', Name: 'config', Destination: '/config' },
      { Type: 'volume', Name: 'cache', Destination: '/cache' },
    ],
    hostConfig: { Binds: ['config:/config:rw'], Mounts: [{ Type: 'volume', Source: 'cache', Target: '/cache' }] },
  });

  expect(await host.listContainerUpdates()).toEqual([reference]);
});

test('updates a container to the newest image', async () => {
  const { host, reference } = connectPortainer();

  await host.updateContainer(reference);

  expect(await host.listContainerUpdates()).toEqual([]);
});

test.each<[string, Partial<ContainerOptions>]>([
  ['anonymousVolumes', { mounts: [ANONYMOUS_VOLUME] }],
  ['autoRemove', { hostConfig: { AutoRemove: true } }],
  ['orchestrated', { labels: { 'com.docker.swarm.task.id': 'task-1' } }],
  ['carriesConnection', { image: 'portainer/portainer-ce:lts' }],
])('reports the update blocker %s', async (blocker, containerOptions) => {
  expect(await connectPortainer(containerOptions).host.listContainerUpdates()).toMatchObject([{ blocker }]);
});

test('blocks the update of a container whose network another one uses', async () => {
  const { host, engine, container } = connectPortainer();
  addContainer(engine, { name: 'client', hostConfig: { NetworkMode: `container:${container.id}` } });

  expect(await host.listContainerUpdates()).toMatchObject([{ blocker: 'sharedNetwork' }]);
});

test('refuses to recreate a container with an anonymous volume', async () => {
  const { host, reference, container } = connectPortainer({ mounts: [ANONYMOUS_VOLUME] });

  await expect(host.updateContainer(reference)).rejects.toMatchObject({ kind: 'rejected' });
  expect(container.id).toBe(reference.containerId);
});
