import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { readContainerFile } from '@media-control/companion/docker/container-file';
import { inspectContainer } from '@media-control/companion/docker/inspection';
import { connectNetworks } from '@media-control/companion/updates/engine-commands';
import { discoverySchema } from '@media-control/companion-protocol/discovery';
import { type LiveEvent, liveEventSchema } from '@media-control/companion-protocol/events';
import { API_PATHS, getContainerEndpointPath } from '@media-control/companion-protocol/paths';
import { updateListSchema } from '@media-control/companion-protocol/updates';
import { volumeListSchema, volumeSizeListSchema } from '@media-control/companion-protocol/volumes';
import type { DockerApi } from '@media-control/services/adapters/docker/api';
import type { HttpClient } from '@media-control/services/http/http-client';

import type { CompanionControls } from '@dev/companion/companion-controls';
import { startLocalCompanion } from '@dev/companion/start-dev-companion';
import { createNodeHttpClient } from '@dev/node/node-adapter';

import { createServerGroup } from '../servers/server-group';
import { createServerDirectory } from '../servers/server-process';
import { waitUntil } from '../servers/wait-until';
import { createPairingRequest, fetchErrorCode, pairDevice, recordEvents, runUpdate } from './companion-client';
import { decodePairingCode } from './decode-pairing-code';
import { createEngineApi, runContainer, runRadarrContainer } from './run-container';
import { IMAGE_VOLUME_PATH, type TestEngine } from './test-engine';

const MAIN_PATH = join(__dirname, '../../companion/src/main.ts');
const VOLUME_PATHS = ['/named', '/anonymous', '/anonymous-mount', IMAGE_VOLUME_PATH];

function findPushedState(events: LiveEvent[], containerName: string): string | undefined {
  const { inventory } = events.findLast((event) => event.type === 'inventory') ?? {};
  return inventory?.containers.find(({ name }) => name === containerName)?.state;
}

/** What the companion does on any Engine, over HTTPS with a pinned certificate. */
export function defineCompanionTests(startEngine: () => Promise<TestEngine>, verificationDurationMs: number): void {
  const { addServer, stopServers } = createServerGroup();
  let directory: string;
  let engine: TestEngine;
  let api: DockerApi;
  let companion: CompanionControls;
  let owner: HttpClient;

  beforeAll(async () => {
    directory = await createServerDirectory('companion');
    engine = await addServer(startEngine());
    api = createEngineApi(engine);
    const databasePath = join(directory, 'companion.sqlite');
    companion = await addServer(startLocalCompanion(engine.dockerHost, { databasePath, verificationDurationMs }));
    owner = (await pairDevice(await companion.createPairingCode())).http;
  });

  afterAll(async () => {
    await stopServers();
    await rm(directory, { recursive: true });
  });

  async function runCommand(...commandArguments: string[]): Promise<void> {
    const env = {
      ...process.env,
      COMPANION_DATABASE: join(directory, 'companion.sqlite'),
      DOCKER_HOST: engine.dockerHost,
    };
    await promisify(execFile)(process.execPath, ['--import=tsx', MAIN_PATH, ...commandArguments], { env });
  }

  /** The container has a file in each kind of volume, a fixed address on one network and an alias on another. */
  async function runStatefulContainer(name: string, subnetPrefix: string): Promise<string> {
    const IPAM = { Config: [{ Subnet: `${subnetPrefix}.0/24` }] };
    await api.sendRequest({ method: 'POST', path: '/networks/create', json: { Name: `${name}-front`, IPAM } });
    await api.sendRequest({ method: 'POST', path: '/networks/create', json: { Name: `${name}-back` } });
    const containerId = await runContainer(engine, name, {
      Env: ['TZ=Europe/Paris'],
      Labels: { 'com.docker.compose.project': 'media' },
      Volumes: { '/anonymous': {} },
      HostConfig: {
        NetworkMode: `${name}-front`,
        RestartPolicy: { Name: 'unless-stopped' },
        Binds: [`${name}-data:/named`],
        Mounts: [{ Type: 'volume', Target: '/anonymous-mount' }],
      },
      NetworkingConfig: {
        EndpointsConfig: { [`${name}-front`]: { IPAMConfig: { IPv4Address: `${subnetPrefix}.7` } } },
      },
    });
    await connectNetworks(api, containerId, [{ networkName: `${name}-back`, settings: { Aliases: ['backend'] } }]);
    await Promise.all(VOLUME_PATHS.map((path) => engine.writeFile(name, `${path}/data.txt`, `data in ${path}`)));
    return containerId;
  }

  function defineStateTests(name: string, subnetPrefix: string): void {
    test.each(VOLUME_PATHS)('keeps the data in the volume at %s', async (path) => {
      expect(await readContainerFile(api, name, `${path}/data.txt`)).toBe(`data in ${path}`);
    });

    test('keeps the fixed address and the alias', async () => {
      expect((await inspectContainer(api, name)).NetworkSettings.Networks).toMatchObject({
        [`${name}-front`]: { IPAMConfig: { IPv4Address: `${subnetPrefix}.7` } },
        [`${name}-back`]: { Aliases: expect.arrayContaining(['backend']) },
      });
    });

    test('leaves one container, which is running', async () => {
      const containers = (await api.listContainers()).filter(({ Names }) => Names[0]?.startsWith(name));

      expect(containers).toMatchObject([{ Names: [name], State: 'running' }]);
    });
  }

  describe('a successful update', () => {
    beforeAll(async () => {
      await runStatefulContainer('updated', '10.61.0');
      await engine.publishImage('updated', { version: 2 });
      await runUpdate(owner, 'updated');
    });

    test("takes the new image's defaults and keeps the owner's configuration", async () => {
      expect(await inspectContainer(api, 'updated')).toMatchObject({
        Config: {
          Env: expect.arrayContaining(['VERSION=2', 'TZ=Europe/Paris']),
          Labels: { 'com.docker.compose.project': 'media' },
        },
        HostConfig: { RestartPolicy: { Name: 'unless-stopped' } },
      });
    });

    defineStateTests('updated', '10.61.0');
  });

  describe.each([
    { failure: 'exit', name: 'exits', subnetPrefix: '10.62.0' },
    { failure: 'start', name: 'never-starts', subnetPrefix: '10.63.0' },
  ] as const)('an update to an image that $name', ({ failure, name, subnetPrefix }) => {
    let oldContainerId: string;
    let jobStatus: string;

    beforeAll(async () => {
      oldContainerId = await runStatefulContainer(name, subnetPrefix);
      await engine.publishImage(name, { version: 2, failure });
      jobStatus = (await runUpdate(owner, name)).status;
    });

    test('restores the old container', async () => {
      expect(jobStatus).toBe('rolledBack');
      expect((await inspectContainer(api, name)).Id).toBe(oldContainerId);
    });

    defineStateTests(name, subnetPrefix);
  });

  test('lists a container whose registry has a newer image', async () => {
    const containerId = await runContainer(engine, 'outdated');
    await engine.publishImage('outdated', { version: 2 });

    const { updates } = await owner.requestJson(updateListSchema, { path: API_PATHS.updates });

    expect(updates).toContainEqual({ environmentId: 'local', containerId });
  });

  test('discovers a service with its address and API key', async () => {
    await runRadarrContainer(engine, { port: 7900, apiKey: 'radarr-key' });

    const { services } = await owner.requestJson(discoverySchema, { path: API_PATHS.services });

    expect(services).toMatchObject([{ type: 'radarr', url: 'http://127.0.0.1:7900', apiKey: 'radarr-key' }]);
  });

  test('lists a volume with its container and size', async () => {
    await runContainer(engine, 'writer', { HostConfig: { NetworkMode: 'none', Binds: ['notes:/notes'] } });
    await engine.writeFile('writer', '/notes/note.txt', '12345');

    const { volumes } = await owner.requestJson(volumeListSchema, { path: API_PATHS.volumes });
    const { sizes } = await owner.requestJson(volumeSizeListSchema, { path: API_PATHS.volumeSizes });

    expect(volumes).toContainEqual(
      expect.objectContaining({ name: 'notes', isAnonymous: false, containerNames: ['writer'] }),
    );
    expect(sizes).toContainEqual({ name: 'notes', sizeBytes: 5 });
  });

  test('pushes the state of a container that a device stops', async () => {
    await runContainer(engine, 'stoppable');
    const { events, close } = recordEvents(owner, API_PATHS.events, liveEventSchema);
    await waitUntil(() => findPushedState(events, 'stoppable') === 'running');

    await owner.sendRequest({ method: 'POST', path: getContainerEndpointPath('stoppable', 'stop') });
    await waitUntil(() => findPushedState(events, 'stoppable') !== 'running');
    close();

    expect(findPushedState(events, 'stoppable')).toBe('stopped');
  });

  test('a read-only device cannot stop a container', async () => {
    await runContainer(engine, 'protected');
    const { http } = await pairDevice(await companion.createPairingCode({ permissions: ['view'] }));

    const errorCode = await fetchErrorCode(http, {
      method: 'POST',
      path: getContainerEndpointPath('protected', 'stop'),
    });

    expect(errorCode).toBe('permissionMissing');
    expect((await inspectContainer(api, 'protected')).State.Running).toBe(true);
  });

  test('a device that the command line revokes loses its open stream', async () => {
    const { http, device } = await pairDevice(await companion.createPairingCode());
    const { events, ended } = recordEvents(http, API_PATHS.events, liveEventSchema);
    await waitUntil(() => events.length > 0);

    await runCommand('revoke', device.id);

    await expect(ended).resolves.toBeUndefined();
    expect(await fetchErrorCode(http, { path: API_PATHS.events })).toBe('unauthorised');
  });

  test('a pairing code works once', async () => {
    const codeText = await companion.createPairingCode();
    const code = decodePairingCode(codeText);
    await pairDevice(codeText);

    expect(await fetchErrorCode(createNodeHttpClient(code), createPairingRequest(code.token))).toBe('pairingTokenUsed');
  });
}
