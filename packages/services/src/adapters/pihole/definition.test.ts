import { connectFakeServer, overrideResponse } from '@test/adapters/connect-fake-server';
import { createFakePihole } from '@test/fakes/dns/fake-pihole';

import { createMemorySessionStore } from '../../http/session';
import { piholeDefinition } from './definition';

test('leaves no session open after a connection test', async () => {
  const server = createFakePihole();

  await connectFakeServer(piholeDefinition, server).adapter.testConnection();

  expect(server.sessionIds.size).toBe(0);
});

test('opens one session for parallel reads', async () => {
  const server = createFakePihole();
  const { dnsBlocker } = connectFakeServer(piholeDefinition, server).adapter;

  await Promise.all([dnsBlocker?.getBlockingState(), dnsBlocker?.getQueryStats(), dnsBlocker?.getQueryBreakdown()]);

  expect(server.sessionIds.size).toBe(1);
});

test('reuses its stored session after a restart, even when no other is free', async () => {
  const server = createFakePihole({ otherSessionCount: 15 });
  const sessionStore = createMemorySessionStore();
  await connectFakeServer(piholeDefinition, server, { sessionStore }).adapter.dnsBlocker?.getQueryStats();

  await connectFakeServer(piholeDefinition, server, { sessionStore }).adapter.testConnection();

  expect([...server.sessionIds]).toEqual([sessionStore.readSession()]);
});

test('logs in again when its session has expired', async () => {
  const { adapter } = connectFakeServer(piholeDefinition, createFakePihole(), {
    sessionStore: createMemorySessionStore('expired'),
  });

  expect(await adapter.dnsBlocker?.getBlockingState()).toEqual({ status: 'enabled' });
});

test.each([
  [{ otherSessionCount: 16 }, 'sessionLimitReached'],
  [{ hasTwoFactor: true }, 'twoFactorUnsupported'],
])('explains a login that fails with %j as %s', async (options, reason) => {
  const { adapter } = connectFakeServer(piholeDefinition, createFakePihole(options));

  await expect(adapter.testConnection()).rejects.toMatchObject({ details: { reason } });
});

test('connects to a server without a password', async () => {
  const { adapter } = connectFakeServer(piholeDefinition, createFakePihole({ hasPassword: false }));

  expect(await adapter.testConnection()).toEqual({ version: 'v6.4' });
});

test.each([
  [{ blocking: 'failed', timer: null }, 'unknown'],
  [{ blocking: 'enabled', timer: 30 }, 'enabled'],
])('reads %j as %s', async (body, status) => {
  const { adapter } = connectFakeServer(piholeDefinition, createFakePihole(), {
    overrides: overrideResponse('/api/dns/blocking', body),
  });

  expect(await adapter.dnsBlocker?.getBlockingState()).toEqual({ status });
});
