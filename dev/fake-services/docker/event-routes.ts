import { Hono } from 'hono';

import type { EngineEvent, EngineState } from './engine-state';

function createEventMessage({ action, container }: EngineEvent, nowMs: number): object {
  return {
    Type: 'container',
    Action: action,
    Actor: {
      ID: container.id,
      Attributes: { ...container.config.Labels, image: container.config.Image, name: container.name },
    },
    scope: 'local',
    time: Math.floor(nowMs / 1_000),
    timeNano: nowMs * 1_000_000,
  };
}

/** Reports only container events, whatever the `filters` parameter is. */
export function createEventRoutes(state: EngineState): Hono {
  const routes = new Hono();

  routes.get('/events', () => {
    let controller: ReadableStreamDefaultController<Uint8Array>;

    function handleEvent(event: EngineEvent): void {
      if (event.action !== 'log') {
        const line = `${JSON.stringify(createEventMessage(event, state.getNowMs()))}\n`;
        controller.enqueue(new TextEncoder().encode(line));
      }
    }

    const body = new ReadableStream<Uint8Array>({
      start(streamController) {
        controller = streamController;
        state.listeners.add(handleEvent);
      },
      cancel() {
        state.listeners.delete(handleEvent);
      },
    });
    return new Response(body, { headers: { 'content-type': 'application/json', 'transfer-encoding': 'chunked' } });
  });

  return routes;
}
