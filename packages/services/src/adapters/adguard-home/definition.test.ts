import { connectFakeServer } from '@test/adapters/connect-fake-server';
import { overrideAllResponses } from '@test/adapters/override-all-responses';
import { createFakeAdguardHome } from '@test/fakes/dns/fake-adguard-home';

import { adguardHomeDefinition } from './definition';

test('sends a wrong password once, however many reads there are', async () => {
  const server = createFakeAdguardHome();
  const credentials = { username: 'admin', password: 'wrong' };
  const { dnsBlocker } = connectFakeServer(adguardHomeDefinition, server, { credentials }).adapter;

  await Promise.allSettled([dnsBlocker?.getBlockingState(), dnsBlocker?.getQueryStats()]);
  await Promise.allSettled([dnsBlocker?.getQueryBreakdown()]);

  expect(server.state.failedLoginCount).toBe(1);
});

test('distinguishes a banned address from a wrong password', async () => {
  const { adapter } = connectFakeServer(adguardHomeDefinition, createFakeAdguardHome({ failedLoginCount: 5 }));

  await expect(adapter.testConnection()).rejects.toMatchObject({
    kind: 'forbidden',
    details: { reason: 'addressBanned' },
  });
});

test('connects to a server without users', async () => {
  const { adapter } = connectFakeServer(adguardHomeDefinition, createFakeAdguardHome({ hasUsers: false }));

  expect(await adapter.testConnection()).toEqual({ version: 'v1.0.0' });
});

test("does not accept a proxy's challenge as its own refusal", async () => {
  const overrides = overrideAllResponses('', { status: 401, headers: { 'WWW-Authenticate': 'Basic' } });
  const { http } = connectFakeServer(adguardHomeDefinition, createFakeAdguardHome(), { overrides });

  await expect(adguardHomeDefinition.probeIdentity(http)).rejects.toMatchObject({ kind: 'proxyLogin' });
});

test.each([
  ['hours', 2],
  ['days', 48],
])('reads two buckets of %s as a period of %i hours', async (timeUnits, periodHours) => {
  const { adapter } = connectFakeServer(adguardHomeDefinition, createFakeAdguardHome({ timeUnits }));

  expect(await adapter.dnsBlocker?.getQueryStats()).toMatchObject({ periodHours });
});

test('converts the response time from seconds', async () => {
  const { adapter } = connectFakeServer(adguardHomeDefinition, createFakeAdguardHome());

  expect(await adapter.dnsBlocker?.getQueryStats()).toMatchObject({ averageResponseTimeMs: 12 });
});
