import { decodePairingCode } from '@test/companion/decode-pairing-code';

import { readConfig } from '../config';
import { type Database, IN_MEMORY_PATH, openDatabase } from '../database/database';
import { addDevice } from '../pairing/devices';
import { previewPairingToken } from '../pairing/pairing-tokens';
import { getOrCreateCertificate } from '../tls/certificate';
import { runDevicesCommand, runPairCommand, runRevokeCommand } from './device-commands';

const CONFIG = readConfig({ COMPANION_URL: 'https://nas.example:9470' });
const PROXY_CONFIG = readConfig({ COMPANION_URL: 'https://nas.example', COMPANION_TLS: 'proxy' });

let database: Database;

beforeEach(async () => {
  database = await openDatabase(IN_MEMORY_PATH);
});

function extractCode(output: string) {
  return decodePairingCode(/^media-control-pair:.+$/m.exec(output)?.[0] ?? '');
}

test("prints a code with the address and the stored certificate's fingerprint", async () => {
  const code = extractCode(await runPairCommand(CONFIG, database, []));

  const { fingerprint } = await getOrCreateCertificate(database);
  expect(code).toMatchObject({ url: 'https://nas.example:9470', fingerprint });
}, 30_000);

test('prints no fingerprint behind a proxy', async () => {
  expect(extractCode(await runPairCommand(PROXY_CONFIG, database, [])).fingerprint).toBeUndefined();
});

test.each([
  [[], ['discovery', 'view']],
  [['control'], ['view', 'control']],
])('turns the arguments %j into the permissions %j', async (permissionNames, expectedPermissions) => {
  const { token } = extractCode(await runPairCommand(PROXY_CONFIG, database, permissionNames));

  expect((await previewPairingToken(database, token, Date.now())).permissions).toEqual(expectedPermissions);
});

test('refuses an unknown permission', async () => {
  await expect(runPairCommand(PROXY_CONFIG, database, ['admin'])).rejects.toThrow('got admin');
});

test('lists a device with its id and permissions', async () => {
  const { device } = await addDevice(database, {
    name: 'Tablet',
    permissions: ['view'],
    pairedAtMs: Date.UTC(2027, 0, 9),
  });

  expect(await runDevicesCommand(database)).toBe(`${device.id}  paired 2027-01-09  Tablet  (view)`);
});

test('refuses to revoke an unknown device', async () => {
  await expect(runRevokeCommand(database, '00000000')).rejects.toThrow('No device has the id 00000000');
});
