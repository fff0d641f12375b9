import { mkdir, writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import { join } from 'node:path';

import getPort from 'get-port';

import { createServerDirectory, type ServerProcess, startServerProcess } from './server-process';
import { waitUntil } from './wait-until';

export const NETDATA_HOSTNAME = 'atlas';

/** The plugin directory holds no plugin, so that only the built-in reader of /proc runs. */
function createConfiguration(directory: string, port: number): string {
  const directoryLines = ['cache', 'config', 'home', 'lib', 'lock', 'log', 'plugins'].map(
    (name) => `${name} = ${directory}`,
  );
  return `
[global]
hostname = ${NETDATA_HOSTNAME}
run as user = ${userInfo().username}
process scheduling policy = keep
[directories]
${directoryLines.join('\n')}
[web]
bind to = 127.0.0.1:${port}
[db]
mode = ram
[plugins]
enable running new plugins = no
cgroups = no
statsd = no
tc = no
[health]
enabled = no
[ml]
enabled = no
[registry]
enabled = no
`;
}

/** Requires the `netdata` command. */
export async function startNetdata(): Promise<ServerProcess & { url: string }> {
  const directory = await createServerDirectory('netdata');
  const configurationPath = join(directory, 'netdata.conf');
  const port = await getPort();
  await writeFile(configurationPath, createConfiguration(directory, port));
  await writeFile(join(directory, '.opt-out-from-anonymous-statistics'), '');
  await mkdir(join(directory, 'cloud.d'));
  await writeFile(join(directory, 'cloud.d', 'cloud.conf'), '[global]\nenabled = no\n');

  const serverProcess = await startServerProcess({
    command: 'netdata',
    commandArguments: ['-D', '-c', configurationPath],
    port,
    directory,
  });
  const url = `http://127.0.0.1:${port}`;
  await waitUntil(async () => (await fetch(`${url}/api/v1/info`)).ok);
  return { ...serverProcess, url };
}
