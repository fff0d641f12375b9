import { once } from 'node:events';
import { connect } from 'node:net';

import type { TcpTransport } from '@media-control/services/http/tcp-transport';
import { noop } from 'es-toolkit/function/noop';

export const nodeTcpTransport: TcpTransport = async ({ host, port, timeoutMs, onData, onClose }) => {
  const socket = connect({ host, port, noDelay: true });
  // A close event follows every error.
  socket.on('error', noop);
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(timeoutMs) });
  } catch (error) {
    socket.destroy();
    throw error;
  }

  socket.on('data', (chunk) => onData(chunk.toString('base64'))).on('close', onClose);
  return {
    write: (base64) => socket.write(base64, 'base64'),
    pause: () => socket.pause(),
    resume: () => socket.resume(),
    close: () => socket.destroy(),
  };
};
