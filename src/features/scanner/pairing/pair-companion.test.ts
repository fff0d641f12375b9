import { PAIRING_TOKEN_LIFETIME_MS } from '@media-control/companion-protocol/pairing';

import { canAddService } from '@/connections/entitlement';
import { removeService, renameService } from '@/connections/service-actions';
import { removeProfile } from '@/features/profiles/profile-management';
import { decodePairingCode } from '@test/companion/decode-pairing-code';
import { type CompanionPlatformOptions, createCompanionPlatform } from '@test/companion-platform';
import { startTestRuntime, waitForConnection } from '@test/start-test-runtime';

import { fetchPairingPreview, getCompanionAddress, pairCompanion } from './pair-companion';

async function startDevice(options?: CompanionPlatformOptions) {
  const context = await createCompanionPlatform(options);
  const code = decodePairingCode(await context.companion.createPairingCode());
  return { ...context, code, runtime: await startTestRuntime(context.platform) };
}

test('pairs no device for a preview', async () => {
  const { runtime, code, companion } = await startDevice();

  await fetchPairingPreview(runtime, code);

  expect(await companion.listDevices()).toEqual([]);
});

test('pairs under the name of the device, with only the approved permissions', async () => {
  const { runtime, code, companion } = await startDevice();

  await pairCompanion(runtime, code, ['view']);

  expect(await companion.listDevices()).toMatchObject([{ name: 'Test phone', permissions: ['view'] }]);
});

test('reports a used code', async () => {
  const { runtime, code } = await startDevice();
  await pairCompanion(runtime, code, ['view']);

  await expect(fetchPairingPreview(runtime, code)).rejects.toMatchObject({ details: { reason: 'pairingCodeUsed' } });
});

test('reports an expired code', async () => {
  const { runtime, companion } = await startDevice();
  const issuedAtMs = Date.now() - PAIRING_TOKEN_LIFETIME_MS - 1;
  const code = decodePairingCode(await companion.createPairingCode({ issuedAtMs }));

  await expect(fetchPairingPreview(runtime, code)).rejects.toMatchObject({ details: { reason: 'pairingCodeExpired' } });
});

test('reports a code that another companion issued', async () => {
  const { runtime, code } = await startDevice();

  await expect(fetchPairingPreview(runtime, { ...code, token: 't'.repeat(43) })).rejects.toMatchObject({
    details: { reason: 'pairingCodeUnknown' },
  });
});

test('pairs on the free tier when its one service is already saved', async () => {
  const { runtime, code } = await startDevice({ tier: 'free', savedTypes: ['radarr'] });
  runtime.store.setState({ entitlement: { tier: 'free' } });

  await pairCompanion(runtime, code, ['view']);

  expect(runtime.store.getState().services).toMatchObject([{ type: 'radarr' }, { type: 'companion' }]);
});

test('does not count the companion towards the free limit', async () => {
  const { runtime, code } = await startDevice({ tier: 'free' });
  runtime.store.setState({ entitlement: { tier: 'free' } });

  await pairCompanion(runtime, code, ['view']);

  expect(canAddService(runtime.store.getState())).toBe(true);
});

test('reconnects the saved companion when it is paired again after a revocation', async () => {
  const { runtime, code, companion, revokeDevices } = await startDevice();
  const { id } = await pairCompanion(runtime, code, ['view']);
  await renameService(runtime, id, 'Atlas');
  await revokeDevices();

  await pairCompanion(runtime, decodePairingCode(await companion.createPairingCode()), ['view']);

  expect(runtime.store.getState().services).toMatchObject([{ id, name: 'Atlas' }]);
  expect(await waitForConnection(runtime)).toMatchObject({ status: 'ok' });
});

test('revokes the previous device token when the companion is paired again', async () => {
  const { runtime, code, companion } = await startDevice();
  await pairCompanion(runtime, code, ['view', 'control']);

  await pairCompanion(runtime, decodePairingCode(await companion.createPairingCode()), ['view']);

  expect(await companion.listDevices()).toMatchObject([{ permissions: ['view'] }]);
});

test('revokes the device when the companion is removed', async () => {
  const { runtime, code, companion } = await startDevice();
  const service = await pairCompanion(runtime, code, ['view']);

  await removeService(runtime, service);

  expect(await companion.listDevices()).toEqual([]);
});

test("revokes the device when the companion's profile is deleted", async () => {
  const { runtime, code, companion } = await startDevice();
  const { profileId } = await pairCompanion(runtime, code, ['view']);

  await removeProfile(runtime, profileId);

  expect(await companion.listDevices()).toEqual([]);
});

test.each([
  { url: 'https://nas.local:9470', expectedFingerprint: 'ab'.repeat(32) },
  { url: 'http://nas.local:9470', expectedFingerprint: undefined },
])('pins $expectedFingerprint for $url', ({ url, expectedFingerprint }) => {
  expect(getCompanionAddress({ url, fingerprint: 'ab'.repeat(32), token: '' }).fingerprint).toBe(expectedFingerprint);
});
