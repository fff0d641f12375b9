import { connectFakeServer } from '@test/adapters/connect-fake-server';
import { createFakeTailscale } from '@test/fakes/network/fake-tailscale';

import { tailscaleDefinition } from './definition';

function listDevices(deviceOverrides: object) {
  const { adapter } = connectFakeServer(tailscaleDefinition, createFakeTailscale([deviceOverrides]));
  return adapter.networkController?.listDevices();
}

test('is reachable without a credential', async () => {
  const { http } = connectFakeServer(tailscaleDefinition, createFakeTailscale());

  expect(await tailscaleDefinition.probeIdentity(http)).toEqual({});
});

test('refuses a wrong token', async () => {
  const { adapter } = connectFakeServer(tailscaleDefinition, createFakeTailscale(), {
    credentials: { token: 'wrong' },
  });

  await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
});

test('lists a connected device under its machine name', async () => {
  expect(await listDevices({ name: 'atlas.example.ts.net', hostname: 'localhost' })).toMatchObject([
    { name: 'atlas', kind: 'vpn', isOnline: true, ipAddresses: ['100.64.0.1', 'fd7a:115c:a1e0::1'] },
  ]);
});

test('reports when a disconnected device was last seen', async () => {
  expect(await listDevices({ connectedToControl: false, lastSeen: '2027-01-08T20:00:00Z' })).toMatchObject([
    { isOnline: false, lastSeenAtMs: Date.parse('2027-01-08T20:00Z') },
  ]);
});

test.each([
  [{ expires: '2027-02-01T00:00:00Z' }, Date.parse('2027-02-01T00:00Z')],
  [{ expires: '2027-02-01T00:00:00Z', keyExpiryDisabled: true }, undefined],
  [{ expires: '0001-01-01T00:00:00Z' }, undefined],
])('reads the key expiry of %j', async (device, keyExpiresAtMs) => {
  expect(await listDevices(device)).toMatchObject([{ keyExpiresAtMs }]);
});
