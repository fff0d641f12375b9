import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { connect } from 'node:net';
import { networkInterfaces, tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { attemptAsync } from 'es-toolkit/util/attemptAsync';

import { waitUntil } from './wait-until';

interface ServerProcessOptions {
  command: string;
  commandArguments: string[];
  port: number;
  /** The process's home directory. `stop` deletes it. */
  directory: string;
  /** Defaults to a check that `port` is open. */
  isReady?: () => Promise<boolean>;
  /** Defaults to SIGKILL. */
  stopSignal?: NodeJS.Signals;
}

export interface ServerProcess {
  /** Lets the server save its state, then starts it again on the same port. */
  restart: () => Promise<void>;
  stop: () => Promise<void>;
}

type KillProcess = (signal: NodeJS.Signals) => Promise<void>;

export function createServerDirectory(serverName: string): Promise<string> {
  return mkdtemp(join(tmpdir(), `media-control-${serverName}-`));
}

/** Torrent clients try other hosts even with peer discovery and port mapping turned off. */
function assertNetworkIsolation(): void {
  const interfaceNames = Object.keys(networkInterfaces());
  if (interfaceNames.some((name) => name !== 'lo')) {
    throw new Error(`Expected only the loopback interface; got ${interfaceNames.join(', ')}. Use run-isolated.sh.`);
  }
}

async function isPortOpen(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1');
  const [error] = await attemptAsync(() => once(socket, 'connect'));
  socket.destroy();
  return error === null;
}

async function spawnServer(options: ServerProcessOptions): Promise<KillProcess> {
  const { command, commandArguments, port, directory, isReady = () => isPortOpen(port) } = options;
  const child = spawn(command, commandArguments, {
    env: { NODE_ENV: 'test', PATH: process.env.PATH, HOME: directory, LANG: 'C.UTF-8' },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  await once(child, 'spawn');
  const errorOutput = text(child.stderr);
  const exit = once(child, 'exit');
  const killProcess: KillProcess = async (signal) => {
    child.kill(signal);
    await exit;
  };

  await attemptAsync(() => waitUntil(async () => child.exitCode !== null || isReady()));
  if (!(await isReady())) {
    await killProcess('SIGKILL');
    throw new Error(`${command} did not open port ${port}: ${await errorOutput}`);
  }
  return killProcess;
}

/** Resolves when the server accepts connections on `port`. */
export async function startServerProcess(options: ServerProcessOptions): Promise<ServerProcess> {
  assertNetworkIsolation();
  let killProcess = await spawnServer(options);

  return {
    restart: async () => {
      await killProcess('SIGTERM');
      killProcess = await spawnServer(options);
    },
    stop: async () => {
      await killProcess(options.stopSignal ?? 'SIGKILL');
      await rm(options.directory, { recursive: true, force: true });
    },
  };
}
