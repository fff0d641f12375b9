import { delay } from 'es-toolkit';
import { z } from 'zod';

import { ServiceError } from '../../http/service-error';
import { optionalTextSchema } from '../../parsing/tolerant-schemas';
import type { ServarrApi } from './api';

const POLL_INTERVAL_MS = 1_000;
const COMMAND_TIMEOUT_MS = 15 * 60_000;

const commandSchema = z.object({ id: z.number(), status: z.string(), result: optionalTextSchema });

export interface Command {
  name: string;
  [argument: string]: unknown;
}

/** Starts `command` and resolves when it has succeeded. */
export async function runCommand(api: ServarrApi, command: Command): Promise<void> {
  const deadlineMs = Date.now() + COMMAND_TIMEOUT_MS;
  let state = await api.requestJson(commandSchema, { method: 'POST', path: '/command', json: command });

  while (state.status === 'queued' || state.status === 'started') {
    if (Date.now() >= deadlineMs) {
      throw new ServiceError('timeout', `Command ${command.name} did not end within ${COMMAND_TIMEOUT_MS} ms`);
    }
    await delay(POLL_INTERVAL_MS);
    state = await api.requestJson(commandSchema, { path: `/command/${state.id}` });
  }

  if (state.status !== 'completed' || state.result === 'unsuccessful') {
    const message = `Command ${command.name} ended with status "${state.status}" and result "${state.result}"`;
    throw new ServiceError('rejected', message, { reason: 'commandFailed' });
  }
}
