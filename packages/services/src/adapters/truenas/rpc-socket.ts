import { attempt } from 'es-toolkit/util/attempt';

import type { HttpClient } from '../../http/http-client';
import { ServiceError } from '../../http/service-error';
import { type Message, messageSchema } from './schemas';

export interface RpcSocket {
  /** Resolves to the reply, which may be a fault. */
  sendCall: (method: string, params: unknown[], timeoutMs: number) => Promise<Message>;
  waitForMessage: (isExpected: (message: Message) => boolean, timeoutMs: number) => Promise<Message>;
}

interface Listener {
  onMessage: (message: Message) => void;
  onClose: () => void;
}

/** Aborting `controller` closes the socket, and the socket aborts `controller` when it closes for another reason. */
export async function openRpcSocket(http: HttpClient, controller: AbortController): Promise<RpcSocket> {
  const { signal } = controller;
  const listeners = new Set<Listener>();
  let lastCallId = 0;

  signal.addEventListener('abort', () => listeners.forEach((listener) => listener.onClose()));
  const socket = await http.openSocket({
    path: '/api/current',
    signal,
    onClose: () => controller.abort(),
    onMessage(text) {
      const [, message] = attempt(() => messageSchema.parse(JSON.parse(text)));
      if (message) {
        listeners.forEach((listener) => listener.onMessage(message));
      }
    },
  });

  const waitForMessage: RpcSocket['waitForMessage'] = (isExpected, timeoutMs) =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        removeListener();
        reject(new ServiceError('timeout', `The expected message did not arrive within ${timeoutMs} ms`));
      }, timeoutMs);

      const listener: Listener = {
        onMessage(message) {
          if (isExpected(message)) {
            removeListener();
            resolve(message);
          }
        },
        onClose() {
          removeListener();
          reject(new ServiceError('unreachable', 'The socket is closed'));
        },
      };

      function removeListener(): void {
        clearTimeout(timer);
        listeners.delete(listener);
      }

      listeners.add(listener);
      if (signal.aborted) {
        listener.onClose();
      }
    });

  return {
    waitForMessage,
    sendCall(method, params, timeoutMs) {
      lastCallId += 1;
      const id = lastCallId;
      const reply = waitForMessage((message) => message.id === id, timeoutMs);
      if (!signal.aborted) {
        socket.send(JSON.stringify({ jsonrpc: '2.0', id, method, params }));
      }
      return reply;
    },
  };
}
