import { noop } from 'es-toolkit/function/noop';

import { connectFakeServer, type ConnectionOptions } from '@test/adapters/connect-fake-server';
import { createFakeUnraid, type FakeUnraidOptions, UNRAID_CONTAINER_ID } from '@test/fakes/fake-unraid';

import { unraidDefinition } from './definition';

const CONTAINER = { environmentId: 'local', containerId: UNRAID_CONTAINER_ID };

function connectUnraid(options: FakeUnraidOptions & ConnectionOptions = {}) {
  const server = createFakeUnraid(options);
  return { ...connectFakeServer(unraidDefinition, server, options), server };
}

afterEach(() => jest.useRealTimers());

describe('connection', () => {
  test('is recognised without a credential', async () => {
    expect(await unraidDefinition.probeIdentity(connectUnraid().http)).toEqual({});
  });

  test('reports the version', async () => {
    expect(await connectUnraid().adapter.testConnection()).toEqual({ version: '7.3.0' });
  });

  test.each([
    [{ credentials: { apiKey: 'wrong' } }, 'unauthorised'],
    [{ errors: { info: { code: 'FORBIDDEN', message: 'Forbidden resource' } } }, 'forbidden'],
  ])('reads the error in a 200 reply for %j', async (options, kind) => {
    await expect(connectUnraid(options).adapter.testConnection()).rejects.toMatchObject({ kind });
  });
});

describe('virtual machines', () => {
  test('lists the guests, and warns that a shutdown cuts the power after 10 seconds', async () => {
    expect(await connectUnraid().adapter.hypervisor?.listVirtualMachines()).toMatchObject([
      { name: 'Windows', state: 'running', powerOffDelaysSec: { shutDown: 10 } },
      { name: 'Ubuntu', state: 'crashed' },
    ]);
  });

  test('lists none when the VM manager is switched off', async () => {
    const vms = { code: 'INTERNAL_SERVER_ERROR', message: 'Failed to retrieve VM domains: VMs are not available' };

    expect(await connectUnraid({ errors: { vms } }).adapter.hypervisor?.listVirtualMachines()).toEqual([]);
  });

  test.each([
    [{ roles: ['VIEWER'] }, false],
    [{ roles: ['VIEWER'], permissions: [{ resource: 'DOCKER', actions: ['UPDATE_ANY'] }] }, false],
    [{ roles: ['VIEWER'], permissions: [{ resource: 'VMS', actions: ['UPDATE_ANY'] }] }, true],
  ])('derives power control from the key %j', async (me, isExpected) => {
    const machines = await connectUnraid({ me }).adapter.hypervisor?.listVirtualMachines();

    expect(machines?.[0]?.canControlPower).toBe(isExpected);
  });

  test.each([
    ['startVirtualMachine', 'vm.start'],
    ['resumeVirtualMachine', 'vm.resume'],
    ['shutDownVirtualMachine', 'vm.stop'],
    ['rebootVirtualMachine', 'vm.reboot'],
  ] as const)('%s runs %s', async (method, expectedMutation) => {
    const { adapter, server } = connectUnraid();

    await adapter.hypervisor?.[method]({ machineId: 'server:vm-1' });

    expect(server.state.mutations).toEqual([`${expectedMutation} server:vm-1`]);
  });

  test("rejects a failed action with the server's explanation", async () => {
    const { adapter } = connectUnraid({ errors: { vm: { code: 'INTERNAL_SERVER_ERROR', message: 'Out of memory' } } });

    await expect(adapter.hypervisor?.startVirtualMachine({ machineId: 'server:vm-2' })).rejects.toMatchObject({
      details: { serverMessage: 'Out of memory' },
    });
  });
});

describe('storage', () => {
  test('lists the array and the pools in bytes', async () => {
    expect(await connectUnraid().adapter.storageHost?.listPools()).toMatchObject([
      {
        name: 'Array',
        health: 'degraded',
        usage: { usedBytes: 6e12, totalBytes: 16e12 },
        scan: { kind: 'check', progress: 0.4 },
      },
      { name: 'cache', health: 'healthy', usage: { usedBytes: 1e12, totalBytes: 8e12 } },
    ]);
  });

  test('lists the drives without waking them', async () => {
    const { adapter, server } = connectUnraid();

    expect(await adapter.storageHost?.listDrives()).toMatchObject([
      { name: 'parity', health: 'online', sizeBytes: 8e12, temperatureCelsius: 34 },
      { name: 'disk1', isAsleep: true, temperatureCelsius: undefined },
      { name: 'disk2', health: 'failing', attributes: { ioErrors: 128 } },
      { name: 'cache', isSolidState: true },
    ]);
    expect(server.state.areDrivesAsleep).toBe(true);
  });

  test('calls a drive healthy only when it has passed SMART and works in the array', async () => {
    const { storageHost } = connectUnraid().adapter;

    await storageHost?.measureSleepingDrives?.();

    expect((await storageHost?.listDrives())?.map(({ health }) => health)).toEqual([
      'healthy',
      'online',
      'failing',
      'online',
    ]);
  });
});

describe('host stats', () => {
  test('reports the load of the host', async () => {
    expect(await connectUnraid().adapter.hostMonitor?.listHosts()).toMatchObject([
      {
        name: 'Tower',
        sample: { cpuFraction: 0.125, memoryFraction: 0.25, receiveRateBps: 900, temperatureCelsius: 47 },
      },
    ]);
  });

  test('queries an older server only once a minute for a field that it lacks', async () => {
    const { adapter, server } = connectUnraid({ apiMinorVersion: 25 });

    await adapter.hostMonitor?.listHosts();
    await adapter.hostMonitor?.listHosts();

    expect(server.state.invalidQueryCount).toBe(1);
  });

  test('requests a refused field again after a minute', async () => {
    jest.useFakeTimers();
    const { adapter, server } = connectUnraid({ apiMinorVersion: 25 });
    await adapter.hostMonitor?.listHosts();

    jest.advanceTimersByTime(60_000);
    await adapter.hostMonitor?.listHosts();

    expect(server.state.invalidQueryCount).toBe(2);
  });
});

describe('containers', () => {
  test('lists a container with its stack, health and published ports', async () => {
    expect((await connectUnraid().adapter.containerHost?.listContainers())?.containers).toMatchObject([
      {
        name: 'plex',
        stackName: 'media',
        state: 'running',
        health: 'healthy',
        ports: [{ hostPort: 32401, containerPort: 32400 }],
      },
    ]);
  });

  test.each([
    [{}, ['start', 'stop', 'restart', 'update']],
    [{ apiMinorVersion: 29 }, ['start', 'stop', 'restart']],
    [{ me: { roles: ['VIEWER'] } }, []],
  ])('offers the actions that %j allows', async (options, allowedActions) => {
    expect(await connectUnraid(options).adapter.containerHost?.listContainers()).toMatchObject({
      containers: [{ allowedActions }],
    });
  });

  test.each([
    ['startContainer', {}, ['start']],
    ['startContainer', { container: { state: 'PAUSED' } }, ['unpause']],
    ['stopContainer', {}, ['stop']],
    ['restartContainer', {}, ['restart']],
    ['restartContainer', { apiMinorVersion: 35 }, ['stop', 'start']],
    ['updateContainer', {}, ['updateContainer']],
  ] as const)('%s with %j runs %j', async (method, options, expectedFields) => {
    const { adapter, server } = connectUnraid(options);

    await adapter.containerHost?.[method](CONTAINER);

    expect(server.state.mutations).toEqual(expectedFields.map((field) => `docker.${field} ${UNRAID_CONTAINER_ID}`));
  });

  test.each([
    [{}, [CONTAINER]],
    [{ apiMinorVersion: 29 }, []],
    [
      { container: { mounts: [{ Type: 'volume', Name: 'b'.repeat(64) }] } },
      [{ ...CONTAINER, blocker: 'anonymousVolumes' }],
    ],
  ])('lists the updates for %j', async (options, expectedUpdates) => {
    expect(await connectUnraid(options).adapter.containerHost?.listContainerUpdates()).toEqual(expectedUpdates);
  });

  test('collects stats from a subscription, and closes its socket', async () => {
    const { adapter, server } = connectUnraid();

    const stats = await adapter.containerHost?.listContainerStats({ containers: [CONTAINER] });

    expect(stats).toEqual([{ ...CONTAINER, cpuPercent: 14.2, memoryBytes: 2 ** 20, memoryLimitBytes: 2 ** 31 }]);
    expect(server.countOpenSockets()).toBe(0);
  });

  test('delivers the end of a log', async () => {
    const controller = new AbortController();
    const onLines = jest.fn(() => controller.abort());

    await connectUnraid().adapter.containerHost?.streamLogs({
      ...CONTAINER,
      tailLineCount: 50,
      signal: controller.signal,
      onOpen: noop,
      onLines,
    });

    expect(onLines).toHaveBeenCalledWith([
      { text: 'Listening', source: 'stdout', loggedAtMs: Date.UTC(2027, 0, 9, 10) },
    ]);
  });
});
