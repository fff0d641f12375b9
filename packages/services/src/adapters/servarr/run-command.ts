import { z } from '@media-control/tree-shaken/zod';

import { pollTask } from '../../http/poll-task';
import { ServiceError } from '../../http/service-error';
import { optionalTextSchema } from '../../parsing/tolerant-schemas';
import type { ServarrApi } from './api';

const commandSchema = z.object({ id: z.number(), status: z.string(), result: optionalTextSchema });

export interface Command {
  name: string;
  [argument: string]: unknown;
}

function hasEnded({ status }: { status: string }): boolean {
  return status !== 'queued' && status !== 'started';
}

/** Starts `command` and resolves when it has succeeded. */
export async function runCommand(api: ServarrApi, command: Command): Promise<void> {
  const initialState = await api.requestJson(commandSchema, { method: 'POST', path: '/command', json: command });
  const state = hasEnded(initialState)
    ? initialState
    : await pollTask(() => api.requestJson(commandSchema, { path: `/command/${initialState.id}` }), hasEnded);

  if (state.status !== 'completed' || state.result === 'unsuccessful') {
    const message = `Command ${command.name} ended with status "${state.status}" and result "${state.result}"`;
    throw new ServiceError('rejected', message, { reason: 'commandFailed' });
  }
}
