import { totalmem, uptime } from 'node:os';

import { netdataDefinition } from '@media-control/services/adapters/netdata/definition';
import type { Host } from '@media-control/services/model/host-monitor';
import type { Adapter } from '@media-control/services/model/service-definition';

import { createNodeAdapter, createNodeHttpClient } from '@dev/node/node-adapter';

import { createServerGroup } from './server-group';
import { NETDATA_HOSTNAME, startNetdata } from './start-netdata';
import { waitUntil } from './wait-until';

const { addServer, stopServers } = createServerGroup();
let url: string;
let adapter: Adapter;
let host: Host | undefined;

beforeAll(async () => {
  ({ url } = await addServer(startNetdata()));
  adapter = createNodeAdapter(netdataDefinition, { url });
  // A new agent's charts get their first values one after the other.
  host = await waitUntil(
    async () => (await adapter.hostMonitor?.listHosts())?.[0],
    (candidate) =>
      candidate?.loadAverage !== undefined &&
      [candidate.uptimeSec, candidate.memoryTotalBytes, candidate.sample.cpuFraction].every(Boolean),
  );
});

afterAll(stopServers);

test('identifies the agent by its machine GUID', async () => {
  const { instanceId } = await netdataDefinition.probeIdentity(createNodeHttpClient({ url }));

  expect(instanceId).toMatch(/^[\da-f-]{36}$/);
});

test('reports the version', async () => {
  expect((await adapter.testConnection()).version).toMatch(/^\d+\.\d+/);
});

test('reports the host name', () => {
  expect(host?.name).toBe(NETDATA_HOSTNAME);
});

test('agrees with the operating system on the total memory', () => {
  expect(Number(host?.memoryTotalBytes) / totalmem()).toBeCloseTo(1, 1);
});

test('reports an uptime that the operating system has reached', () => {
  expect(host?.uptimeSec).toBeGreaterThan(0);
  expect(host?.uptimeSec).toBeLessThanOrEqual(uptime());
});

test.each(['cpuFraction', 'memoryFraction'] as const)('reports %s from 0 to 1', (metric) => {
  expect(host?.sample[metric]).toBeGreaterThanOrEqual(0);
  expect(host?.sample[metric]).toBeLessThanOrEqual(1);
});

test('lists the CPU history', async () => {
  const history = await adapter.hostMonitor?.listHistory?.({ hostId: String(host?.id), durationSec: 300 });

  expect(history?.some(({ cpuFraction }) => cpuFraction !== undefined)).toBe(true);
});
