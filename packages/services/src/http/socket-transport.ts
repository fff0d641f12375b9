import type { HttpHeaders } from './http-transport';

export interface Socket {
  send(text: string): void;
}

export interface SocketHandlers {
  /** For a server that requires a WebSocket subprotocol. */
  subprotocol?: string;
  /** Aborting closes the socket. */
  signal: AbortSignal;
  /** Can be called before the promise for the socket resolves. */
  onMessage: (text: string, socket: Socket) => void;
  /** Called once when an open socket closes, for any reason. */
  onClose: () => void;
}

/** Opens a WebSocket to an `http:` or `https:` URL, and rejects when the handshake fails. */
export type SocketTransport = (request: SocketHandlers & { url: string; headers: HttpHeaders }) => Promise<Socket>;

/** The part of the WebSocket API that React Native, Node's `ws` and browsers share. */
interface StandardWebSocket extends Socket {
  close(): void;
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
  addEventListener(type: 'open' | 'close' | 'error', listener: () => void): void;
}

export function createSocketTransport(
  createWebSocket: (url: string, headers: HttpHeaders, subprotocol?: string) => StandardWebSocket,
): SocketTransport {
  return ({ url, headers, subprotocol, signal, onMessage, onClose }) =>
    new Promise((resolve, reject) => {
      signal.throwIfAborted();
      const webSocket = createWebSocket(url.replace(/^http/, 'ws'), headers, subprotocol);
      const rejectHandshake = (): void => reject(new Error('The WebSocket handshake failed'));

      signal.addEventListener('abort', () => {
        webSocket.close();
        rejectHandshake();
      });
      webSocket.addEventListener('error', rejectHandshake);
      webSocket.addEventListener('message', ({ data }) => {
        if (typeof data === 'string' && !signal.aborted) {
          onMessage(data, webSocket);
        }
      });
      webSocket.addEventListener('open', () => {
        webSocket.addEventListener('close', onClose);
        resolve(webSocket);
      });
    });
}
