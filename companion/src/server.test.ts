import { API_PATHS } from '@media-control/companion-protocol/paths';
import { range } from 'es-toolkit/math/range';

import { startLocalCompanion } from '@dev/companion/start-dev-companion';
import { createNodeHttpClient } from '@dev/node/node-adapter';
import { fetchErrorCode } from '@test/companion/companion-client';
import { defineCompanionTests } from '@test/companion/companion-suite';
import { decodePairingCode } from '@test/companion/decode-pairing-code';
import { startFakeEngine } from '@test/companion/start-fake-engine';
import { createServerGroup } from '@test/servers/server-group';

import { MAX_FAILURE_COUNT } from './http/failure-limiter';

const VERIFICATION_DURATION_MS = 0;

// One test starts the command line in a second process.
jest.setTimeout(60_000);

describe('the companion on the fake Engine', () => {
  defineCompanionTests(startFakeEngine, VERIFICATION_DURATION_MS);
});

describe('X-Forwarded-For', () => {
  const { addServer, stopServers } = createServerGroup();

  afterEach(stopServers);

  test.each([
    { tlsMode: 'proxy', behaviour: 'separates clients', expectedCode: 'unauthorised' },
    { tlsMode: 'self-signed', behaviour: 'is ignored', expectedCode: 'rateLimited' },
  ] as const)('$behaviour with tlsMode $tlsMode', async ({ tlsMode, expectedCode }) => {
    const { dockerHost } = await addServer(startFakeEngine());
    const companion = await addServer(startLocalCompanion(dockerHost, { tlsMode }));
    const http = createNodeHttpClient(decodePairingCode(await companion.createPairingCode()));
    const sendRequest = (clientAddress: string) =>
      fetchErrorCode(http, { path: API_PATHS.device, headers: { 'x-forwarded-for': `192.0.2.99, ${clientAddress}` } });

    await Promise.all(range(MAX_FAILURE_COUNT).map(() => sendRequest('192.0.2.1')));

    expect(await sendRequest('192.0.2.2')).toBe(expectedCode);
  });
});
