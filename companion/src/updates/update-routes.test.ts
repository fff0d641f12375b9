import { getContainerEndpointPath } from '@media-control/companion-protocol/paths';
import type { HttpTransport } from '@media-control/services/http/http-transport';
import { noop } from 'es-toolkit/function/noop';

import { createInProcessTransport } from '@dev/companion/in-process-companion';
import {
  addContainer,
  type ContainerOptions,
  type ImageContent,
  publishImage,
} from '@dev/fake-services/docker/engine-state';
import { createFakeStack, type FakeStack } from '@dev/fake-services/fake-stack';
import {
  createUpdateRequest,
  fetchErrorCode,
  runUpdate,
  startUpdate,
  waitForJob,
} from '@test/companion/companion-client';
import { createCompanionFixture } from '@test/companion/in-process-fixture';
import { waitUntil } from '@test/servers/wait-until';

import type { CompanionOptions } from '../companion';
import { IN_MEMORY_PATH, openDatabase } from '../database/database';
import { connectEngine } from '../docker/engine';
import { CONNECTION_LABEL } from './update-checker';
import { createJobRecord, type JobRecord, saveJobRecord } from './update-jobs';

const IMAGE = 'example/web:latest';

let stack: FakeStack;

beforeEach(() => {
  stack = createFakeStack();
  stack.dockerEngine.containers = [];
});

function addOutdatedContainer(options: Partial<ContainerOptions> = {}, newImage?: ImageContent) {
  const container = addContainer(stack.dockerEngine, { name: 'web', image: IMAGE, ...options });
  publishImage(stack.dockerEngine, IMAGE, newImage);
  return container;
}

async function connectOwner(options: Partial<CompanionOptions> = {}) {
  const { addDevice, companion } = await createCompanionFixture({ stack, ...options });
  return { companion, ...(await addDevice()) };
}

/** Starts an update of "web" and holds it at the creation of the new container until `resumeUpdate` is called. */
async function startPausedUpdate() {
  const transport = createInProcessTransport(stack.services.docker.app);
  let resumeUpdate = noop;
  const pausingTransport: HttpTransport = async (request) => {
    if (request.url.includes('/containers/create')) {
      await new Promise<void>((resolve) => (resumeUpdate = resolve));
    }
    return transport(request);
  };
  const owner = await connectOwner({ engine: connectEngine(pausingTransport) });
  await startUpdate(owner.http, 'web');
  await waitUntil(() => resumeUpdate !== noop);
  return { ...owner, resumeUpdate };
}

/** Loses the response to the request for `path`, and refuses the next `refusalCount` requests. */
function connectInterruptedEngine(path: string, refusalCount: number) {
  const transport = createInProcessTransport(stack.services.docker.app);
  let pendingRefusalCount = 0;
  return connectEngine(async (request) => {
    if (pendingRefusalCount > 0) {
      pendingRefusalCount -= 1;
      throw new Error('ECONNREFUSED');
    }
    const response = await transport(request);
    if (request.url.includes(path)) {
      pendingRefusalCount = refusalCount;
      throw new Error('ECONNRESET');
    }
    return response;
  });
}

/** Starts a companion whose database has a job that had replaced "web" when its process was killed. */
async function recoverJob(status: JobRecord['status']) {
  const oldContainer = addOutdatedContainer({ id: 'old-id', status: 'exited', networks: {} });
  const details = await connectEngine(createInProcessTransport(stack.services.docker.app)).api.inspectContainer('web');
  oldContainer.name = 'web-old';
  addContainer(stack.dockerEngine, { id: 'new-id', name: 'web', image: IMAGE });

  const database = await openDatabase(IN_MEMORY_PATH);
  const restorePoint = { wasRunning: true, attachments: [{ networkName: 'bridge', settings: { Aliases: [] } }] };
  const job = { ...createJobRecord(details, 0), status, restorePoint, newContainerId: 'new-id' };
  await saveJobRecord(database, job);
  return waitForJob((await connectOwner({ database })).http, job.id);
}

test('does not stop the container when the pull fails inside a 200 response', async () => {
  const container = addOutdatedContainer({ statusChangedAtMs: 0 }, { failure: 'pull' });

  const job = await runUpdate((await connectOwner()).http, 'web');

  expect(job).toMatchObject({ status: 'failed', errorMessage: 'no space left on device' });
  expect(container.statusChangedAtMs).toBe(0);
});

test('rolls back when the new container is unhealthy', async () => {
  const { id } = addOutdatedContainer({}, { failure: 'unhealthy' });

  const job = await runUpdate((await connectOwner()).http, 'web');

  expect(job).toMatchObject({ status: 'rolledBack', errorMessage: 'The new container failed its health check' });
  expect(stack.dockerEngine.containers).toMatchObject([{ id, name: 'web', status: 'running' }]);
});

test('reports a rollback in which the old container does not start', async () => {
  publishImage(stack.dockerEngine, IMAGE, { failure: 'start' });
  addOutdatedContainer({}, { failure: 'exit' });

  expect((await runUpdate((await connectOwner()).http, 'web')).status).toBe('rollbackFailed');
});

test('rolls back when the response to the creation is lost', async () => {
  const { id } = addOutdatedContainer();
  const { http } = await connectOwner({ engine: connectInterruptedEngine('/containers/create', 0) });

  await runUpdate(http, 'web');

  expect(stack.dockerEngine.containers).toMatchObject([{ id, name: 'web', status: 'running' }]);
});

test('rolls back once a restarting Engine is reachable again', async () => {
  const { id } = addOutdatedContainer();
  const { http } = await connectOwner({ engine: connectInterruptedEngine('/disconnect', 1) });

  await runUpdate(http, 'web');

  expect(stack.dockerEngine.containers).toMatchObject([{ id, name: 'web', status: 'running' }]);
});

test('keeps an old container that has never run when the update fails before the rename', async () => {
  const { id } = addOutdatedContainer({ status: 'created' });
  const { http } = await connectOwner({ engine: connectInterruptedEngine('/stop', 0) });

  const job = await runUpdate(http, 'web');

  expect(job.status).toBe('rolledBack');
  expect(stack.dockerEngine.containers).toMatchObject([{ id, name: 'web' }]);
});

test('leaves a stopped container stopped', async () => {
  const { imageId } = addOutdatedContainer({ status: 'exited' });

  await runUpdate((await connectOwner()).http, 'web');

  expect(stack.dockerEngine.containers).toMatchObject([
    { status: 'created', imageId: expect.not.stringContaining(imageId) },
  ]);
});

test('does not recreate a container that has the newest image', async () => {
  const { id } = addContainer(stack.dockerEngine, { name: 'web', image: IMAGE });

  const job = await runUpdate((await connectOwner()).http, 'web');

  expect(job.status).toBe('succeeded');
  expect(stack.dockerEngine.containers).toMatchObject([{ id }]);
});

test.each<[string, Partial<ContainerOptions>]>([
  ['is removed when it stops', { hostConfig: { AutoRemove: true } }],
  ['is a Swarm task', { labels: { 'com.docker.swarm.task.id': 'task-id' } }],
  ['shares its network', { id: 'vpn-id' }],
  ['has the connection label', { labels: { [CONNECTION_LABEL]: 'true' } }],
  ['runs the companion', { id: '0123456789abcdef' }],
  ['is the socket proxy', { labels: { 'com.docker.compose.service': 'socket-proxy' } }],
  ['is pinned by digest', { image: 'example/web@sha256:0a1b' }],
  ['was built locally', { imageId: 'sha256:local' }],
])('refuses to update a container that %s', async (_description, options) => {
  stack.dockerEngine.images.push({ id: 'sha256:local', reference: IMAGE });
  addContainer(stack.dockerEngine, { name: 'torrents', hostConfig: { NetworkMode: 'container:vpn-id' } });
  addOutdatedContainer(options);
  const { http } = await connectOwner({ ownHostname: '0123456789ab', engineHostname: 'socket-proxy' });

  expect(await fetchErrorCode(http, createUpdateRequest('web'))).toBe('updateBlocked');
});

test.each(['update', 'start'] as const)('refuses to %s a container during its update', async (endpoint) => {
  const { id } = addOutdatedContainer();
  const { http, resumeUpdate } = await startPausedUpdate();

  const errorCode = await fetchErrorCode(http, { method: 'POST', path: getContainerEndpointPath(id, endpoint) });
  resumeUpdate();

  expect(errorCode).toBe('updateInProgress');
});

test('finishes an update during a shutdown, after its device has gone', async () => {
  const { id } = addOutdatedContainer();
  const { companion, device, resumeUpdate } = await startPausedUpdate();
  await companion.revokeDevice(device.id);

  const shutdown = companion.stop();
  resumeUpdate();
  await shutdown;

  expect(stack.dockerEngine.containers).toMatchObject([
    { name: 'web', status: 'running', id: expect.not.stringContaining(id) },
  ]);
});

test.each([
  { status: 'recreating', expectedStatus: 'rolledBack', expectedId: 'old-id' },
  { status: 'verifying', expectedStatus: 'succeeded', expectedId: 'new-id' },
] as const)(
  'ends a job that was killed while $status as $expectedStatus',
  async ({ status, expectedStatus, expectedId }) => {
    const job = await recoverJob(status);

    expect(job.status).toBe(expectedStatus);
    expect(stack.dockerEngine.containers).toMatchObject([
      { id: expectedId, name: 'web', status: 'running', networks: { bridge: {} } },
    ]);
  },
);
