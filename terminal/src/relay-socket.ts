import { Duplex } from 'stream';

import type { Terminal } from '@xterm/xterm';
import { noop } from 'es-toolkit/function/noop';

import { addAppListener, postToApp } from './app-channel';

/** The page's end of the TCP connection that the app holds. */
export function createRelaySocket(terminal: Terminal, signal: AbortSignal): Duplex {
  const socket = new Duplex({
    allowHalfOpen: false,
    read: noop,
    write(chunk: Buffer, _encoding, callback) {
      postToApp({ type: 'socketWrite', base64: chunk.toString('base64') });
      callback();
    },
  });

  function receiveData({ base64 }: { base64: string }): void {
    socket.push(Buffer.from(base64, 'base64'));
    // Pushing has queued the output in the terminal, so this callback runs once that output is parsed.
    terminal.write('', () => postToApp({ type: 'socketDataProcessed', length: base64.length }));
  }

  addAppListener('socketData', receiveData, { signal });
  addAppListener('socketClosed', () => socket.push(null), { signal, once: true });
  signal.addEventListener('abort', () => socket.destroy());
  return socket;
}
