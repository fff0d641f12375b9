import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { noop } from 'es-toolkit/function/noop';
import { once } from 'es-toolkit/function/once';
import getPort from 'get-port';

import { createEngineApi } from '../companion/run-container';
import { IMAGE_VOLUME_PATH, type TestEngine } from '../companion/test-engine';
import { createServerDirectory, startServerProcess } from './server-process';
import { BUSYBOX_IMAGE, type Dockerd, startDockerd } from './start-dockerd';

// Process 1 ignores SIGTERM unless it has a handler.
const IDLE_COMMAND = ['/bin/sh', '-c', 'trap "exit 0" TERM; busybox sleep 600 & wait'];
const FAILING_COMMANDS = { start: ['/bin/missing'], exit: ['/bin/sh', '-c', 'exit 1'] };

export type RegistryEngine = TestEngine & Pick<Dockerd, 'runDocker'>;

async function startRegistry(): Promise<{ host: string; stop: () => Promise<void> }> {
  const directory = await createServerDirectory('registry');
  const port = await getPort();
  const host = `127.0.0.1:${port}`;
  const configPath = join(directory, 'config.yml');
  const config = {
    version: '0.1',
    log: { level: 'error' },
    http: { addr: host },
    storage: { filesystem: { rootdirectory: directory } },
  };
  await writeFile(configPath, JSON.stringify(config));
  const { stop } = await startServerProcess({
    command: 'docker-registry',
    commandArguments: ['serve', configPath],
    port,
    directory,
  });
  return { host, stop };
}

/** Starts a real Engine and a registry on loopback. Also requires Debian's docker-registry. */
export async function startRegistryEngine(): Promise<RegistryEngine> {
  const registry = await startRegistry();
  const {
    socketPath,
    runDocker,
    stop: stopDockerd,
  } = await startDockerd().catch(async (error: unknown) => {
    await registry.stop();
    throw error;
  });

  const dockerHost = `unix://${socketPath}`;
  const api = createEngineApi({ dockerHost });
  const getTemplateId = once(() => runDocker('create', BUSYBOX_IMAGE, '/bin/sh'));

  return {
    dockerHost,
    runDocker,
    async publishImage(repositoryName, { version, failure }) {
      const repository = `${registry.host}/${repositoryName}`;
      await api.sendRequest({
        method: 'POST',
        path: '/commit',
        query: { container: await getTemplateId(), repo: repository, tag: 'latest' },
        json: {
          Cmd: failure ? FAILING_COMMANDS[failure] : IDLE_COMMAND,
          Env: [`VERSION=${version}`],
          Volumes: { [IMAGE_VOLUME_PATH]: {} },
        },
      });
      await api.streamBody({
        method: 'POST',
        path: `/images/${repository}/push`,
        query: { tag: 'latest' },
        // The Engine requires the header even for a registry without authentication.
        headers: { 'x-registry-auth': btoa('{}') },
        signal: new AbortController().signal,
        onChunk: noop,
      });
      // Only the registry keeps the image, so that the Engine has to pull it.
      await api.sendRequest({ method: 'DELETE', path: `/images/${repository}:latest` });
      return `${repository}:latest`;
    },
    async writeFile(containerName, path, text) {
      await runDocker('exec', containerName, '/bin/sh', '-c', 'printf %s "$1" > "$2"', 'sh', text, path);
    },
    async stop() {
      await Promise.all([stopDockerd(), registry.stop()]);
    },
  };
}
