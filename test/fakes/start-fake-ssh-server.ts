import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';

import { noop } from 'es-toolkit/function/noop';
import getPort from 'get-port';
import { type AuthContext, type Connection, Server, utils } from 'ssh2';

export const FAKE_SSH_CODE = '123456';

function generateHostKey() {
  return utils.generateKeyPairSync('ecdsa', { bits: 256 }).private;
}

function promptForCode(context: AuthContext) {
  if (context.method === 'keyboard-interactive') {
    context.prompt([{ prompt: 'Verification code: ', echo: false }], (answers) =>
      answers[0] === FAKE_SSH_CODE ? context.accept() : context.reject(),
    );
  } else {
    context.reject(['keyboard-interactive']);
  }
}

function serveConnection(connection: Connection) {
  connection.on('error', noop).on('authentication', promptForCode);
  connection.on('session', (acceptSession) =>
    acceptSession()
      .on('pty', (acceptPty) => acceptPty())
      .on('shell', (acceptShell) => acceptShell().write('Last login: Fri Jan  8 21:14:02\r\nalex@atlas:~$ ')),
  );
}

/** Asks for a one-time code, then prints a prompt. It needs neither OpenSSH nor root. */
export async function startFakeSshServer() {
  const port = await getPort();
  const sockets: Socket[] = [];
  let hostKey = generateHostKey();
  const listener = createServer((socket) => {
    sockets.push(socket.on('error', noop));
    new Server({ hostKeys: [hostKey] }, serveConnection).injectSocket(socket);
  });
  await once(listener.listen(port, '127.0.0.1'), 'listening');

  const dropConnections = () => sockets.splice(0).forEach((socket) => socket.destroy());
  return {
    port,
    dropConnections,
    replaceHostKey() {
      hostKey = generateHostKey();
    },
    async stop() {
      listener.close();
      dropConnections();
    },
  };
}
