import type { NtfyTarget } from '@media-control/companion-protocol/alert-relay';
import { createNtfyTransport } from '@media-control/services/alerts/ntfy';
import { subscribeToAlerts } from '@media-control/services/alerts/subscribe-to-alerts';
import type { PushTransport } from '@media-control/services/model/alerts';
import { noop } from 'es-toolkit/function/noop';
import { range } from 'es-toolkit/math/range';

import { nodeHttpTransport } from '@dev/node/node-http-transport';
import { startAlertCompanion } from '@test/companion/start-alert-companion';
import { createRadarrWebhook } from '@test/factories/alerts';

import { createServerGroup } from './server-group';
import { startNtfy } from './start-ntfy';
import { waitUntil } from './wait-until';

const { addServer, stopServers } = createServerGroup();

afterEach(stopServers);

function connectNtfy(target: NtfyTarget) {
  return createNtfyTransport(nodeHttpTransport, target, { title: 'Test alert', body: 'It works' });
}

/** Subscribes as the app does. `dropConnection` ends the current connection, and not the subscription. */
async function startSubscriber(transport: PushTransport) {
  const abortController = new AbortController();
  let connectionController = new AbortController();
  let connectionCount = 0;
  const titles: (string | undefined)[] = [];
  const streamAlerts: PushTransport['streamAlerts'] = (options) => {
    connectionController = new AbortController();
    return transport.streamAlerts({
      ...options,
      signal: AbortSignal.any([options.signal, connectionController.signal]),
    });
  };
  const subscription = subscribeToAlerts(
    { ...transport, streamAlerts },
    {
      signal: abortController.signal,
      onOpen: () => (connectionCount += 1),
      onError: noop,
      onDeliveries: (deliveries) => titles.push(...deliveries.map(({ alert }) => alert?.title)),
    },
  );
  await waitUntil(() => connectionCount > 0);

  return {
    titles,
    getConnectionCount: () => connectionCount,
    dropConnection: () => connectionController.abort(),
    waitForCount: (count: number) => waitUntil(() => titles.length >= count),
    stop() {
      abortController.abort();
      return subscription;
    },
  };
}

async function startForwardingCompanion() {
  const ntfy = await addServer(startNtfy());
  const companion = await addServer(startAlertCompanion({ ...ntfy.target, summaries: { import: 'Ready to watch' } }));
  const subscriber = await addServer(startSubscriber(connectNtfy(ntfy.target)));
  return { ntfy, companion, subscriber };
}

async function postImports(companion: Awaited<ReturnType<typeof startAlertCompanion>>, filmNumbers: number[]) {
  for (const filmNumber of filmNumbers) {
    await companion.postWebhook(createRadarrWebhook(filmNumber));
  }
}

describe('the relay', () => {
  test('delivers a webhook to the app', async () => {
    const companion = await addServer(startAlertCompanion());
    const subscriber = await addServer(startSubscriber(companion.relay));

    await postImports(companion, [1]);
    await subscriber.waitForCount(1);

    expect(subscriber.titles).toEqual(['Film 1']);
  });

  test('delivers 1,000 events once each across dropped connections and a restart', async () => {
    const companion = await addServer(startAlertCompanion());
    const subscriber = await addServer(startSubscriber(companion.relay));

    await Promise.all([
      postImports(companion, range(1, 401)),
      subscriber.waitForCount(50).then(subscriber.dropConnection),
    ]);
    await subscriber.waitForCount(400);
    subscriber.dropConnection();
    await postImports(companion, range(401, 501));
    await companion.restart();
    await postImports(companion, range(501, 701));
    await subscriber.waitForCount(700);
    await companion.restart();
    await postImports(companion, range(701, 1001));
    await subscriber.waitForCount(1000);

    expect(subscriber.titles).toEqual(range(1, 1001).map((filmNumber) => `Film ${filmNumber}`));
    expect(subscriber.getConnectionCount()).toBeGreaterThanOrEqual(4);
  });

  test('serves only webhooks on its plain HTTP port', async () => {
    const { webhook } = await addServer(startAlertCompanion());

    const response = await fetch(new URL('/health', webhook.url));

    expect(response.status).toBe(404);
  });
});

describe('ntfy', () => {
  test('delivers a forwarded webhook to the app, with text and a link for its own app', async () => {
    const { ntfy, companion, subscriber } = await startForwardingCompanion();
    const { url, topic, token } = ntfy.target;

    await postImports(companion, [1]);
    await subscriber.waitForCount(1);
    const response = await fetch(`${url}/${topic}/json?poll=1`, { headers: { authorization: `Bearer ${token}` } });

    expect(subscriber.titles).toEqual(['Film 1']);
    expect(await response.json()).toMatchObject({
      title: 'Film 1',
      message: 'Ready to watch',
      click: expect.stringContaining('mediacontrol://alerts/open'),
    });
  });

  test('delivers what was published while the app was disconnected, once', async () => {
    const { ntfy, companion, subscriber } = await startForwardingCompanion();
    await postImports(companion, [1]);
    await subscriber.waitForCount(1);

    await ntfy.restart();
    await postImports(companion, [2, 3]);
    await subscriber.waitForCount(3);

    expect(subscriber.titles).toEqual(['Film 1', 'Film 2', 'Film 3']);
  });

  test('lists a test alert for the background task', async () => {
    const transport = connectNtfy((await addServer(startNtfy())).target);

    await transport.sendTestAlert();

    expect(await transport.listAlerts({})).toMatchObject([{ alert: { event: 'test' } }]);
  });

  test('refuses a wrong token', async () => {
    const { target } = await addServer(startNtfy());

    await expect(connectNtfy({ ...target, token: 'tk_wrong' }).listAlerts({})).rejects.toMatchObject({
      kind: 'unauthorised',
    });
  });
});
