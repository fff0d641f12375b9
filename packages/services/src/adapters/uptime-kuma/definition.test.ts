import { connectFakeServer, type ConnectionOptions, overrideResponse } from '@test/adapters/connect-fake-server';
import { createFakeUptimeKuma, type FakeMonitor } from '@test/fakes/fake-uptime-kuma';

import { uptimeKumaDefinition } from './definition';

const labels = { monitor_id: '7', monitor_name: 'Blog' };

function connectUptimeKuma(options?: ConnectionOptions) {
  return connectFakeServer(uptimeKumaDefinition, createFakeUptimeKuma(), options);
}

function listMonitors(...monitors: FakeMonitor[]) {
  return connectFakeServer(uptimeKumaDefinition, createFakeUptimeKuma(monitors)).adapter.uptimeMonitor?.listMonitors();
}

test('identifies the server by its entry page', async () => {
  expect(await uptimeKumaDefinition.probeIdentity(connectUptimeKuma().http)).toEqual({});
});

test('refuses another product', async () => {
  const { http } = connectUptimeKuma({ overrides: overrideResponse('/api/entry-page', {}) });

  await expect(uptimeKumaDefinition.probeIdentity(http)).rejects.toMatchObject({ kind: 'invalidResponse' });
});

test('reports the version', async () => {
  expect(await connectUptimeKuma().adapter.testConnection()).toEqual({ version: '2.5.14' });
});

test('reports a wrong key as unauthorised', async () => {
  const { adapter } = connectUptimeKuma({ credentials: { apiKey: 'wrong' } });

  await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
});

test('reports that a proxy credential has replaced the key', async () => {
  const { adapter } = connectUptimeKuma({ proxyHeaders: { authorization: 'Basic cHJveHk6cHJveHk=' } });

  await expect(adapter.testConnection()).rejects.toMatchObject({ details: { reason: 'authorizationHeaderInUse' } });
});

test('joins the metrics of a monitor', async () => {
  expect(
    await listMonitors({ labels, pingMs: 42, certificateDays: 60, uptimeByWindow: { '1d': 1, '30d': 0.995 } }),
  ).toEqual([
    { id: '7', name: 'Blog', status: 'up', responseTimeMs: 42, certificateDaysRemaining: 60, uptimeFraction: 0.995 },
  ]);
});

test.each([
  [0, 'down'],
  [1, 'up'],
  [2, 'pending'],
  [3, 'maintenance'],
  [9, 'unknown'],
])('maps status %i to %s', async (status, expectedStatus) => {
  expect(await listMonitors({ labels, status })).toMatchObject([{ status: expectedStatus }]);
});

test('has no response time for a check without a response', async () => {
  expect(await listMonitors({ labels, pingMs: -1 })).toMatchObject([{ responseTimeMs: undefined }]);
});

test.each<[Record<string, string>, string | undefined]>([
  [{ monitor_url: 'https://user:secret@blog.example.com/health?token=secret' }, 'blog.example.com'],
  [{ monitor_hostname: 'nas.lan', monitor_port: '22' }, 'nas.lan:22'],
  [{ monitor_hostname: 'nas.lan' }, 'nas.lan'],
  [{}, undefined],
])('reduces the target %j to the host %s', async (targetLabels, host) => {
  expect(await listMonitors({ labels: { ...labels, ...targetLabels } })).toMatchObject([{ host }]);
});

test('unescapes a name', async () => {
  const name = 'Zoë’s "NAS" {a="b"} \\n';

  expect(await listMonitors({ labels: { monitor_name: name } })).toMatchObject([{ name }]);
});

test('separates monitors of the same name on a version without ids', async () => {
  const monitors = await listMonitors(
    { labels: { monitor_name: 'SSH', monitor_hostname: 'atlas' }, status: 1 },
    { labels: { monitor_name: 'SSH', monitor_hostname: 'vault' }, status: 0 },
  );

  expect(monitors).toMatchObject([{ status: 'up' }, { status: 'down' }]);
});
