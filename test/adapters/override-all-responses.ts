import { Hono } from 'hono';

/** Returns overrides that give every request the same response, as a proxy or another product would. */
export function overrideAllResponses(body: string, init: ResponseInit): Hono {
  const overrides = new Hono();
  overrides.all('*', () => new Response(body, init));
  return overrides;
}
