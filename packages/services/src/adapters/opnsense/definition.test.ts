import { connectFakeServer, type ConnectionOptions, overrideResponse } from '@test/adapters/connect-fake-server';
import { createFakeOpnsense } from '@test/fakes/network/fake-opnsense';

import { opnsenseDefinition } from './definition';

function connectOpnsense(options: Parameters<typeof createFakeOpnsense>[0] & ConnectionOptions = {}) {
  return connectFakeServer(opnsenseDefinition, createFakeOpnsense(options), options);
}

function listDevices(options?: Parameters<typeof createFakeOpnsense>[0]) {
  return connectOpnsense(options).adapter.networkController?.listDevices();
}

test('is recognised without a credential', async () => {
  expect(await opnsenseDefinition.probeIdentity(connectOpnsense().http)).toEqual({});
});

test('does not recognise another product', async () => {
  const { http } = connectOpnsense({ overrides: overrideResponse('*', { name: 'other' }) });

  await expect(opnsenseDefinition.probeIdentity(http)).rejects.toMatchObject({ kind: 'invalidResponse' });
});

test('reports its version', async () => {
  expect(await connectOpnsense().adapter.testConnection()).toEqual({ version: '26.7.1' });
});

test('refuses a wrong secret', async () => {
  const { adapter } = connectOpnsense({ credentials: { apiKey: 'opnsense-key', apiSecret: 'wrong' } });

  await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
});

test('distinguishes a missing privilege from a wrong key', async () => {
  const { adapter } = connectOpnsense({ allowedPathPattern: /leases/ });

  await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'forbidden' });
});

test.each([/get_arp$/, /getArp$/])('needs only the privilege for %s', async (allowedPathPattern) => {
  expect(await listDevices({ allowedPathPattern })).toHaveLength(2);
});

test.each(['/api/dnsmasq/leases/search', '/api/kea/leases4/search'])('names a device from %s', async (leasePath) => {
  expect(await listDevices({ leasePath })).toContainEqual(
    expect.objectContaining({
      name: 'phone',
      isOnline: true,
      ipAddresses: ['192.168.1.10'],
      macAddress: '02:00:00:00:00:0a',
    }),
  );
});

test('merges the IP addresses of one MAC address', async () => {
  expect(await listDevices()).toContainEqual(
    expect.objectContaining({ ipAddresses: ['192.168.1.20', '192.168.1.21'] }),
  );
});

test('lists a lease without an ARP entry as offline', async () => {
  const devices = await listDevices();

  expect(devices?.filter(({ isOnline }) => !isOnline)).toMatchObject([
    { name: undefined, ipAddresses: ['192.168.1.11'] },
  ]);
});
