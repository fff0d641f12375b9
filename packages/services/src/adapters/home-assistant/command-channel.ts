import type { z } from '@media-control/tree-shaken/zod';

import { ServiceError } from '../../http/service-error';
import type { Socket } from '../../http/socket-transport';
import type { ServerMessage } from './schemas';

export const REPLY_TIMEOUT_MS = 20_000;

export type Command = { type: string } & Record<string, unknown>;

export interface CommandChannel {
  sendCommand(command: Command): Promise<unknown>;
  requestResult<Output>(schema: z.ZodType<Output>, command: Command): Promise<Output>;
  /** Resolves when the server has accepted the subscription, which lasts as long as the socket. */
  subscribe(command: Command, onEvent: (event: unknown) => void): Promise<unknown>;
  handleMessage(message: ServerMessage): void;
  /** Rejects the commands that have no reply yet, and all later ones. */
  close(): void;
}

export function parsePayload<Output>(schema: z.ZodType<Output>, payload: unknown, commandType: string): Output {
  const result = schema.safeParse(payload);
  if (!result.success) {
    throw new ServiceError('invalidResponse', `A reply to ${commandType} does not match its schema`);
  }
  return result.data;
}

/** Matches the replies and events on an authenticated socket to their commands. */
export function createCommandChannel(socket: Socket): CommandChannel {
  const pendingCommands = new Map<number, { resolve: (result: unknown) => void; reject: (error: Error) => void }>();
  const eventHandlers = new Map<number, (event: unknown) => void>();
  let lastId = 0;
  let closeError: ServiceError | undefined;

  function sendCommand(command: Command, onEvent?: (event: unknown) => void): Promise<unknown> {
    if (closeError) {
      return Promise.reject(closeError);
    }
    lastId += 1;
    const id = lastId;
    if (onEvent) {
      eventHandlers.set(id, onEvent);
    }
    const timer = setTimeout(() => {
      pendingCommands
        .get(id)
        ?.reject(new ServiceError('timeout', `${command.type} got no reply within ${REPLY_TIMEOUT_MS} ms`));
    }, REPLY_TIMEOUT_MS);

    return new Promise((resolve, reject) => {
      pendingCommands.set(id, { resolve, reject });
      socket.send(JSON.stringify({ ...command, id }));
    }).finally(() => {
      clearTimeout(timer);
      pendingCommands.delete(id);
    });
  }

  function handleMessage({ id = 0, type, event, result, error }: ServerMessage): void {
    if (type === 'event') {
      eventHandlers.get(id)?.(event);
    } else if (error) {
      // The token was accepted when the socket opened, so "unauthorized" is a missing permission.
      const kind = error.code === 'unauthorized' ? 'forbidden' : 'rejected';
      pendingCommands.get(id)?.reject(new ServiceError(kind, `Command ${id} failed with code ${error.code}`));
    } else {
      pendingCommands.get(id)?.resolve(result);
    }
  }

  return {
    sendCommand,
    subscribe: sendCommand,
    requestResult: async (schema, command) => parsePayload(schema, await sendCommand(command), command.type),
    handleMessage,
    close() {
      closeError = new ServiceError('unreachable', 'The WebSocket closed');
      for (const { reject } of pendingCommands.values()) {
        reject(closeError);
      }
    },
  };
}
