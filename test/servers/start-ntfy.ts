import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { invariant } from 'es-toolkit/util/invariant';
import getPort from 'get-port';

import { createServerDirectory, startServerProcess } from './server-process';

/** Requires the `ntfy` command. The server refuses every request that lacks the returned token. */
export async function startNtfy() {
  const directory = await createServerDirectory('ntfy');
  const configurationPath = join(directory, 'server.yml');
  const port = await getPort();
  const configuration = {
    'listen-http': `127.0.0.1:${port}`,
    'cache-file': join(directory, 'cache.db'),
    'auth-file': join(directory, 'auth.db'),
    'auth-default-access': 'deny-all',
  };
  await writeFile(configurationPath, JSON.stringify(configuration));
  const commandArguments = ['serve', '-c', configurationPath];
  const serverProcess = await startServerProcess({ command: 'ntfy', commandArguments, port, directory });

  const runCommand = (name: string, ...otherArguments: string[]) =>
    promisify(execFile)('ntfy', [name, '-c', configurationPath, ...otherArguments], {
      env: { ...process.env, NTFY_PASSWORD: 'owner-password' },
    });
  await runCommand('user', 'add', '--role=admin', 'owner');
  const { stdout, stderr } = await runCommand('token', 'add', 'owner');
  const token = /tk_\w+/.exec(stdout + stderr)?.[0];
  invariant(token, 'ntfy token add printed no token');

  return { ...serverProcess, target: { url: `http://127.0.0.1:${port}`, topic: 'media', token } };
}
