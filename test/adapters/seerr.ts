import { seerrDefinition } from '@media-control/services/adapters/seerr/definition';
import type { ServiceDefinition } from '@media-control/services/model/service-definition';
import { invariant } from 'es-toolkit/util/invariant';

import { createFakeStack } from '@dev/fake-services/fake-stack';

import { connectFakeServer, type ConnectionOptions } from './connect-fake-server';

/** A user who may request, and whose requests stay pending. */
export const MEMBER_CREDENTIALS = { username: 'maya@example.com', password: 'maya-password' };

export const UNREQUESTED_MOVIE = { mediaType: 'movie', tmdbId: 900_021 } as const;

/** Season 1 is available and season 2 is not requested. */
export const PARTLY_AVAILABLE_SERIES = { mediaType: 'tv', tmdbId: 900_031 } as const;

export function connectSeerr(options: ConnectionOptions = {}, definition: ServiceDefinition = seerrDefinition) {
  const { services, state } = createFakeStack();
  const connection = connectFakeServer(definition, services.seerr, options);
  const { requestManager } = connection.adapter;
  invariant(requestManager, `The ${definition.type} adapter has no requestManager capability`);
  return { ...connection, requestManager, state };
}

export function createRequestResource(fields: Record<string, unknown> = {}) {
  return {
    id: 1,
    type: 'movie',
    status: 2,
    is4k: false,
    createdAt: '2027-01-09T10:00:00.000Z',
    requestedBy: { id: 2, displayName: 'Maya' },
    seasons: [],
    media: { tmdbId: 10, status: 3, status4k: 1 },
    ...fields,
  };
}
