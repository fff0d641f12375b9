import type { FakeServiceType } from '@dev/fake-services/fake-stack';
import { createConnectedPlatform } from '@test/connected-platform';
import { createCandidate } from '@test/factories/discovery';
import { startTestRuntime, waitForConnection } from '@test/start-test-runtime';

import { importCandidate } from './import-candidate';

async function startDevice(savedTypes: FakeServiceType[] = []) {
  const { platform, stack } = await createConnectedPlatform(savedTypes);
  return { runtime: await startTestRuntime(platform), apiKey: stack.services.radarr.credentials.apiKey };
}

test('saves a candidate that accepts its discovered key', async () => {
  const { runtime, apiKey } = await startDevice();

  expect(await importCandidate(runtime, createCandidate({ apiKey }))).toEqual({ status: 'added' });
  expect(await waitForConnection(runtime)).toMatchObject({ status: 'ok' });
});

test.each([
  { name: 'no key', candidate: createCandidate(), status: 'needsSignIn' },
  { name: 'a password', candidate: createCandidate({ type: 'qbittorrent' }), status: 'needsSignIn' },
  { name: 'an outdated key', candidate: createCandidate({ apiKey: 'outdated' }), status: 'keyRefused' },
  { name: 'an unreachable address', candidate: createCandidate({ url: 'http://absent.test' }), status: 'failed' },
])('saves nothing for a candidate with $name', async ({ candidate, status }) => {
  const { runtime } = await startDevice();

  expect(await importCandidate(runtime, candidate)).toMatchObject({ status });
  expect(runtime.store.getState().services).toEqual([]);
});

test('recognises by its key a service that is saved under another address', async () => {
  const { runtime, apiKey } = await startDevice(['radarr']);
  const candidate = createCandidate({ apiKey, url: 'http://192.168.1.20:7878' });

  expect(await importCandidate(runtime, candidate)).toEqual({ status: 'alreadyAdded' });
});

test('does not exceed the limit of the free tier', async () => {
  const { runtime, apiKey } = await startDevice(['sonarr']);
  await waitForConnection(runtime);
  runtime.store.setState({ entitlement: { tier: 'free' } });

  expect(await importCandidate(runtime, createCandidate({ apiKey }))).toEqual({ status: 'limitReached' });
});
