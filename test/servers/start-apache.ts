import { chmod, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { BasicCredentials } from '@media-control/services/http/basic-auth';
import getPort from 'get-port';

import { createServerDirectory, startServerProcess } from './server-process';
import { formatPasswordFile } from './start-nginx';

const MODULE_NAMES = [
  'mpm_event',
  'auth_basic',
  'authn_core',
  'authn_file',
  'authz_core',
  'authz_user',
  'dav',
  'dav_fs',
  'deflate',
];

function formatConfiguration(port: number, directory: string): string {
  return `
    ${MODULE_NAMES.map((name) => `LoadModule ${name}_module /usr/lib/apache2/modules/mod_${name}.so`).join('\n')}
    Listen 127.0.0.1:${port}
    ServerName localhost
    User www-data
    Group www-data
    PidFile apache.pid
    ErrorLog error.log
    DocumentRoot ${directory}/files
    DavLockDB ${directory}/files/.locks
    SetOutputFilter DEFLATE
    <Directory ${directory}/files>
      Dav On
      AuthType Basic
      AuthName WebDAV
      AuthUserFile htpasswd
      Require valid-user
    </Directory>`;
}

/** Serves an empty WebDAV directory with compression, as Debian's default configuration has it. Requires `apache2`. */
export async function startApache(credentials: BasicCredentials) {
  const directory = await createServerDirectory('apache');
  const port = await getPort();
  await mkdir(join(directory, 'files'));
  // Apache refuses to serve as root, so www-data needs access.
  await chmod(directory, 0o755);
  await chmod(join(directory, 'files'), 0o777);
  await writeFile(join(directory, 'apache.conf'), formatConfiguration(port, directory));
  await writeFile(join(directory, 'htpasswd'), formatPasswordFile(credentials));

  const commandArguments = ['-X', '-d', directory, '-f', 'apache.conf'];
  const { stop } = await startServerProcess({ command: 'apache2', commandArguments, port, directory });
  return { url: `http://127.0.0.1:${port}`, stop };
}
