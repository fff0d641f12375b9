import { ServiceError, toServiceError } from '../../http/service-error';
import type { Socket } from '../../http/socket-transport';
import type { AdapterContext } from '../../model/service-definition';
import { type CommandChannel, createCommandChannel, REPLY_TIMEOUT_MS } from './command-channel';
import { type ServerMessage, serverMessageSchema } from './schemas';

/** `signal` aborts when the session ends. */
type SessionWork<Result> = (channel: CommandChannel, signal: AbortSignal) => Promise<Result>;

/** Opens and authenticates a WebSocket, runs `work` on it and closes it. Rejects if the socket closes first. */
export async function runSocketSession<Result>(
  { http, credentials }: AdapterContext,
  work: SessionWork<Result>,
  callerSignal?: AbortSignal,
): Promise<Result> {
  const abortController = new AbortController();
  const signal = callerSignal ? AbortSignal.any([callerSignal, abortController.signal]) : abortController.signal;
  let channel: CommandChannel | undefined;
  let authenticationTimer: ReturnType<typeof setTimeout> | undefined;

  const result = new Promise<Result>((resolve, reject) => {
    function handleMessage(message: ServerMessage, socket: Socket): void {
      if (message.type === 'auth_required') {
        socket.send(JSON.stringify({ type: 'auth', access_token: credentials.token }));
      } else if (message.type === 'auth_invalid') {
        reject(new ServiceError('unauthorised', 'The WebSocket refused the access token'));
      } else if (message.type === 'auth_ok') {
        clearTimeout(authenticationTimer);
        channel = createCommandChannel(socket);
        work(channel, signal).then(resolve, reject);
      } else {
        channel?.handleMessage(message);
      }
    }

    function onMessage(text: string, socket: Socket): void {
      try {
        handleMessage(serverMessageSchema.parse(JSON.parse(text)), socket);
      } catch (error) {
        reject(toServiceError(error));
      }
    }

    authenticationTimer = setTimeout(() => {
      reject(new ServiceError('timeout', `The WebSocket was not authenticated within ${REPLY_TIMEOUT_MS} ms`));
    }, REPLY_TIMEOUT_MS);
    const onClose = (): void => reject(new ServiceError('unreachable', 'The WebSocket closed'));
    http.openSocket({ path: '/api/websocket', signal, onMessage, onClose }).catch(reject);
  });

  return result.finally(() => {
    clearTimeout(authenticationTimer);
    channel?.close();
    abortController.abort();
  });
}
