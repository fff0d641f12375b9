import type { AlertSubscription, WatchedService } from '@media-control/companion-protocol/alert-relay';
import type { Permission } from '@media-control/companion-protocol/permissions';
import { createAlertRelay } from '@media-control/services/adapters/companion/alert-relay';
import { CHECK_INTERVAL_MS } from '@media-control/services/alerts/check-service';
import { createHttpClient } from '@media-control/services/http/http-client';
import { invariant } from 'es-toolkit/util/invariant';

import { createInProcessCompanion } from '@dev/companion/in-process-companion';
import { createFakeStack } from '@dev/fake-services/fake-stack';
import { createWebhookRequest } from '@test/companion/webhook-request';
import { createRadarrWebhook, createSonarrWebhook, createSubscription, SEERR_WEBHOOK } from '@test/factories/alerts';
import { failFilmDownload } from '@test/fakes/fail-film-download';
import { createFakeNtfy } from '@test/fakes/fake-ntfy';
import { createFakeStackTransport, mapServicesByOrigin } from '@test/fakes/fake-stack-transport';
import { createServerGroup } from '@test/servers/server-group';

import { IN_MEMORY_PATH, openDatabase } from '../database/database';
import { addDevice } from '../pairing/devices';
import { listSubscriptions } from './subscriptions';

const NTFY = { url: 'http://ntfy.test', topic: 'media', summaries: { import: 'Ready' } };

const { addServer, stopServers } = createServerGroup();

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

afterEach(async () => {
  await stopServers();
  jest.useRealTimers();
});

interface WatchOptions extends Partial<AlertSubscription>, Partial<Pick<WatchedService, 'credentials'>> {
  permissions?: Permission[];
}

async function watchService(type: 'radarr' | 'sonarr' | 'seerr', options: WatchOptions = {}) {
  const startedAtMs = Date.now();
  const stack = createFakeStack({ getNowMs: () => startedAtMs });
  const { permissions = ['alerts'], credentials = stack.services[type].credentials, ...overrides } = options;
  const ntfy = createFakeNtfy();
  const network = createFakeStackTransport({ ...mapServicesByOrigin(stack.services), [NTFY.url]: ntfy });
  const database = await openDatabase(IN_MEMORY_PATH);
  const companion = await addServer(createInProcessCompanion({ stack, database, createTransports: () => network }));

  const { device, deviceToken } = await addDevice(database, { name: 'Phone', permissions, pairedAtMs: startedAtMs });
  const { transport } = createFakeStackTransport({ [companion.url]: { app: companion } });
  const defaults = { headers: { authorization: `Bearer ${deviceToken}` } };
  const relay = createAlertRelay(createHttpClient({ transport, baseUrl: companion.url, defaults }));
  const services = [{ id: type, type, url: `http://${type}.test`, credentials, proxyHeaders: {} }];
  const webhook = (await relay.saveSubscription(createSubscription({ services, ...overrides }))).services[0]?.webhook;
  invariant(webhook, 'The subscription has no webhook');
  await jest.advanceTimersByTimeAsync(1);

  return {
    stack,
    network,
    database,
    ntfyMessages: ntfy.messages,
    revokeDevice: () => companion.revokeDevice(device.id),
    listAlerts: async () => (await relay.listAlerts({})).map(({ alert }) => alert),
    postWebhook: (body: object, password = webhook.password) =>
      companion.fetch(createWebhookRequest({ ...webhook, password }, body)),
  };
}

test('refuses a device without the alerts permission', async () => {
  await expect(watchService('radarr', { permissions: ['view'] })).rejects.toMatchObject({ details: { status: 403 } });
});

test('refuses a webhook with a wrong password', async () => {
  const { postWebhook, listAlerts } = await watchService('radarr');

  const response = await postWebhook(createRadarrWebhook(), 'wrong');

  expect(response.status).toBe(401);
  expect(await listAlerts()).toEqual([]);
});

test("accepts a service's test webhook without an alert", async () => {
  const { postWebhook, listAlerts } = await watchService('radarr');

  const response = await postWebhook({ ...createRadarrWebhook(), eventType: 'Test' });

  expect(response.status).toBe(204);
  expect(await listAlerts()).toEqual([]);
});

test("turns Seerr's webhook into a request alert", async () => {
  const { postWebhook, listAlerts } = await watchService('seerr');

  await postWebhook(SEERR_WEBHOOK);

  expect(await listAlerts()).toMatchObject([
    { event: 'request', title: 'Moth Parish', serviceId: 'seerr', requestedBy: 'Maya', isPending: true },
  ]);
});

test('ignores an event that is switched off', async () => {
  const { postWebhook, listAlerts } = await watchService('radarr', { events: ['failure'] });

  await postWebhook(createRadarrWebhook());

  expect(await listAlerts()).toEqual([]);
});

test("forwards a season's imports to ntfy once", async () => {
  const { postWebhook, ntfyMessages } = await watchService('sonarr', { ntfy: NTFY });

  await postWebhook(createSonarrWebhook(1));
  await postWebhook(createSonarrWebhook(2));
  await jest.advanceTimersByTimeAsync(1);

  expect(ntfyMessages).toMatchObject([{ title: 'Ringfall' }]);
});

test('forwards an alert when ntfy is back', async () => {
  const { postWebhook, network, ntfyMessages } = await watchService('radarr', { ntfy: NTFY });
  network.setReachable(NTFY.url, false);
  await postWebhook(createRadarrWebhook());
  await jest.advanceTimersByTimeAsync(1);

  network.setReachable(NTFY.url, true);
  await jest.advanceTimersByTimeAsync(2 * CHECK_INTERVAL_MS);

  expect(ntfyMessages).toMatchObject([{ title: 'Film 1', message: 'Ready' }]);
});

test('does not send a token that ntfy has refused again', async () => {
  const { postWebhook, network } = await watchService('sonarr', { ntfy: { ...NTFY, token: 'wrong' } });
  await postWebhook(createSonarrWebhook(1));
  await jest.advanceTimersByTimeAsync(1);

  await postWebhook(createRadarrWebhook());
  await jest.advanceTimersByTimeAsync(CHECK_INTERVAL_MS);

  expect(network.requests.filter(({ url }) => url.startsWith(NTFY.url))).toHaveLength(1);
});

test('reports a failed download once', async () => {
  const { stack, listAlerts } = await watchService('radarr');

  const title = failFilmDownload(stack.state);
  await jest.advanceTimersByTimeAsync(3 * CHECK_INTERVAL_MS);

  expect(await listAlerts()).toMatchObject([{ event: 'failure', cause: 'downloadFailed', title }]);
});

test('does not send a refused credential again', async () => {
  const { network } = await watchService('radarr', { credentials: { apiKey: 'wrong' } });

  await jest.advanceTimersByTimeAsync(3 * CHECK_INTERVAL_MS);

  expect(network.requests).toHaveLength(1);
});

test('erases the credentials of a revoked device', async () => {
  const { database, revokeDevice } = await watchService('radarr');

  await revokeDevice();

  expect(await listSubscriptions(database)).toEqual([]);
});
