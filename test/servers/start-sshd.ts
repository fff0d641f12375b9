import { execFileSync } from 'node:child_process';
import { appendFile, chmod, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import getPort from 'get-port';

import { createServerDirectory, startServerProcess } from './server-process';

export const SSH_PASSWORD = 'pä$$ "word"';
/** Signs in by password or key. */
export const SSH_USERNAME = 'alex';
/** Signs in only through PAM's keyboard-interactive prompts. */
export const PROMPTED_USERNAME = 'prompted';
export const SHELL_PROMPT = 'ready>';

/** Runs in a mount namespace of its own, so that the accounts exist only for this server. */
const START_SCRIPT = `
  for name in passwd shadow pam.d; do mount --bind "$HOME/$name" "/etc/$name"; done
  for directory in /run /var/log; do mount -t tmpfs tmpfs "$directory"; done
  mkdir /run/sshd
  exec /usr/sbin/sshd -D -f "$HOME/sshd_config" -E "$HOME/log"`;

function runTool(command: string, ...commandArguments: string[]) {
  return execFileSync(command, commandArguments, { encoding: 'utf8' }).trim();
}

function listConfigurationFiles(directory: string, port: number): Record<string, string[]> {
  const usernames = [SSH_USERNAME, PROMPTED_USERNAME];
  const passwordHash = runTool('openssl', 'passwd', '-6', SSH_PASSWORD);
  return {
    passwd: [
      'root:x:0:0::/root:/bin/false',
      'sshd:x:100:65534::/run/sshd:/bin/false',
      ...usernames.map((username) => `${username}:x:4242:4242::${directory}:/bin/bash`),
    ],
    shadow: usernames.map((username) => `${username}:${passwordHash}:20000::::::`),
    'pam.d/sshd': [
      'auth required pam_unix.so nodelay',
      'account required pam_permit.so',
      'session required pam_permit.so',
    ],
    '.profile': [`PS1='${SHELL_PROMPT} '`, 'export LANG=C.UTF-8'],
    sshd_config: [
      `ListenAddress 127.0.0.1:${port}`,
      `HostKey ${directory}/host_key`,
      `AuthorizedKeysFile ${directory}/authorized_keys`,
      'LogLevel DEBUG1',
      'PrintMotd no',
      'RekeyLimit 2M',
      'StrictModes no',
      'UsePAM yes',
      `Match User ${SSH_USERNAME}`,
      'KbdInteractiveAuthentication no',
      `Match User ${PROMPTED_USERNAME}`,
      'AuthenticationMethods keyboard-interactive',
    ],
  };
}

/** Requires OpenSSH's server, and root. */
export async function startSshd() {
  const directory = await createServerDirectory('sshd');
  const port = await getPort();
  const getPath = (fileName: string) => join(directory, fileName);

  async function generateKey(fileName: string, type: string, passphrase = '') {
    await rm(getPath(fileName), { force: true });
    runTool('ssh-keygen', '-q', '-t', type, '-N', passphrase, '-f', getPath(fileName));
  }

  function authoriseKey(publicKey: string) {
    return appendFile(getPath('authorized_keys'), `${publicKey}\n`);
  }

  await chmod(directory, 0o755);
  await mkdir(getPath('pam.d'));
  await generateKey('host_key', 'ed25519');
  for (const [fileName, lines] of Object.entries(listConfigurationFiles(directory, port))) {
    await writeFile(getPath(fileName), `${lines.join('\n')}\n`);
  }
  const { restart, stop } = await startServerProcess({
    command: 'unshare',
    commandArguments: ['--mount', 'sh', '-ec', START_SCRIPT],
    port,
    directory,
  });

  return {
    port,
    stop,
    authoriseKey,
    readLog: () => readFile(getPath('log'), 'utf8'),
    clearLog: () => writeFile(getPath('log'), ''),
    getFingerprint: () => runTool('ssh-keygen', '-lf', getPath('host_key.pub')).split(' ')[1] ?? '',
    async replaceHostKey(type: string) {
      await generateKey('host_key', type);
      await restart();
    },
    /** Resolves to the path of the private key. */
    async createAuthorisedKey(type: string, passphrase?: string) {
      await generateKey('user_key', type, passphrase);
      await authoriseKey(await readFile(getPath('user_key.pub'), 'utf8'));
      return getPath('user_key');
    },
  };
}

export type Sshd = Awaited<ReturnType<typeof startSshd>>;
