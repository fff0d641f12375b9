import { API_PATHS } from '@media-control/companion-protocol/paths';

import { removeService, saveService } from '@/connections/service-actions';
import { createAlertContext } from '@test/alert-preferences';
import { COMPANION_URL, createPairedPlatform } from '@test/companion-platform';
import { createServiceDraft } from '@test/connected-platform';
import { getServiceAt, startTestRuntime, waitForConnection } from '@test/start-test-runtime';

import { shareServices } from './relay-subscription';

const DELETION_REQUEST = { method: 'DELETE', url: `${COMPANION_URL}${API_PATHS.device}` };

async function startSharingDevice() {
  const { platform, requests, setReachable } = await createPairedPlatform({ savedTypes: ['radarr'] });
  const runtime = await startTestRuntime(platform);
  const relayService = getServiceAt(runtime, 1);
  await shareServices(createAlertContext(runtime), relayService, [getServiceAt(runtime).id]);
  return { runtime, relayService, requests, setReachable };
}

test('removing the companion makes it delete the shared credentials', async () => {
  const { runtime, relayService, requests } = await startSharingDevice();

  await removeService(runtime, relayService);

  expect(requests).toContainEqual(expect.objectContaining(DELETION_REQUEST));
});

test('a companion that does not answer can be removed', async () => {
  const { runtime, relayService, setReachable } = await startSharingDevice();
  setReachable(COMPANION_URL, false);

  await removeService(runtime, relayService);

  expect(runtime.store.getState().services).toMatchObject([{ type: 'radarr' }]);
});

test('a credential that its service has refused is not given to the companion', async () => {
  const { runtime, relayService } = await startSharingDevice();
  const draft = createServiceDraft('radarr', { secrets: { credentials: { apiKey: 'wrong' } } });
  await saveService(runtime, { ...draft, addresses: getServiceAt(runtime).addresses }, getServiceAt(runtime));
  await waitForConnection(runtime, ({ status }) => status === 'unauthorised');

  const result = await shareServices(createAlertContext(runtime), relayService, [getServiceAt(runtime).id]);

  expect(result.services).toEqual([]);
});
