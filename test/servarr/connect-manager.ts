import { radarrDefinition } from '@media-control/services/adapters/radarr/definition';
import { sonarrDefinition } from '@media-control/services/adapters/sonarr/definition';
import { createHttpClient } from '@media-control/services/http/http-client';
import { createMemorySessionStore } from '@media-control/services/http/session';
import { invariant } from 'es-toolkit';
import { Hono } from 'hono';

import { createFakeStack, type FakeStackOptions } from '@dev/fake-services/fake-stack';
import { getTitleBySlug } from '@dev/fake-services/state/stack-state';
import { createFakeStackTransport, type FakeServer } from '@test/fakes/fake-stack-transport';

export const NOW_MS = Date.parse('2027-01-09T12:00:00Z');

const DEFINITIONS = { radarr: radarrDefinition, sonarr: sonarrDefinition };

export type ManagerType = keyof typeof DEFINITIONS;

interface ConnectionOptions {
  serviceId?: string;
  basePath?: string;
  apiKey?: string;
}

/** Connects the adapter of `type` to `server`. */
export function connectManager(
  type: ManagerType,
  server: FakeServer,
  { serviceId = type, basePath = '', apiKey = `${type}-api-key` }: ConnectionOptions = {},
) {
  const origin = `http://${serviceId}.test`;
  const definition = DEFINITIONS[type];
  const { transport, requests } = createFakeStackTransport({ [origin]: server });
  const http = createHttpClient({ transport, baseUrl: origin + basePath });
  const adapter = definition.createAdapter({
    serviceId,
    http,
    credentials: { apiKey },
    sessionStore: createMemorySessionStore(),
    device: { id: 'device-1', name: 'Test phone', appVersion: '1.0.0' },
  });
  invariant(adapter.libraryManager, `The ${type} adapter has no libraryManager`);
  return { definition, http, adapter, manager: adapter.libraryManager, requests };
}

/** Connects the adapter of `type` to its stateful fake, whose clock stands at `NOW_MS` by default. */
export function connectFakeManager(type: ManagerType, options: FakeStackOptions & ConnectionOptions = {}) {
  const { services, state } = createFakeStack({ getNowMs: () => NOW_MS, ...options });
  return {
    ...connectManager(type, services[type], options),
    state,
    /** Returns the server's own record of a title. */
    getTitle: (slug: string) => getTitleBySlug(state, slug),
    getItemId: (slug: string) => String(getTitleBySlug(state, slug).libraryEntry?.id),
  };
}

/** Connects the adapter of `type` to a server that answers `GET /api/v3{path}` with `body`. */
export function connectStubManager(type: ManagerType, path: string, body: unknown) {
  return connectManager(type, { app: new Hono().get(`/api/v3${path}`, () => Response.json(body)) });
}
