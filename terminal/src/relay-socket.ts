import { Duplex } from 'stream';

import type { Terminal } from '@xterm/xterm';
import { noop } from 'es-toolkit/function/noop';

import { addAppListener, postToApp } from './app-channel';
import { createChunkQueue } from './chunk-queue';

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

  // xterm.js cannot discard the output that it has queued, so the backlog stays here, where an interrupt can skip it.
  const { addChunk, takePendingChunks } = createChunkQueue((base64, onProcessed) => {
    if (signal.aborted) {
      return;
    }
    socket.push(Buffer.from(base64, 'base64'));
    // Pushing has queued the output in the terminal, so this callback runs once that output is parsed.
    terminal.write('', () => {
      postToApp({ type: 'socketDataProcessed', length: base64.length });
      onProcessed();
    });
  });

  function endSocket(): void {
    takePendingChunks().forEach((base64) => socket.push(Buffer.from(base64, 'base64')));
    socket.push(null);
  }

  addAppListener('socketData', ({ base64 }) => addChunk(base64), { signal });
  addAppListener('socketClosed', endSocket, { signal, once: true });
  signal.addEventListener('abort', () => socket.destroy());
  return socket;
}
