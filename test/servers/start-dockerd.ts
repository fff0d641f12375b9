import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import getPort from 'get-port';

import { createServerDirectory, startServerProcess } from './server-process';

const runCommand = promisify(execFile);

/** The only image of a new daemon. It has BusyBox's shell and applets. */
export const BUSYBOX_IMAGE = 'busybox:test';

export interface Dockerd {
  url: string;
  socketPath: string;
  /** Runs the `docker` command against this daemon and returns its output. */
  runDocker: (...commandArguments: string[]) => Promise<string>;
  stop: () => Promise<void>;
}

async function createBusyboxArchive(directory: string): Promise<string> {
  const rootDirectory = join(directory, 'rootfs');
  const archivePath = join(directory, 'rootfs.tar');
  await mkdir(join(rootDirectory, 'bin'), { recursive: true });
  await copyFile('/bin/busybox', join(rootDirectory, 'bin/busybox'));
  await symlink('busybox', join(rootDirectory, 'bin/sh'));
  await runCommand('tar', ['-cf', archivePath, '-C', rootDirectory, '.']);
  return archivePath;
}

/** Starts a private daemon without a bridge network. Requires root and Debian's docker.io and busybox-static. */
export async function startDockerd(): Promise<Dockerd> {
  const directory = await createServerDirectory('dockerd');
  const port = await getPort();
  const url = `http://127.0.0.1:${port}`;
  const socketPath = join(directory, 'docker.sock');
  await writeFile(join(directory, 'daemon.json'), '{}');

  const daemon = await startServerProcess({
    command: 'dockerd',
    commandArguments: [
      `--config-file=${join(directory, 'daemon.json')}`,
      `--host=unix://${socketPath}`,
      `--host=tcp://127.0.0.1:${port}`,
      `--data-root=${join(directory, 'data')}`,
      `--exec-root=${join(directory, 'exec')}`,
      `--pidfile=${join(directory, 'pid')}`,
      '--bridge=none',
      '--iptables=false',
      '--ip-forward=false',
      '--ip-masq=false',
    ],
    port,
    directory,
    // The port opens before the daemon has initialised.
    isReady: () =>
      fetch(`${url}/_ping`).then(
        ({ ok }) => ok,
        () => false,
      ),
    // A killed daemon would leave containerd and the containers running.
    stopSignal: 'SIGTERM',
  });

  async function stopDockerd(): Promise<void> {
    // The daemon mounts this for the first container on the host's network and never unmounts it.
    const hostNamespacePath = join(directory, 'exec/netns/default');
    try {
      if (existsSync(hostNamespacePath)) {
        await runCommand('umount', ['--lazy', hostNamespacePath]);
      }
    } finally {
      await daemon.stop();
    }
  }

  async function runDocker(...commandArguments: string[]): Promise<string> {
    const { stdout } = await runCommand('docker', [
      `--config=${directory}`,
      `--host=unix://${socketPath}`,
      ...commandArguments,
    ]);
    return stdout.trim();
  }

  try {
    await runDocker('import', await createBusyboxArchive(directory), BUSYBOX_IMAGE);
  } catch (error) {
    await stopDockerd();
    throw error;
  }
  return { url, socketPath, runDocker, stop: stopDockerd };
}
