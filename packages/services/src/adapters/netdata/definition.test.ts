import { connectFakeServer, type ConnectionOptions, overrideResponse } from '@test/adapters/connect-fake-server';
import { createFakeNetdata } from '@test/fakes/fake-netdata';

import { netdataDefinition } from './definition';

const NOW_MS = Date.parse('2027-01-09T10:00Z');

function connectNetdata(apiVersion: 1 | 3, options?: ConnectionOptions) {
  const server = createFakeNetdata(apiVersion);
  return { server, ...connectFakeServer(netdataDefinition, server, options) };
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  { apiVersion: 1, version: '1.37.1' },
  { apiVersion: 3, version: '2.13.0' },
] as const)('API $apiVersion', ({ apiVersion, version }) => {
  test('identifies the agent by its machine GUID', async () => {
    const { http, server } = connectNetdata(apiVersion);

    expect(await netdataDefinition.probeIdentity(http)).toEqual({ instanceId: server.machineGuid });
  });

  test('reports the version', async () => {
    expect(await connectNetdata(apiVersion).adapter.testConnection()).toEqual({ version });
  });

  test('converts the latest row of each chart to the units of the model', async () => {
    expect(await connectNetdata(apiVersion).adapter.hostMonitor?.listHosts()).toMatchObject([
      {
        name: 'atlas',
        uptimeSec: 86_400,
        loadAverage: 0.82,
        memoryTotalBytes: 8 * 2 ** 30,
        sample: { cpuFraction: 0.25, memoryFraction: 0.5, receiveRateBps: 100_000, sendRateBps: 10_000 },
      },
    ]);
  });

  test('skips a row that has no value yet', async () => {
    const { adapter, server } = connectNetdata(apiVersion);
    server.charts.set('system.cpu', { dimensions: ['user'], rows: [[null], [40]] });

    expect(await adapter.hostMonitor?.listHosts()).toMatchObject([{ sample: { cpuFraction: 0.4 } }]);
  });

  test('omits a chart that the agent does not collect', async () => {
    const { adapter, server } = connectNetdata(apiVersion);
    server.charts.delete('system.load');

    expect(await adapter.hostMonitor?.listHosts()).toMatchObject([{ name: 'atlas', loadAverage: undefined }]);
  });

  test('lists the history oldest first, on the clock of the device', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
    const { adapter, server } = connectNetdata(apiVersion);

    const history = await adapter.hostMonitor?.listHistory?.({ hostId: server.machineGuid, durationSec: 300 });

    expect(history?.filter((sample) => 'cpuFraction' in sample)).toEqual([
      { sampledAtMs: NOW_MS - 3000, cpuFraction: 0.1 },
      { sampledAtMs: NOW_MS, cpuFraction: 0.25 },
    ]);
  });
});

test('reads the CPU temperature from API 3', async () => {
  expect(await connectNetdata(3).adapter.hostMonitor?.listHosts()).toMatchObject([
    { sample: { temperatureCelsius: 48 } },
  ]);
});

test('reports a wrong token as unauthorised', async () => {
  const { adapter } = connectNetdata(3, { credentials: { token: 'wrong' } });

  await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
});

test.each([403, 451])('reports status %i as forbidden', async (status) => {
  const { adapter } = connectNetdata(3, { overrides: overrideResponse('/api/v3/data', {}, status) });

  await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'forbidden' });
});
