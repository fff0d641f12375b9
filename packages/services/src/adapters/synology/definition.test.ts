import { connectFakeServer } from '@test/adapters/connect-fake-server';
import { createFakeSynology, type FakeSynologyOptions, SYNOLOGY_ONE_TIME_CODE } from '@test/fakes/fake-synology';

import type { Credentials } from '../../model/service-definition';
import { synologyDefinition } from './definition';

function connectSynology(options: FakeSynologyOptions = {}, credentialFields: Credentials = {}) {
  const server = createFakeSynology(options);
  const credentials = { ...server.credentials, ...credentialFields };
  return { ...connectFakeServer(synologyDefinition, server, { credentials }), server };
}

describe('sign-in', () => {
  test('is recognised without a credential', async () => {
    expect(await synologyDefinition.probeIdentity(connectSynology().http)).toEqual({});
  });

  test('refuses a wrong password and does not send it again', async () => {
    const { adapter, server } = connectSynology({}, { password: 'wrong' });

    await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
    await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
    expect(server.state.loginCount).toBe(1);
  });

  test.each([
    ['', 'oneTimeCodeRequired'],
    ['000000', 'oneTimeCodeRefused'],
  ])('answers the one-time code "%s" with %s', async (oneTimeCode, reason) => {
    const { adapter } = connectSynology({ hasTwoFactor: true }, { oneTimeCode });

    await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised', details: { reason } });
  });

  test.each([6, 7] as const)('renews a session with the device token of auth version %i', async (authVersion) => {
    const { adapter, server } = connectSynology(
      { hasTwoFactor: true, authVersion },
      { oneTimeCode: SYNOLOGY_ONE_TIME_CODE },
    );
    await adapter.testConnection();

    server.expireSession();

    expect(await adapter.testConnection()).toEqual({ version: 'DSM 7.2.2-72806' });
  });

  test('distinguishes a missing privilege from a wrong credential', async () => {
    const { adapter } = connectSynology({ isAdministrator: false });

    await expect(adapter.storageHost?.listPools()).rejects.toMatchObject({ kind: 'forbidden' });
  });
});

describe('reads', () => {
  test('lists the volumes', async () => {
    expect(await connectSynology().adapter.storageHost?.listPools()).toMatchObject([
      { name: 'Volume 1', health: 'healthy', usage: { usedBytes: 3000, totalBytes: 8000 } },
    ]);
  });

  test('lists the drives', async () => {
    expect(await connectSynology().adapter.storageHost?.listDrives()).toMatchObject([
      { name: 'Drive 1', model: 'HD8000', sizeBytes: 8_001_563_222_016, health: 'healthy', temperatureCelsius: 39 },
    ]);
  });

  test.each([
    [{ status: 'crashed' }, 'failing'],
    [{ exceed_bad_sector_thr: true }, 'warning'],
    [{ unc: 3 }, 'warning'],
    [{ smart_status: null }, 'unknown'],
  ])('maps a drive with %j to %s', async (disk, health) => {
    expect(await connectSynology({ disk }).adapter.storageHost?.listDrives()).toMatchObject([{ health }]);
  });

  test('reports the load of the host', async () => {
    expect(await connectSynology().adapter.hostMonitor?.listHosts()).toMatchObject([
      {
        name: 'DS923+',
        loadAverage: 0.37,
        memoryTotalBytes: 2 ** 22,
        sample: { cpuFraction: 0.25, memoryFraction: 0.32, receiveRateBps: 900 },
      },
    ]);
  });
});
