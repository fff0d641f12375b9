import type { Terminal } from '@xterm/xterm';
import { once } from 'es-toolkit/function/once';

import { addAppListener, postToApp } from './app-channel';
import { attachShell } from './attach-shell';
import { openTerminal } from './open-terminal';
import type { EndReason } from './protocol';
import { createRelaySocket } from './relay-socket';
import { runSshShell, type ShellContext } from './ssh/run-ssh-shell';

function runPlainShell({ terminal, socket, signal, endConnection }: ShellContext): void {
  socket.on('close', () => endConnection('exited'));
  attachShell(terminal, socket, signal);
}

function createShellContext(terminal: Terminal): ShellContext {
  const abortController = new AbortController();
  const { signal } = abortController;
  const endConnection = once((reason: EndReason) => {
    abortController.abort();
    terminal.blur();
    postToApp({ type: 'connectionEnded', reason });
  });
  return { terminal, signal, endConnection, socket: createRelaySocket(terminal, signal) };
}

async function startPage(): Promise<void> {
  const terminal = await openTerminal(document.body);
  let context: ShellContext | undefined;
  addAppListener('socketOpened', ({ protocol }) => {
    context?.endConnection('connectionLost');
    context = createShellContext(terminal);
    postToApp({ type: 'connectionStarted' });
    const runShell = protocol === 'ssh' ? runSshShell : runPlainShell;
    runShell(context);
  });
  postToApp({ type: 'ready' });
}

void startPage();
