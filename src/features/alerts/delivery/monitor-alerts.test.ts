import type { PushDelivery, PushTransport } from '@media-control/services/model/alerts';
import { noop } from 'es-toolkit/function/noop';

import { FIRST_PROFILE_ID } from '@/connections/profile-actions';
import { listAlerts } from '@/database/repositories/alert-repository';
import { createAlertContext } from '@test/alert-preferences';
import { createConnectedPlatform } from '@test/connected-platform';
import { startTestRuntime } from '@test/start-test-runtime';

import { monitorAlerts } from './monitor-alerts';

function createDelivery(id: string): PushDelivery {
  return { cursor: id, alert: { id, event: 'test', title: id, occurredAtMs: Date.now() } };
}

test('stores a delivery with the next one after a database failure', async () => {
  const { platform } = await createConnectedPlatform(['jellyfin']);
  const runtime = await startTestRuntime(platform);
  const abortController = new AbortController();
  const streamAlerts: PushTransport['streamAlerts'] = async ({ onDeliveries }) => {
    jest.spyOn(runtime.database, 'runTransaction').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    onDeliveries([createDelivery('first')]);
    onDeliveries([createDelivery('second')]);
    abortController.abort();
  };
  platform.defaultRelay = { streamAlerts, listAlerts: jest.fn(), sendTestAlert: jest.fn() };
  const notificationPromise = new Promise((resolve) => {
    jest.spyOn(platform.notifications, 'showNotification').mockImplementation(async (item) => resolve(item));
  });

  await monitorAlerts(createAlertContext(runtime), { signal: abortController.signal, onStatusChange: noop });
  await notificationPromise;

  const alerts = await listAlerts(runtime.database, FIRST_PROFILE_ID);
  expect(alerts.map(({ id }) => id).sort()).toEqual(['first', 'second']);
});
