import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';

import { getRequestListener } from '@hono/node-server';
import { invariant } from 'es-toolkit/util/invariant';

import { createDockerApp } from '@dev/fake-services/docker/docker-app';
import {
  createEngineState,
  type EngineState,
  findContainer,
  publishImage,
} from '@dev/fake-services/docker/engine-state';
import { writeContainerFile } from '@dev/fake-services/docker/volumes';

import { createServerDirectory } from '../servers/server-process';
import { IMAGE_VOLUME_PATH, type TestEngine } from './test-engine';

/** Serves an empty fake Engine on a Unix socket. */
export async function startFakeEngine(): Promise<TestEngine & { state: EngineState }> {
  const state = createEngineState();
  const directory = await createServerDirectory('engine');
  const socketPath = join(directory, 'docker.sock');
  const handleRequest = getRequestListener(createDockerApp(state).fetch, { overrideGlobalObjects: false });
  const server = createServer((incoming, outgoing) => void handleRequest(incoming, outgoing));
  await once(server.listen(socketPath), 'listening');

  return {
    state,
    dockerHost: `unix://${socketPath}`,
    async publishImage(repositoryName, { version, failure }) {
      const reference = `registry.test:5000/${repositoryName}:latest`;
      publishImage(state, reference, {
        failure,
        config: { Env: [`VERSION=${version}`], Volumes: { [IMAGE_VOLUME_PATH]: {} } },
      });
      return reference;
    },
    async writeFile(containerName, path, text) {
      const container = findContainer(state, containerName);
      invariant(container, `No container has the name ${containerName}`);
      writeContainerFile(state, container, path, text);
    },
    async stop() {
      server.close();
      server.closeAllConnections();
      await rm(directory, { recursive: true, force: true });
    },
  };
}
