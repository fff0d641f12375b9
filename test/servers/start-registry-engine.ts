import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import getPort from 'get-port';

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

  return {
    dockerHost: `unix://${socketPath}`,
    runDocker,
    async publishImage(repositoryName, { version, failure }) {
      const reference = `${registry.host}/${repositoryName}:latest`;
      const templateId = await runDocker(
        'create',
        BUSYBOX_IMAGE,
        ...(failure ? FAILING_COMMANDS[failure] : IDLE_COMMAND),
      );
      await runDocker(
        'commit',
        `--change=ENV VERSION=${version}`,
        `--change=VOLUME ${IMAGE_VOLUME_PATH}`,
        templateId,
        reference,
      );
      await runDocker('push', reference);
      // Only the registry keeps the image, so that the Engine has to pull it.
      await Promise.all([runDocker('rmi', reference), runDocker('rm', templateId)]);
      return reference;
    },
    async writeFile(containerName, path, text) {
      await runDocker('exec', containerName, '/bin/sh', '-c', 'printf %s "$1" > "$2"', 'sh', text, path);
    },
    async stop() {
      await Promise.all([stopDockerd(), registry.stop()]);
    },
  };
}
