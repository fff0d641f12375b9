import { z } from '@media-control/tree-shaken/zod';
import { noop } from 'es-toolkit/function/noop';
import { limitAsync } from 'es-toolkit/promise/limitAsync';

import { hasErrorKind, ServiceError } from '../../http/service-error';
import { isPlainHttpUrl } from '../../http/service-url';
import type { AdapterContext } from '../../model/service-definition';
import { parseReply } from './replies';
import { openRpcSocket, type RpcSocket } from './rpc-socket';
import { loginSchema } from './schemas';

/** Long enough for `vm.start`, which replies only when the guest runs. */
const CALL_TIMEOUT_MS = 30_000;
const EVENT_TIMEOUT_MS = 5_000;
/** The server runs this many calls of one socket at once, and refuses more than twice as many. */
const MAX_CONCURRENT_CALLS = 10;

export interface TruenasApi {
  callMethod<Result>(schema: z.ZodType<Result>, method: string, params?: unknown[]): Promise<Result>;
  /** Subscribes for one event and resolves to its fields, or to undefined when the source sends none. */
  readEvent(collection: string): Promise<unknown>;
  /** The next call opens a new socket. */
  closeSocket(): void;
}

/** Keeps one socket open for all calls, because the server allows only 20 logins a minute. */
export function createTruenasApi({ http, credentials: { username, apiKey } }: AdapterContext): TruenasApi {
  let connection: { controller: AbortController; socket: Promise<RpcSocket> } | undefined;
  let loginRefusal: ServiceError | undefined;

  async function logIn(socket: RpcSocket): Promise<void> {
    const method = 'auth.login_ex';
    const params = [{ mechanism: 'API_KEY_PLAIN', username, api_key: apiKey }];
    const login = parseReply(loginSchema, method, await socket.sendCall(method, params, CALL_TIMEOUT_MS));
    if (login.response_type !== 'SUCCESS') {
      loginRefusal = new ServiceError('unauthorised', `${method} answered ${login.response_type}`, {
        reason: login.response_type === 'EXPIRED' ? 'keyRevoked' : undefined,
      });
      throw loginRefusal;
    }
  }

  async function openAuthenticatedSocket(controller: AbortController): Promise<RpcSocket> {
    try {
      const socket = await openRpcSocket(http, controller);
      await logIn(socket);
      return socket;
    } catch (error) {
      controller.abort();
      throw error;
    }
  }

  async function runWithSocket<Result>(work: (socket: RpcSocket) => Promise<Result>): Promise<Result> {
    if (isPlainHttpUrl(http.baseUrl)) {
      throw new ServiceError('rejected', 'The server revokes a key that it receives without TLS', {
        reason: 'tlsRequired',
      });
    }
    if (loginRefusal) {
      throw loginRefusal;
    }
    if (!connection || connection.controller.signal.aborted) {
      const controller = new AbortController();
      connection = { controller, socket: openAuthenticatedSocket(controller).then(limitConcurrentCalls) };
    }

    const { controller, socket } = connection;
    try {
      return await work(await socket);
    } catch (error) {
      // A socket whose peer has vanished sends no close event.
      if (hasErrorKind(error, 'timeout', 'unreachable')) {
        controller.abort();
      }
      throw error;
    }
  }

  const callMethod: TruenasApi['callMethod'] = (schema, method, params = []) =>
    runWithSocket(async (socket) => parseReply(schema, method, await socket.sendCall(method, params, CALL_TIMEOUT_MS)));

  return {
    callMethod,
    readEvent: (collection) =>
      runWithSocket(async (socket) => {
        // The first event can precede the reply to the subscription.
        const event = socket
          .waitForMessage(
            ({ method, params }) => method === 'collection_update' && params?.collection === collection,
            EVENT_TIMEOUT_MS,
          )
          .then(({ params }) => params?.fields, noop);
        const subscriptionId = await callMethod(z.string(), 'core.subscribe', [collection]);
        const fields = await event;
        await callMethod(z.unknown(), 'core.unsubscribe', [subscriptionId]);
        return fields;
      }),
    closeSocket: () => connection?.controller.abort(),
  };
}

function limitConcurrentCalls(socket: RpcSocket): RpcSocket {
  return { ...socket, sendCall: limitAsync(socket.sendCall, MAX_CONCURRENT_CALLS) };
}
