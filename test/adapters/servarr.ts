import { radarrDefinition } from '@media-control/services/adapters/radarr/definition';
import { sonarrDefinition } from '@media-control/services/adapters/sonarr/definition';
import { invariant } from 'es-toolkit/util/invariant';

import { createFakeStack, type FakeStackOptions } from '@dev/fake-services/fake-stack';
import { getTitleBySlug } from '@dev/fake-services/state/stack-state';

import { connectFakeServer, type ConnectionOptions, overrideResponse } from './connect-fake-server';

export const NOW_MS = Date.parse('2027-01-09T12:00:00Z');

const DEFINITIONS = { radarr: radarrDefinition, sonarr: sonarrDefinition };

type ManagerType = keyof typeof DEFINITIONS;

/** Connects the adapter of `type` to its stateful fake, whose clock stands at `NOW_MS`. */
export function connectManager(type: ManagerType, options: FakeStackOptions & ConnectionOptions = {}) {
  const definition = DEFINITIONS[type];
  const { services, state } = createFakeStack({ getNowMs: () => NOW_MS, ...options });
  const connection = connectFakeServer(definition, services[type], options);
  const manager = connection.adapter.libraryManager;
  invariant(manager, `The ${type} adapter has no libraryManager capability`);
  return {
    ...connection,
    definition,
    manager,
    state,
    /** Returns the server's own record of a title. */
    getTitle: (slug: string) => getTitleBySlug(state, slug),
    getItemId: (slug: string) => String(getTitleBySlug(state, slug).libraryEntry?.id),
  };
}

/** Connects the adapter of `type` to a server that answers `/api/v3{path}` with `body`. */
export function connectStubManager(type: ManagerType, path: string, body: unknown, status?: number) {
  return connectManager(type, { overrides: overrideResponse(`/api/v3${path}`, body, status) });
}
