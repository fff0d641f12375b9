import type { SocketTransport } from '@media-control/services/http/socket-transport';
import type { TcpTransport } from '@media-control/services/http/tcp-transport';
import { noop } from 'es-toolkit/function/noop';
import { delay } from 'es-toolkit/promise/delay';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';

import type { FaultInjector } from './fault-injector';
import type { Fault } from './faults';

const FLOOD_INTERVAL_MS = 4_000;
const FLOOD_TEXT = ' '.repeat(16 * 1024);
const LABEL_TEXT_LENGTH = 40;
const GREETING_DELAY_MS = 10;
const SSH_GREETING = 'SSH-2.0-OpenSSH_9.2\r\n';

/** Returns a controller that stands for an open socket. Either side closes the socket by aborting it. */
function openConnection(injector: FaultInjector): AbortController {
  const connection = new AbortController();
  injector.openConnections.add(connection);
  connection.signal.addEventListener('abort', () => injector.openConnections.delete(connection));
  return connection;
}

async function sendFault(fault: Fault, connection: AbortController, sendText: (text: string) => void): Promise<void> {
  const { signal } = connection;
  if (fault.response) {
    sendText(fault.response.text);
  }
  if (fault.ending === 'close' || fault.ending === 'reset') {
    connection.abort();
  }
  while (fault.ending === 'flood' && !signal.aborted) {
    sendText(FLOOD_TEXT);
    await attemptAsync(() => delay(FLOOD_INTERVAL_MS, { signal }));
  }
}

/** Any response but 101 fails a handshake, whatever its body is. */
function failHandshake(fault: Fault, connection: AbortController): Promise<never> {
  return new Promise((_resolve, reject) => {
    connection.signal.addEventListener('abort', () => reject(new Error('The WebSocket handshake failed')));
    if (fault.response || fault.ending !== 'stall') {
      connection.abort();
    }
  });
}

/** The fault replaces the handshake, or one message of the server and all that follow it. */
export function createFaultySocketTransport(transport: SocketTransport, injector: FaultInjector): SocketTransport {
  return async (request) => {
    request.signal.throwIfAborted();
    const connection = openConnection(injector);
    request.signal.addEventListener('abort', () => connection.abort());
    let fault = injector.startExchange('socket', 'WebSocket handshake');
    if (fault) {
      return failHandshake(fault, connection);
    }

    return transport({
      ...request,
      signal: connection.signal,
      onMessage(text, socket) {
        if (fault || connection.signal.aborted) {
          return;
        }
        fault = injector.startExchange('socket', `WebSocket message ${text.slice(0, LABEL_TEXT_LENGTH)}`);
        if (fault) {
          void sendFault(fault, connection, (faultText) => request.onMessage(faultText, socket));
        } else {
          request.onMessage(text, socket);
        }
      },
    });
  };
}

/** An SSH server. The fault fails the TCP handshake or replaces the banner. */
export function createFaultyTcpTransport(injector: FaultInjector): TcpTransport {
  return async ({ timeoutMs, onData, onClose }) => {
    const handshakeFault = injector.startExchange('socket', 'TCP handshake');
    if (handshakeFault) {
      await delay(handshakeFault.ending === 'stall' ? timeoutMs : 0);
      throw new Error('The TCP handshake failed');
    }

    const connection = openConnection(injector);
    const sendText = (text: string): void => onData(btoa(text));
    connection.signal.addEventListener('abort', onClose);
    setTimeout(() => {
      const fault = injector.startExchange('socket', 'SSH banner');
      if (fault) {
        void sendFault(fault, connection, sendText);
      } else {
        sendText(SSH_GREETING);
      }
    }, GREETING_DELAY_MS);
    return { write: noop, pause: noop, resume: noop, close: () => connection.abort() };
  };
}
