import { createNodeTransports } from '@media-control/companion/alerts/service-transports';
import { createHttpClient } from '@media-control/services/http/http-client';

import { createSelfSignedCertificate } from './certificate';
import { closeServers, startHttpsServer } from './pinned-tls/start-https-server';

const certificate = createSelfSignedCertificate();

afterEach(closeServers);

function sendRequest(port: number, fingerprint: string | undefined) {
  const http = createHttpClient({ ...createNodeTransports(fingerprint), baseUrl: `https://127.0.0.1:${port}` });
  return http.sendRequest({ path: '/' });
}

test('reaches a service whose certificate has the pinned fingerprint', async () => {
  const { port } = await startHttpsServer({ certificate });

  expect(await sendRequest(port, certificate.fingerprint)).toMatchObject({ text: 'ok' });
});

test.each([
  ['another pin', '0'.repeat(64)],
  ['no pin', undefined],
])('sends nothing to a self-signed service with %s', async (_title, fingerprint) => {
  const { port, requests } = await startHttpsServer({ certificate });

  await expect(sendRequest(port, fingerprint)).rejects.toMatchObject({ kind: 'unreachable' });
  expect(requests).toEqual([]);
});
