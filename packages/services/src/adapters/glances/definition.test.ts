import { connectFakeServer, type ConnectionOptions, overrideResponse } from '@test/adapters/connect-fake-server';
import { createFakeGlances } from '@test/fakes/fake-glances';

import { glancesDefinition } from './definition';

function connectGlances(apiVersion: 3 | 4 | 5, options?: ConnectionOptions) {
  const server = createFakeGlances(apiVersion);
  return { server, ...connectFakeServer(glancesDefinition, server, options) };
}

describe.each([
  { apiVersion: 3, version: undefined },
  { apiVersion: 4, version: '4.5.11' },
  { apiVersion: 5, version: '5.0.0' },
] as const)('API $apiVersion', ({ apiVersion, version }) => {
  test('identifies a protected server without a credential', async () => {
    expect(await glancesDefinition.probeIdentity(connectGlances(apiVersion).http)).toEqual({});
  });

  test('passes the connection test', async () => {
    expect(await connectGlances(apiVersion).adapter.testConnection()).toEqual({ version });
  });

  test('reports a wrong password as unauthorised', async () => {
    const { adapter } = connectGlances(apiVersion, { credentials: { username: 'glances', password: 'wrong' } });

    await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
  });

  test('reads the host and its usage', async () => {
    expect(await connectGlances(apiVersion).adapter.hostMonitor?.listHosts()).toMatchObject([
      {
        name: 'atlas',
        uptimeSec: 183_845,
        loadAverage: 0.82,
        cpuCount: 8,
        memoryTotalBytes: 16e9,
        sample: { cpuFraction: 0.25, memoryFraction: 0.5, temperatureCelsius: 48 },
      },
    ]);
  });

  test('reports the physical interfaces in bytes per second', async () => {
    expect(await connectGlances(apiVersion).adapter.hostMonitor?.listHosts()).toMatchObject([
      { sample: { receiveRateBps: 4000, sendRateBps: 2000 } },
    ]);
  });

  test('omits the metric of a disabled plugin', async () => {
    const { adapter, server } = connectGlances(apiVersion);
    server.plugins.delete('sensors');

    expect(await adapter.hostMonitor?.listHosts()).toMatchObject([
      { sample: { cpuFraction: 0.25, temperatureCelsius: undefined } },
    ]);
  });
});

test.each([
  ['0:00:42', 42],
  ['1 day, 0:00:01', 86_401],
  [null, undefined],
])('reads the uptime %s as %s seconds', async (uptime, uptimeSec) => {
  const { adapter, server } = connectGlances(4);
  server.plugins.set('uptime', uptime);

  expect(await adapter.hostMonitor?.listHosts()).toMatchObject([{ uptimeSec }]);
});

test('refuses another product that has a status route', async () => {
  const { http } = connectGlances(5, { overrides: overrideResponse('/status', { status: 'ok' }) });

  await expect(glancesDefinition.probeIdentity(http)).rejects.toMatchObject({ kind: 'invalidResponse' });
});
