import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { AlertSubscription } from '@media-control/companion-protocol/alert-relay';
import { parsePairingCode } from '@media-control/companion-protocol/pairing-code';
import { companionDefinition } from '@media-control/services/adapters/companion/definition';
import { redeemPairingToken } from '@media-control/services/adapters/companion/pairing';
import { invariant } from 'es-toolkit/util/invariant';
import getPort from 'get-port';

import type { CompanionControls } from '@dev/companion/companion-controls';
import { startLocalCompanion } from '@dev/companion/start-dev-companion';
import { startFakeServices } from '@dev/fake-services/start-fake-services';
import { createNodeAdapter, createNodeHttpClient } from '@dev/node/node-adapter';
import { createSubscription } from '@test/factories/alerts';

import { createWebhookRequest } from './webhook-request';

async function pairRelay(companion: CompanionControls) {
  const result = parsePairingCode(await companion.createPairingCode());
  invariant(result.kind === 'valid', `Expected a valid pairing code; got ${result.kind}`);
  const { url, fingerprint, token } = result.code;
  const { deviceToken } = await redeemPairingToken(createNodeHttpClient({ url, fingerprint }), {
    token,
    deviceName: 'Test phone',
    permissions: ['alerts'],
  });
  const { alertRelay } = createNodeAdapter(companionDefinition, {
    url,
    fingerprint,
    credentials: { token: deviceToken },
  });
  invariant(alertRelay, 'The companion adapter has no alertRelay capability');
  return alertRelay;
}

/** Starts a companion with TLS and a database file on loopback, which watches a fake Radarr for one paired device. */
export async function startAlertCompanion(ntfy?: AlertSubscription['ntfy']) {
  const directory = await mkdtemp(join(tmpdir(), 'media-control-alerts-'));
  // With a stopped clock, the fake Radarr imports nothing by itself.
  const startedAtMs = Date.now();
  const fakeServices = await startFakeServices({ getNowMs: () => startedAtMs });
  const dockerHost = `tcp://${new URL(fakeServices.services.docker.url).host}`;
  const options = { port: await getPort(), webhookPort: await getPort(), databasePath: join(directory, 'db.sqlite') };
  let companion = await startLocalCompanion(dockerHost, options);

  const relay = await pairRelay(companion);
  const { type, url, credentials } = fakeServices.services.radarr;
  const subscription = createSubscription({ services: [{ id: type, type, url, credentials, proxyHeaders: {} }], ntfy });
  const [service] = (await relay.saveSubscription(subscription)).services;
  invariant(service?.isReachable, 'The companion cannot reach the fake Radarr');

  return {
    relay,
    webhook: service.webhook,
    async postWebhook(body: object) {
      const { status } = await fetch(createWebhookRequest(service.webhook, body));
      invariant(status === 204, `Expected status 204 from the webhook; got ${status}`);
    },
    async restart() {
      await companion.stop();
      companion = await startLocalCompanion(dockerHost, options);
    },
    async stop() {
      await companion.stop();
      await fakeServices.stop();
      await rm(directory, { recursive: true });
    },
  };
}
