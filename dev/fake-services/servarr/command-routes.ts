import { startCase } from 'es-toolkit/string/startCase';
import { Hono } from 'hono';
import { z } from 'zod';

import { formatTimestamp } from '../http/date-formats';
import { requireFound, type Resource } from '../http/responses';
import { getStageDurationMs, startSearch } from '../state/pipeline';
import type { StackState } from '../state/stack-state';
import { runManualImport } from './manual-import';
import type { ServarrProduct } from './servarr-product';

interface Command {
  id: number;
  name: string;
  startedAtMs: number;
}

export function createCommandRoutes(state: StackState, product: ServarrProduct): Hono {
  const routes = new Hono();
  const commands: Command[] = [];
  // The queue here is always current, so RefreshMonitoredDownloads has nothing to do.
  const commandSchema = z.object({
    name: z.enum([...Object.keys(product.searchCommands), 'ManualImport', 'RefreshMonitoredDownloads']),
  });

  routes.post('/', async (context) => {
    const body = await context.req.json();
    const { name } = commandSchema.parse(body);
    if (name === 'ManualImport') {
      runManualImport(state, product, body);
    }
    for (const { title, videos } of product.searchCommands[name]?.(state, body) ?? []) {
      startSearch(state, title, videos);
    }

    const command = { id: commands.length + 1, name, startedAtMs: state.nowMs };
    commands.push(command);
    return context.json(serialiseCommand(state, command), 201);
  });

  routes.get('/', (context) => context.json(commands.map((command) => serialiseCommand(state, command))));

  routes.get('/:id', (context) => {
    const command = requireFound(commands.find(({ id }) => id === Number(context.req.param('id'))));
    return context.json(serialiseCommand(state, command));
  });

  return routes;
}

function serialiseCommand(state: StackState, { id, name, startedAtMs }: Command): Resource {
  const endsAtMs = startedAtMs + getStageDurationMs(state, 'search');
  const hasEnded = endsAtMs <= state.nowMs;
  return {
    id,
    name,
    commandName: startCase(name),
    priority: 'normal',
    trigger: 'manual',
    status: hasEnded ? 'completed' : 'started',
    result: hasEnded ? 'successful' : 'unknown',
    queued: formatTimestamp(startedAtMs),
    started: formatTimestamp(startedAtMs),
    ended: hasEnded ? formatTimestamp(endsAtMs) : undefined,
  };
}
