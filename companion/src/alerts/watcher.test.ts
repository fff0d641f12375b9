import type { WatchedService } from '@media-control/companion-protocol/alert-relay';
import { noop } from 'es-toolkit/function/noop';
import { pino } from 'pino';

import { createSubscription } from '@test/factories/alerts';

import { IN_MEMORY_PATH, openDatabase } from '../database/database';
import { addDevice } from '../pairing/devices';
import { createAlertLog } from './alert-log';
import { saveSubscription } from './subscriptions';
import { createWatcher } from './watcher';

const SERVICE: WatchedService = {
  id: 'radarr',
  type: 'radarr',
  url: 'http://radarr.test',
  credentials: { apiKey: 'key' },
  proxyHeaders: { authorization: 'Basic YTpi' },
};

/** Returns the watcher of a restarted companion, whose service answered with `responseInit` before the restart. */
async function restartAfterResponse(responseInit: ResponseInit) {
  const database = await openDatabase(IN_MEMORY_PATH);
  const { device } = await addDevice(database, { name: 'Phone', permissions: ['alerts'], pairedAtMs: 0 });
  await saveSubscription(database, device.id, createSubscription({ services: [SERVICE] }));
  const transport = jest.fn(async () => new Response(null, responseInit));
  const options = {
    database,
    logger: pino({ level: 'silent' }),
    alertLog: createAlertLog(database, noop),
    createTransports: () => ({ transport }),
  };
  await createWatcher(options).checkSubscriptions();
  transport.mockClear();
  return { watcher: createWatcher(options), transport, deviceId: device.id };
}

test.each([
  ['key', { status: 401 }],
  ['proxy password', { status: 401, headers: { 'www-authenticate': 'Basic' } }],
])('does not send a refused %s after a restart', async (_credential, responseInit) => {
  const { watcher, transport } = await restartAfterResponse(responseInit);

  await watcher.checkSubscriptions();

  expect(transport).not.toHaveBeenCalled();
});

test('checks a service that was unavailable again', async () => {
  const { watcher, transport } = await restartAfterResponse({ status: 500 });

  await watcher.checkSubscriptions();

  expect(transport).toHaveBeenCalled();
});

test('tests a refused service when the device sends it again', async () => {
  const { watcher, transport, deviceId } = await restartAfterResponse({ status: 401 });

  await watcher.testService(deviceId, SERVICE);

  expect(transport).toHaveBeenCalledTimes(1);
});
