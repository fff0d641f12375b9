import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

import getPort from 'get-port';

import { createServerDirectory, type ServerProcess, startServerProcess } from './server-process';

export const CALIBRE_CREDENTIALS = { username: 'reader', password: 'correct horse' };

const BOOK_OPTIONS = [
  ['--title=Salt and Smoke (Annotated)', '--authors=Ines Varga', '--series=Tidewater', '--tags=Mystery'],
  ['--title=Winter Harbour', '--authors=Tomas Reed'],
];

/** Requires the `calibredb` and `calibre-server` commands. Without TLS, the mode `auto` means Digest. */
export async function startCalibre(authMode: 'auto' | 'basic'): Promise<ServerProcess & { url: string }> {
  const directory = await createServerDirectory('calibre');
  const libraryDirectory = join(directory, 'Home Library');
  const userDatabaseOption = `--userdb=${join(directory, 'users.sqlite')}`;
  const { username, password } = CALIBRE_CREDENTIALS;

  async function runCommand(command: string, commandArguments: string[]): Promise<void> {
    const env = { NODE_ENV: 'test', PATH: process.env.PATH, HOME: directory, LANG: 'C.UTF-8' } as const;
    await promisify(execFile)(command, commandArguments, { env });
  }

  for (const options of BOOK_OPTIONS) {
    await runCommand('calibredb', ['add', '--empty', `--with-library=${libraryDirectory}`, ...options]);
  }
  await runCommand('calibre-server', [userDatabaseOption, '--manage-users', '--', 'add', username, password]);

  const port = await getPort();
  const serverProcess = await startServerProcess({
    command: 'calibre-server',
    commandArguments: [
      '--listen-on=127.0.0.1',
      `--port=${port}`,
      '--disable-use-bonjour',
      '--disable-fallback-to-detected-interface',
      '--enable-auth',
      `--auth-mode=${authMode}`,
      userDatabaseOption,
      libraryDirectory,
    ],
    port,
    directory,
  });
  return { ...serverProcess, url: `http://127.0.0.1:${port}` };
}
