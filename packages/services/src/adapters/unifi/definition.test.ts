import { connectFakeServer, type ConnectionOptions, overrideResponse } from '@test/adapters/connect-fake-server';
import { createFakeUnifi, UNIFI_ACCOUNT } from '@test/fakes/network/fake-unifi';

import { createMemorySessionStore } from '../../http/session';
import { unifiDefinition } from './definition';

const WRONG_ACCOUNT = { ...UNIFI_ACCOUNT, password: 'wrong' };

function connectUnifi(options: Parameters<typeof createFakeUnifi>[0] & ConnectionOptions) {
  return connectFakeServer(unifiDefinition, createFakeUnifi(options), options);
}

function listDevices(options: Parameters<typeof connectUnifi>[0]) {
  return connectUnifi(options).adapter.networkController?.listDevices();
}

describe.each([
  { name: 'an API key', options: {}, wrongCredentials: { apiKey: 'wrong' } },
  { name: 'an account on UniFi OS', options: { credentials: UNIFI_ACCOUNT }, wrongCredentials: WRONG_ACCOUNT },
  { name: 'an account on a standalone controller', options: { isStandalone: true }, wrongCredentials: WRONG_ACCOUNT },
])('with $name', ({ options, wrongCredentials }) => {
  test('is recognised without a credential', async () => {
    expect(await unifiDefinition.probeIdentity(connectUnifi(options).http)).toEqual({});
  });

  test('reports its version', async () => {
    expect(await connectUnifi(options).adapter.testConnection()).toEqual({ version: '11.2.51' });
  });

  test('refuses a wrong credential', async () => {
    const { adapter } = connectUnifi({ ...options, credentials: wrongCredentials });

    await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
  });

  test('lists the equipment with its state', async () => {
    const devices = await listDevices(options);

    expect(devices?.filter(({ kind }) => kind === 'equipment')).toMatchObject([
      { name: 'Hallway AP', isOnline: true, hasUpdate: true },
      { name: 'Garden AP', isOnline: false },
    ]);
  });

  test('lists a connected client once, with its access point', async () => {
    const devices = await listDevices(options);

    expect(devices?.filter(({ kind }) => kind === 'wireless')).toMatchObject([
      {
        name: 'Phone',
        isOnline: true,
        ipAddresses: ['192.168.1.10'],
        macAddress: '02:00:00:00:00:0a',
        uplinkName: 'Hallway AP',
        connectedAtMs: Date.parse('2027-01-09T10:00Z'),
      },
    ]);
  });
});

test('reads every page of clients, including those without a MAC address', async () => {
  const devices = await listDevices({ vpnClientCount: 450 });

  expect(devices?.filter(({ kind }) => kind === 'vpn')).toHaveLength(450);
});

test('lists a known client that is not connected as offline', async () => {
  expect(await listDevices({ credentials: UNIFI_ACCOUNT })).toContainEqual(
    expect.objectContaining({
      name: 'printer',
      isOnline: false,
      ipAddresses: ['192.168.1.11'],
      lastSeenAtMs: 1_799_400_000_000,
    }),
  );
});

test('logs in again when its session has expired', async () => {
  const sessionStore = createMemorySessionStore('{"cookie":"TOKEN=expired"}');

  expect(await listDevices({ credentials: UNIFI_ACCOUNT, sessionStore })).toHaveLength(4);
});

test.each([
  [499, { code: 'MFA_AUTH_REQUIRED' }, 'twoFactorUnsupported'],
  [400, { meta: { rc: 'error', msg: 'api.err.Ubic2faTokenRequired' } }, 'twoFactorUnsupported'],
  [429, { code: 'AUTHENTICATION_FAILED_LIMIT_REACHED' }, 'addressBanned'],
])('explains a login answered with %i %j as %s', async (status, body, reason) => {
  const { adapter } = connectUnifi({
    credentials: UNIFI_ACCOUNT,
    overrides: overrideResponse('/api/auth/login', body, status),
  });

  await expect(adapter.testConnection()).rejects.toMatchObject({ details: { reason } });
});
