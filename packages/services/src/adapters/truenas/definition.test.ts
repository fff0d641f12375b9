import { connectFakeServer, type ConnectionOptions } from '@test/adapters/connect-fake-server';
import { createFakeTruenas, type FakeTruenasOptions, TRUENAS_ORIGIN } from '@test/fakes/fake-truenas';

import { truenasDefinition } from './definition';

const MACHINE = { machineId: '3' };

function connectTruenas(options: FakeTruenasOptions & ConnectionOptions = {}) {
  const server = createFakeTruenas(options);
  return { ...connectFakeServer(truenasDefinition, server, { origin: TRUENAS_ORIGIN, ...options }), server };
}

function listDrives(options?: FakeTruenasOptions) {
  return connectTruenas(options).adapter.storageHost?.listDrives();
}

describe('connection', () => {
  test('is recognised without a credential', async () => {
    expect(await truenasDefinition.probeIdentity(connectTruenas().http)).toEqual({});
  });

  test('never sends the key without TLS', async () => {
    const { adapter, server } = connectTruenas({ origin: 'http://truenas.test' });

    await expect(adapter.testConnection()).rejects.toMatchObject({ details: { reason: 'tlsRequired' } });
    expect(server.listCalls('auth.login_ex')).toEqual([]);
  });

  test('logs in once for all calls', async () => {
    const { adapter, server } = connectTruenas();

    await Promise.all([adapter.testConnection(), adapter.storageHost?.listPools()]);
    await adapter.storageHost?.listDrives();

    expect(server.listCalls('auth.login_ex')).toHaveLength(1);
  });

  test('refuses a wrong key and does not send it again', async () => {
    const { adapter, server } = connectTruenas({ credentials: { username: 'truenas_admin', apiKey: 'wrong' } });

    await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
    await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
    expect(server.listCalls('auth.login_ex')).toHaveLength(1);
    expect(server.countOpenSockets()).toBe(0);
  });

  test.each([
    [{ isKeyExpired: true }, { kind: 'unauthorised', details: { reason: 'keyRevoked' } }],
    [{ faults: { 'system.info': 'EACCES' } }, { kind: 'forbidden' }],
    [{ faults: { 'system.info': 'ENOTAUTHENTICATED' } }, { kind: 'unreachable' }],
  ])('fails the test with %j', async (options, expectedError) => {
    await expect(connectTruenas(options).adapter.testConnection()).rejects.toMatchObject(expectedError);
  });

  test('opens a new socket after the server has closed the first', async () => {
    const { adapter, server } = connectTruenas();
    await adapter.testConnection();

    server.closeSockets();

    expect(await adapter.testConnection()).toEqual({ version: '25.10.1' });
  });
});

describe('virtual machines', () => {
  test('lists a guest with its hardware, and warns that a reboot can cut the power', async () => {
    expect(await connectTruenas().adapter.hypervisor?.listVirtualMachines()).toMatchObject([
      {
        id: '3',
        state: 'running',
        cpuCount: 4,
        memoryTotalBytes: 2 ** 32,
        canControlPower: true,
        powerOffDelaysSec: { reboot: 90 },
      },
    ]);
  });

  test('offers no power control to a read-only account', async () => {
    const { adapter } = connectTruenas({ roles: ['READONLY_ADMIN', 'VM_READ'] });

    expect(await adapter.hypervisor?.listVirtualMachines()).toMatchObject([{ canControlPower: false }]);
  });

  test.each([
    ['startVirtualMachine', 'vm.start', [3]],
    ['resumeVirtualMachine', 'vm.resume', [3]],
    ['rebootVirtualMachine', 'vm.restart', [3]],
    ['shutDownVirtualMachine', 'vm.stop', [3, { force: false, force_after_timeout: false }]],
  ] as const)('%s calls %s', async (method, expectedMethod, expectedParameters) => {
    const { adapter, server } = connectTruenas();

    await adapter.hypervisor?.[method](MACHINE);

    expect(server.listCalls(expectedMethod)).toEqual([expectedParameters]);
  });

  test.each([
    [{ jobError: 'Domain not found' }, { reason: 'commandFailed', serverMessage: 'Domain not found' }],
    [{ isShutdownIgnored: true }, { reason: 'shutdownIgnored' }],
  ])('reports a shutdown with %j as failed', async (options, details) => {
    await expect(connectTruenas(options).adapter.hypervisor?.shutDownVirtualMachine(MACHINE)).rejects.toMatchObject({
      details,
    });
  });
});

describe('storage', () => {
  test('lists pools with their usable space', async () => {
    expect(await connectTruenas().adapter.storageHost?.listPools()).toMatchObject([
      {
        name: 'tank',
        health: 'degraded',
        usage: { usedBytes: 400, totalBytes: 750 },
        scan: { kind: 'rebuild', progress: 0.25 },
      },
      { name: 'old', health: 'offline', usage: undefined },
    ]);
  });

  test("takes a drive's health from its pool, and does not guess that of a drive outside any", async () => {
    expect(await listDrives()).toMatchObject([
      { name: 'sda', poolName: 'tank', health: 'healthy', temperatureCelsius: 35 },
      { name: 'sdb', health: 'failing', temperatureCelsius: undefined },
      { name: 'sdaa', health: 'unknown' },
    ]);
  });

  test.each([
    ['SMARTUncorrectedErrors', '4 uncorrectable errors reported for sdaa (S-sdaa).', { uncorrectableErrors: 4 }],
    ['SMARTFailedSelfTest', 'sdaa (S-sdaa) failed a SMART selftest.', { failedSelfTests: 1 }],
    ['SMART', 'Device: /dev/sdaa [SAT], 8 Currently unreadable (pending) sectors.', { pendingSectors: 8 }],
  ])('applies an alert of class %s to the drive that it names', async (klass, formatted, attributes) => {
    const drives = await listDrives({ alerts: [{ klass, formatted }] });

    expect(drives).toMatchObject([{ health: 'healthy' }, { health: 'failing' }, { health: 'warning', attributes }]);
  });

  test('does not call a drive healthy when the alerts cannot be read', async () => {
    const drives = await listDrives({ faults: { 'alert.list': 'EACCES' } });

    expect(drives?.[0]?.health).toBe('online');
  });

  test('reads no temperature sensor when a drive can be asleep', async () => {
    const { adapter, server } = connectTruenas({ hddstandby: '30' });

    await adapter.storageHost?.listDrives();

    expect(server.listCalls('disk.temperatures')).toEqual([]);
  });

  test('keeps the temperatures that were measured on request', async () => {
    const { storageHost } = connectTruenas({ hddstandby: '30' }).adapter;

    await storageHost?.measureSleepingDrives?.();

    expect((await storageHost?.listDrives())?.[0]?.temperatureCelsius).toBe(35);
  });
});

describe('host stats', () => {
  test('counts neither the ZFS cache nor a bridge', async () => {
    expect(await connectTruenas().adapter.hostMonitor?.listHosts()).toMatchObject([
      {
        name: 'vault',
        loadAverage: 0.8,
        sample: { cpuFraction: 0.23, memoryFraction: 0.25, receiveRateBps: 900, temperatureCelsius: 48 },
      },
    ]);
  });

  test('ends its subscription after one event', async () => {
    const { adapter, server } = connectTruenas();

    await adapter.hostMonitor?.listHosts();

    expect(server.listCalls('core.unsubscribe')).toEqual([['subscription-1']]);
  });
});
