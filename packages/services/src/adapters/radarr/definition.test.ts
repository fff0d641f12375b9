import { createFakeStack } from '@dev/fake-services/fake-stack';
import { createFakeStackTransport } from '@test/fakes/fake-stack-transport';

import { createHttpClient } from '../../http/http-client';
import { createMemorySessionStore } from '../../http/session';
import { radarrDefinition } from './definition';

/** Has movie id 1 on both servers. */
const FILM = { mediaType: 'movie', tmdbId: 900_001 } as const;

function connectTwoServers() {
  const { transport } = createFakeStackTransport({
    'http://first.test': createFakeStack().services.radarr,
    'http://second.test': createFakeStack().services.radarr,
  });
  const createManager = (serviceId: string) =>
    radarrDefinition.createAdapter({
      serviceId,
      http: createHttpClient({ transport, baseUrl: `http://${serviceId}.test` }),
      createPublicHttpClient: (origin) => createHttpClient({ transport, baseUrl: origin }),
      credentials: { apiKey: 'radarr-api-key' },
      sessionStore: createMemorySessionStore(),
      device: { id: 'device-1', name: 'Phone', appVersion: '1.0.0' },
    }).libraryManager;
  return { firstManager: createManager('first'), secondManager: createManager('second') };
}

test('films with the same id on two servers differ by serviceId', async () => {
  const { firstManager, secondManager } = connectTwoServers();

  expect([await firstManager?.findTitle(FILM), await secondManager?.findTitle(FILM)]).toMatchObject([
    { serviceId: 'first', itemId: '1', poster: { serviceId: 'first' } },
    { serviceId: 'second', itemId: '1', poster: { serviceId: 'second' } },
  ]);
});

test('an action on movie id 1 reaches only the chosen server', async () => {
  const { firstManager, secondManager } = connectTwoServers();

  await secondManager?.deleteTitle({ itemId: '1' });

  expect(await firstManager?.findTitle(FILM)).toMatchObject({ itemId: '1' });
  expect(await secondManager?.findTitle(FILM)).toBeNull();
});
