import { connectEngine } from '@media-control/companion/docker/engine';
import { createEngineTransport } from '@media-control/companion/docker/engine-transport';
import { createContainer, pullImage, startContainer } from '@media-control/companion/updates/engine-commands';
import type { DockerApi } from '@media-control/services/adapters/docker/api';

import type { TestEngine } from './test-engine';

export function createEngineApi({ dockerHost }: Pick<TestEngine, 'dockerHost'>): DockerApi {
  return connectEngine(createEngineTransport(dockerHost)).api;
}

/** Publishes version 1 of the image `name`, runs a container of that name, and returns its id. */
export async function runContainer(engine: TestEngine, name: string, creationRequest: object = {}): Promise<string> {
  const api = createEngineApi(engine);
  const reference = await engine.publishImage(name, { version: 1 });
  await pullImage(api, reference, new AbortController().signal);
  const containerId = await createContainer(api, name, {
    Image: reference,
    HostConfig: { NetworkMode: 'none' },
    ...creationRequest,
  });
  await startContainer(api, containerId);
  return containerId;
}

/** Runs a container that the companion discovers as a Radarr on `port` of the host's network. */
export async function runRadarrContainer(
  engine: TestEngine,
  { port, apiKey }: { port: number; apiKey: string },
): Promise<void> {
  await runContainer(engine, 'radarr', { HostConfig: { NetworkMode: 'host', Binds: ['radarr-config:/config'] } });
  await engine.writeFile(
    'radarr',
    '/config/config.xml',
    `<Config><Port>${port}</Port><ApiKey>${apiKey}</ApiKey></Config>`,
  );
}
