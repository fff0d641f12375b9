import type { SocketTransport } from '@media-control/services/http/socket-transport';
import { once } from 'es-toolkit/function/once';

interface FakeSocketEndpoint {
  path: string;
  subprotocol?: string;
  /** Called for each new socket. Returns the handler of the client's messages. */
  acceptSocket: (sendMessage: (message: object) => void) => (message: unknown) => void;
}

/** An in-process WebSocket endpoint that exchanges JSON messages. */
export function createFakeSocketServer(endpoint: FakeSocketEndpoint) {
  const openSockets = new Set<() => void>();

  const socketTransport: SocketTransport = async ({ url, subprotocol, signal, onMessage, onClose }) => {
    if (new URL(url).pathname !== endpoint.path || subprotocol !== endpoint.subprotocol) {
      throw new Error(`No WebSocket at url ${url} with subprotocol ${subprotocol}`);
    }
    const socket = { send: (text: string) => handleMessage(JSON.parse(text)) };
    const handleMessage: (message: unknown) => void = endpoint.acceptSocket(
      (message) => void Promise.resolve(JSON.stringify(message)).then((text) => onMessage(text, socket)),
    );
    const closeSocket: () => void = once(() => {
      openSockets.delete(closeSocket);
      onClose();
    });
    openSockets.add(closeSocket);
    signal.addEventListener('abort', closeSocket);
    return socket;
  };

  return {
    socketTransport,
    countOpenSockets: () => openSockets.size,
    closeSockets: () => openSockets.forEach((closeSocket) => closeSocket()),
  };
}
