import { connectFakeServer, type ConnectionOptions, overrideResponse } from '@test/adapters/connect-fake-server';
import { overrideAllResponses } from '@test/adapters/override-all-responses';
import { createFakeScrutiny, type FakeScrutinyOptions } from '@test/fakes/fake-scrutiny';

import { scrutinyDefinition } from './definition';

function connectScrutiny(options: FakeScrutinyOptions & ConnectionOptions = {}) {
  return connectFakeServer(scrutinyDefinition, createFakeScrutiny(options), options);
}

function listDrives(options?: FakeScrutinyOptions) {
  return connectScrutiny(options).adapter.storageHost?.listDrives();
}

test('is recognised by its health check', async () => {
  expect(await scrutinyDefinition.probeIdentity(connectScrutiny().http)).toEqual({});
});

test('fails the test for another product with the same health check', async () => {
  const { adapter } = connectScrutiny({ overrides: overrideResponse('*', { success: true }) });

  await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'invalidResponse' });
});

test("reports a proxy's refusal", async () => {
  const overrides = overrideAllResponses('', { status: 401, headers: { 'www-authenticate': 'Basic realm="home"' } });

  await expect(connectScrutiny({ overrides }).adapter.testConnection()).rejects.toMatchObject({ kind: 'proxyLogin' });
});

test('lists a drive with the time of its last collection', async () => {
  expect(await listDrives()).toMatchObject([
    { name: 'sda', hostName: 'atlas', temperatureCelsius: 36, measuredAtMs: Date.UTC(2027, 0, 9) },
  ]);
});

test.each([
  [0, 'healthy'],
  [1, 'failing'],
  [2, 'warning'],
  [3, 'failing'],
  [8, 'healthy'],
])('maps device_status %i to %s', async (status, health) => {
  expect(await listDrives({ device: { device_status: status } })).toMatchObject([{ health }]);
});

test('reports a drive that was never measured as unknown', async () => {
  expect(await listDrives({ hasMeasurement: false })).toMatchObject([{ health: 'unknown' }]);
});

test('leaves out an archived drive', async () => {
  expect(await listDrives({ device: { archived: true } })).toEqual([]);
});

test.each([
  [{ 5: { value: 99, raw_value: 12 } }, { reallocatedSectors: 12 }],
  [
    { percentage_used: { value: 93 }, media_errors: { value: 0 } },
    { wearPercent: 93, uncorrectableErrors: 0 },
  ],
])('reads the latest attributes %j', async (attributes, expectedAttributes) => {
  expect(await listDrives({ attributes })).toMatchObject([{ health: 'warning', attributes: expectedAttributes }]);
});
