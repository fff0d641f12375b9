import { Hono } from 'hono';

import { createDockerApp, type EngineRelease } from '@dev/fake-services/docker/docker-app';
import { addContainer, appendLog, createEngineState, publishImage } from '@dev/fake-services/docker/engine-state';
import { connectFakeServer, overrideResponse } from '@test/adapters/connect-fake-server';
import { fetchContainer, fetchReference, followLog, getContainerHost } from '@test/adapters/container-hosts';
import { defineEngineTests, STDERR_TEXT, STDOUT_TEXT } from '@test/adapters/docker-engine-suite';
import { waitUntil } from '@test/servers/wait-until';

import { dockerDefinition, podmanDefinition } from './definition';

function connectEngine({ release, overrides }: { release?: EngineRelease; overrides?: Hono } = {}) {
  const state = createEngineState();
  const server = { type: 'docker', app: createDockerApp(state, release), credentials: {} };
  const connection = connectFakeServer(dockerDefinition, server, { overrides });
  return { ...connection, state, host: getContainerHost(connection.adapter) };
}

function createSocketProxyRule(method: string | string[], path: string): Hono {
  const routes = new Hono();
  routes.on([method].flat(), path, (context) =>
    context.html('<html><body><h1>403 Forbidden</h1>\nRequest forbidden by administrative rules.\n</body></html>', 403),
  );
  return routes;
}

describe('the fake Docker Engine', () => {
  const { state, host } = connectEngine();

  defineEngineTests(() => ({
    host,
    runContainer: async (options) =>
      addContainer(state, {
        ...options,
        startupOutput: [
          { source: 'stdout', text: STDOUT_TEXT },
          { source: 'stderr', text: STDERR_TEXT },
        ],
      }),
  }));
});

test.each([
  { minMinorVersion: 12, maxMinorVersion: 41 },
  { minMinorVersion: 44, maxMinorVersion: 52 },
  { minMinorVersion: 50, maxMinorVersion: 60 },
])('negotiates a version from 1.$minMinorVersion to 1.$maxMinorVersion', async (range) => {
  const { adapter } = connectEngine({ release: { version: '29.1.0', ...range } });

  expect(await adapter.testConnection()).toEqual({ version: '29.1.0' });
});

test('does not identify another product as an Engine', async () => {
  const { http } = connectEngine({ overrides: overrideResponse('/version', { version: '2.4.0' }) });

  await expect(dockerDefinition.probeIdentity(http)).rejects.toMatchObject({ kind: 'invalidResponse' });
});

test.each([true, false])('reports isOutOfMemory=%s for exit code 137', async (isOomKilled) => {
  const { state, host } = connectEngine();
  addContainer(state, { name: 'web', status: 'exited', exitCode: 137, isOomKilled });

  expect(await fetchContainer(host, 'web')).toMatchObject({ exitCode: 137, isOutOfMemory: isOomKilled });
});

test('lists each published port once', async () => {
  const { state, host } = connectEngine();
  const port = { PrivatePort: 80, PublicPort: 8080, Type: 'tcp' } as const;
  addContainer(state, {
    name: 'web',
    ports: [
      { ...port, IP: '0.0.0.0' },
      { ...port, IP: '::' },
      { PrivatePort: 9000, Type: 'tcp' },
    ],
  });

  expect((await fetchContainer(host, 'web')).ports).toEqual([{ hostPort: 8080, containerPort: 80, protocol: 'tcp' }]);
});

test('resumes a paused container on a start', async () => {
  const { state, host } = connectEngine();
  const container = addContainer(state, { name: 'web', status: 'paused' });

  await host.startContainer(await fetchReference(host, 'web'));

  expect(container.status).toBe('running');
});

test('measures CPU in cores and memory without the page cache', async () => {
  const { state, host } = connectEngine();
  addContainer(state, { name: 'web', cpuPercent: 250, memoryBytes: 5_000_000 });

  const stats = await host.listContainerStats({ containers: [await fetchReference(host, 'web')] });

  expect(stats).toMatchObject([{ cpuPercent: 250, memoryBytes: 5_000_000 }]);
});

test('delivers a line that is written while the log is followed', async () => {
  const { state, host } = connectEngine();
  const container = addContainer(state, { name: 'web' });
  const { lines } = followLog(host, await fetchReference(host, 'web'));
  await waitUntil(() => state.listeners.size);

  appendLog(state, container, { source: 'stdout', text: 'Later' });

  expect(await waitUntil(() => lines[0])).toMatchObject({ text: 'Later' });
});

describe('behind a socket proxy', () => {
  test('fails the connection test when containers are not allowed', async () => {
    const { adapter } = connectEngine({ overrides: createSocketProxyRule('GET', '/:version/containers/*') });

    await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'forbidden' });
  });

  test('allows no action when POST is not allowed', async () => {
    const { state, host } = connectEngine({ overrides: createSocketProxyRule(['POST', 'OPTIONS'], '*') });
    addContainer(state, { name: 'web' });

    expect((await fetchContainer(host, 'web')).allowedActions).toEqual([]);
  });

  test('allows the actions whose paths are not refused', async () => {
    const overrides = createSocketProxyRule(['POST', 'OPTIONS'], '/:version/containers/:id/start');
    const { state, host } = connectEngine({ overrides });
    addContainer(state, { name: 'web' });

    expect((await fetchContainer(host, 'web')).allowedActions).toEqual(['stop', 'restart']);
  });

  test('sends no POST to list the containers', async () => {
    const { host, requests } = connectEngine();

    await host.listContainers();

    expect(requests.map(({ method }) => method)).not.toContain('POST');
  });
});

describe('update detection', () => {
  const image = 'ghcr.io/example/web:2';

  test('reports a newer image, which a bare Engine cannot apply', async () => {
    const { state, host } = connectEngine();
    const { id } = addContainer(state, { name: 'web', image });
    addContainer(state, { name: 'current' });
    publishImage(state, image);

    expect(await host.listContainerUpdates()).toEqual([
      { environmentId: 'local', containerId: id, blocker: 'noManager' },
    ]);
  });

  test('queries the registry once per image', async () => {
    const { state, host, requests } = connectEngine();
    addContainer(state, { name: 'web-1', image });
    addContainer(state, { name: 'web-2', image });

    await host.listContainerUpdates();
    await host.listContainerUpdates();

    expect(requests.filter(({ url }) => url.includes('/distribution/'))).toHaveLength(1);
  });

  test('skips an image that is pinned by digest', async () => {
    const { state, host } = connectEngine();
    addContainer(state, { name: 'web', image: 'web@sha256:0a1b' });
    publishImage(state, 'web@sha256:0a1b');

    expect(await host.listContainerUpdates()).toEqual([]);
  });

  test('skips an image that was built locally', async () => {
    const { state, host } = connectEngine();
    state.images.push({ id: 'sha256:0a1b', reference: image });
    addContainer(state, { name: 'web', image, imageId: 'sha256:0a1b' });
    publishImage(state, image);

    expect(await host.listContainerUpdates()).toEqual([]);
  });

  test('skips an image whose registry answers 401', async () => {
    const { state, host } = connectEngine();
    addContainer(state, { name: 'web', image });
    state.registryDigests.clear();

    expect(await host.listContainerUpdates()).toEqual([]);
  });

  test('finds none on Podman, which lacks the distribution route', async () => {
    const state = createEngineState();
    addContainer(state, { name: 'web', image });
    publishImage(state, image);
    const overrides = overrideResponse('/:version/distribution/*', { message: 'Not Found' }, 404);
    const { adapter } = connectFakeServer(
      podmanDefinition,
      { app: createDockerApp(state), credentials: {} },
      { overrides },
    );

    expect(await getContainerHost(adapter).listContainerUpdates()).toEqual([]);
  });
});
