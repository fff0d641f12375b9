import { connectFakeServer, type ConnectionOptions, overrideResponse } from '@test/adapters/connect-fake-server';
import { createFakeProxmox, type FakeProxmoxOptions } from '@test/fakes/fake-proxmox';

import { proxmoxDefinition } from './definition';

function connectProxmox(options: FakeProxmoxOptions & ConnectionOptions = {}) {
  const server = createFakeProxmox(options);
  return { ...connectFakeServer(proxmoxDefinition, server, options), state: server.state };
}

function finishTask(task: Promise<void> | undefined) {
  return Promise.all([task, jest.advanceTimersByTimeAsync(2_000)]);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('connection', () => {
  test('is recognised without a credential', async () => {
    expect(await proxmoxDefinition.probeIdentity(connectProxmox().http)).toEqual({});
  });

  test('reports the version', async () => {
    expect(await connectProxmox().adapter.testConnection()).toEqual({ version: '9.3.1' });
  });

  test.each([
    [{ credentials: { tokenId: 'root@pam!phone', tokenSecret: 'wrong' } }, { kind: 'unauthorised' }],
    [{ permissions: {} }, { kind: 'forbidden', details: { reason: 'noPermissions' } }],
    [{ proxyHeaders: { Authorization: 'Basic YTpi' } }, { details: { reason: 'authorizationHeaderInUse' } }],
  ])('fails the test with %j', async (options, expectedError) => {
    await expect(connectProxmox(options).adapter.testConnection()).rejects.toMatchObject(expectedError);
  });
});

describe('guests', () => {
  test('lists QEMU and LXC guests without the templates', async () => {
    expect(await connectProxmox().adapter.hypervisor?.listVirtualMachines()).toMatchObject([
      { id: '100', kind: 'virtualMachine', state: 'running', cpuFraction: 0.25, canControlPower: true },
      { id: '101', kind: 'container', state: 'stopped', nodeName: 'pve-2' },
      { id: '102', isLocked: true },
    ]);
  });

  test.each<[FakeProxmoxOptions['permissions'], boolean[]]>([
    [{ '/vms': { 'VM.Audit': 1 }, '/vms/101': { 'VM.PowerMgmt': 0 } }, [false, true, false]],
    [{ '/vms': { 'VM.PowerMgmt': 1 }, '/vms/101': { 'VM.Audit': 1 } }, [true, false, true]],
    [{ '/vms': { 'VM.PowerMgmt': 0 } }, [false, false, false]],
  ])('derives power control from the permissions %j', async (permissions, expectedFlags) => {
    const machines = await connectProxmox({ permissions }).adapter.hypervisor?.listVirtualMachines();

    expect(machines?.map(({ canControlPower }) => canControlPower)).toEqual(expectedFlags);
  });

  test.each([
    ['startVirtualMachine', '101', 'pve-2/lxc/101/start'],
    ['resumeVirtualMachine', '100', 'pve-1/qemu/100/resume'],
    ['shutDownVirtualMachine', '100', 'pve-1/qemu/100/shutdown'],
    ['rebootVirtualMachine', '100', 'pve-1/qemu/100/reboot'],
  ] as const)('%s on guest %s sends %s and accepts warnings', async (method, machineId, expectedCommand) => {
    const { adapter, state } = connectProxmox({ taskExitStatus: 'WARNINGS: 1' });

    await finishTask(adapter.hypervisor?.[method]({ machineId }));

    expect(state.commands).toEqual([expectedCommand]);
  });

  test("rejects with the failed task's exit status", async () => {
    const { adapter } = connectProxmox({ taskExitStatus: 'VM quit/powerdown failed' });

    await expect(finishTask(adapter.hypervisor?.shutDownVirtualMachine({ machineId: '100' }))).rejects.toMatchObject({
      details: { reason: 'commandFailed', serverMessage: 'VM quit/powerdown failed' },
    });
  });

  test("reports the new state before the cluster's list does", async () => {
    const { hypervisor } = connectProxmox().adapter;

    await finishTask(hypervisor?.shutDownVirtualMachine({ machineId: '100' }));

    expect(await hypervisor?.listVirtualMachines()).toContainEqual(
      expect.objectContaining({ id: '100', state: 'stopped' }),
    );
  });
});

describe('storage', () => {
  test('lists a shared storage once, and gives a ZFS storage the health of its pool', async () => {
    expect(await connectProxmox().adapter.storageHost?.listPools()).toMatchObject([
      { name: 'backups', hostName: undefined, health: 'online', usage: { usedBytes: 300, totalBytes: 900 } },
      { name: 'local-zfs', hostName: 'pve-1', health: 'degraded' },
    ]);
  });

  test('does not call a pool healthy when the token may not read ZFS', async () => {
    const { adapter } = connectProxmox({
      overrides: overrideResponse('/api2/json/nodes/:node/disks/zfs', { data: null }, 403),
    });

    expect(await adapter.storageHost?.listPools()).toMatchObject([{ health: 'online' }, { health: 'online' }]);
  });

  test('reads the SMART log of an NVMe drive', async () => {
    const drives = await connectProxmox().adapter.storageHost?.listDrives();

    expect(drives?.[0]).toMatchObject({
      health: 'healthy',
      temperatureCelsius: 41,
      attributes: { sparePercent: 100, wearPercent: 7, powerOnHours: 12_034 },
    });
  });

  test.each([
    ['FAILED!', 'failing'],
    ['SMART Disabled', 'unknown'],
  ])('maps the SMART result %s to %s', async (smartHealth, expectedHealth) => {
    const drives = await connectProxmox({ smartHealth }).adapter.storageHost?.listDrives();

    expect(drives?.[0]?.health).toBe(expectedHealth);
  });

  test('lets a sleeping hard drive sleep, and reports its health as unknown', async () => {
    const { adapter, state } = connectProxmox();

    const drives = await adapter.storageHost?.listDrives();

    expect(state.isHardDriveAsleep).toBe(true);
    expect(drives?.[1]).toMatchObject({ name: 'sda', health: 'unknown', isMeasuredOnDemand: true });
  });

  test('keeps the values of a hard drive that was measured on request', async () => {
    const { storageHost } = connectProxmox().adapter;

    await storageHost?.measureSleepingDrives?.();

    expect((await storageHost?.listDrives())?.[1]).toMatchObject({
      health: 'warning',
      temperatureCelsius: 36,
      attributes: { reallocatedSectors: 12 },
    });
  });
});

describe('host stats', () => {
  test('lists the online nodes', async () => {
    expect(await connectProxmox().adapter.hostMonitor?.listHosts()).toMatchObject([
      { name: 'pve-1', loadAverage: 1.5, sample: { cpuFraction: 0.25, memoryFraction: 0.25, receiveRateBps: 900 } },
      { name: 'pve-2' },
    ]);
  });

  test('lists the measured samples of the requested period', async () => {
    const samples = await connectProxmox().adapter.hostMonitor?.listHistory?.({ hostId: 'pve-1', durationSec: 300 });

    expect(samples).toMatchObject([{ cpuFraction: 0.5, memoryFraction: 0.5 }]);
  });
});
