import { range } from 'es-toolkit/math/range';

import { overrideAllResponses } from '@test/adapters/override-all-responses';
import { connectTransmission } from '@test/adapters/transmission';

const WRONG_CREDENTIALS = { username: 'admin', password: 'wrong' };

test('signs in with punctuation, spaces and non-ASCII letters in the password', async () => {
  const { adapter } = connectTransmission({ password: ' pä:ss&wörd密 ' });

  expect(await adapter.testConnection()).toHaveProperty('version');
});

test.each([WRONG_CREDENTIALS, {}])('reports the credentials %j as unauthorised', async (credentials) => {
  const { adapter } = connectTransmission({ password: 'secret', credentials });

  await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
});

test('does not send a refused password again', async () => {
  const { adapter, client, requests } = connectTransmission({ password: 'secret', credentials: WRONG_CREDENTIALS });
  await Promise.allSettled([adapter.testConnection()]);

  await expect(client.listDownloads()).rejects.toMatchObject({ kind: 'unauthorised' });
  expect(requests).toHaveLength(1);
});

test("names the conflict with a proxy's Authorization header", async () => {
  const { adapter } = connectTransmission({
    password: 'secret',
    proxyHeaders: { Authorization: 'Basic cHJveHk6c2VjcmV0' },
  });

  await expect(adapter.testConnection()).rejects.toMatchObject({ details: { reason: 'authorizationHeaderInUse' } });
});

test('completes five parallel reads after the session id changed', async () => {
  const { adapter, daemon } = connectTransmission();
  await adapter.testConnection();
  daemon.restart();

  await expect(Promise.all(range(5).map(() => adapter.testConnection()))).resolves.toHaveLength(5);
});

test('executes a write once when it has to be sent again with a session id', async () => {
  const { client, daemon } = connectTransmission();

  await client.pauseDownload({ downloadId: 'a1' });

  expect(daemon.calls).toHaveLength(1);
});

test('stops after the second 409 when a proxy drops the session id', async () => {
  const overrides = overrideAllResponses('', { status: 409, headers: { 'X-Transmission-Session-Id': 'id' } });
  const { adapter, requests } = connectTransmission({ overrides });

  await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'rejected' });
  expect(requests).toHaveLength(2);
});
