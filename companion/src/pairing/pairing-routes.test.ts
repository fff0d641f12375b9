import {
  PAIRING_TOKEN_LIFETIME_MS,
  pairingPreviewSchema,
  pairingResultSchema,
} from '@media-control/companion-protocol/pairing';
import { API_PATHS } from '@media-control/companion-protocol/paths';
import { range } from 'es-toolkit/math/range';

import { createPairingRequest, fetchErrorCode } from '@test/companion/companion-client';
import { type CompanionFixture, createCompanionFixture } from '@test/companion/in-process-fixture';

import { type Database, IN_MEMORY_PATH, openDatabase } from '../database/database';
import { devices, pairingTokens } from '../database/schema';
import { MAX_FAILURE_COUNT } from '../http/failure-limiter';
import { issuePairingToken } from './pairing-tokens';
import { generateToken } from './tokens';

let database: Database;
let fixture: CompanionFixture;

beforeEach(async () => {
  database = await openDatabase(IN_MEMORY_PATH);
  fixture = await createCompanionFixture({ database });
});

function requestPairing(token: string, overrides?: object) {
  return fixture.anonymousHttp.requestJson(pairingResultSchema, createPairingRequest(token, overrides));
}

test('previews the permissions without using the token up', async () => {
  const token = await issuePairingToken(database, ['view'], Date.now());

  const preview = await fixture.anonymousHttp.requestJson(pairingPreviewSchema, {
    method: 'POST',
    path: API_PATHS.pairingPreview,
    json: { token },
  });

  expect(preview.permissions).toEqual(['view']);
  await expect(requestPairing(token)).resolves.toHaveProperty('deviceToken');
});

test('grants only the permissions that are both offered and approved', async () => {
  const token = await issuePairingToken(database, ['view', 'logs'], Date.now());

  const { device } = await requestPairing(token, { permissions: ['view', 'control'] });

  expect(device.permissions).toEqual(['view']);
});

test('refuses a token after five minutes', async () => {
  const token = await issuePairingToken(database, ['view'], Date.now() - PAIRING_TOKEN_LIFETIME_MS);

  expect(await fetchErrorCode(fixture.anonymousHttp, createPairingRequest(token))).toBe('pairingTokenExpired');
});

test('refuses a token that it did not issue', async () => {
  expect(await fetchErrorCode(fixture.anonymousHttp, createPairingRequest(generateToken()))).toBe(
    'pairingTokenUnknown',
  );
});

test('pairs one device when two send the same token at once', async () => {
  const token = await issuePairingToken(database, ['view'], Date.now());

  await Promise.allSettled([requestPairing(token), requestPairing(token)]);

  expect(await fixture.companion.listDevices()).toHaveLength(1);
});

test('stores neither token in plain text', async () => {
  const token = await issuePairingToken(database, ['view'], Date.now());
  const { deviceToken } = await requestPairing(token);

  const storedText = JSON.stringify([
    await database.select().from(devices),
    await database.select().from(pairingTokens),
  ]);

  expect(storedText).not.toContain(token);
  expect(storedText).not.toContain(deviceToken);
});

test("removes control characters from the device's name", async () => {
  const token = await issuePairingToken(database, ['view'], Date.now());

  expect((await requestPairing(token, { deviceName: 'My\u001Bphone' })).device.name).toBe('My phone');
});

test('rate-limits pairing after repeated failures', async () => {
  const sendUnknownToken = () => fetchErrorCode(fixture.anonymousHttp, createPairingRequest(generateToken()));
  await Promise.all(range(MAX_FAILURE_COUNT).map(sendUnknownToken));

  expect(await sendUnknownToken()).toBe('rateLimited');
});

test('rate-limits wrong device tokens without locking out a paired device', async () => {
  const { http } = await fixture.addDevice();
  const sendWrongToken = () =>
    fetchErrorCode(fixture.anonymousHttp, { path: API_PATHS.device, headers: { authorization: 'Bearer wrong' } });
  await Promise.all(range(MAX_FAILURE_COUNT).map(sendWrongToken));

  expect(await sendWrongToken()).toBe('rateLimited');
  expect((await http.sendRequest({ path: API_PATHS.device })).status).toBe(200);
});
