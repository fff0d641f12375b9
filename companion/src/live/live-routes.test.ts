import { statsListSchema } from '@media-control/companion-protocol/containers';
import { liveEventSchema, logEventSchema } from '@media-control/companion-protocol/events';
import { API_PATHS, getContainerEndpointPath } from '@media-control/companion-protocol/paths';
import type { HttpClient } from '@media-control/services/http/http-client';

import { recordEvents, runUpdate } from '@test/companion/companion-client';
import { createCompanionFixture } from '@test/companion/in-process-fixture';
import { waitUntil } from '@test/servers/wait-until';

import { connectEngine } from '../docker/engine';

const EVENT_TYPES = ['inventory', 'updateJobs', 'updates', 'volumes'];

async function openLiveStream(http: HttpClient) {
  const recording = recordEvents(http, API_PATHS.events, liveEventSchema);
  await waitUntil(() => recording.events.length >= EVENT_TYPES.length);
  return recording;
}

test('starts the stream of a later device with one event of each type', async () => {
  const { addDevice } = await createCompanionFixture();
  await openLiveStream((await addDevice()).http);

  const { events } = await openLiveStream((await addDevice()).http);

  expect(events.map(({ type }) => type).sort()).toEqual(EVENT_TYPES);
});

test("gives each device's containers the actions of its own permissions", async () => {
  const { addDevice } = await createCompanionFixture();
  const clients = [await addDevice(['view']), await addDevice(['view', 'logs', 'updates'])];

  const recordings = await Promise.all(clients.map(({ http }) => openLiveStream(http)));

  const inventoryEvents = recordings.map(({ events }) => events.find((event) => event.type === 'inventory'));
  expect(inventoryEvents.map((event) => event?.inventory.containers[0])).toMatchObject([
    { allowedActions: [], isLogRestricted: true },
    { allowedActions: ['update'], isLogRestricted: false },
  ]);
});

test('pushes the outcome of an update and the shorter list of updates', async () => {
  const { http } = await (await createCompanionFixture()).addDevice();
  const { events } = await openLiveStream(http);

  await runUpdate(http, 'jellyfin');
  await waitUntil(() => events.findLast((event) => event.type === 'updates')?.updates.length === 0);

  expect(events.findLast((event) => event.type === 'updateJobs')?.jobs).toMatchObject([
    { containerName: 'jellyfin', status: 'succeeded' },
  ]);
});

test('pushes an update job while its image is being pulled', async () => {
  const { http } = await (await createCompanionFixture()).addDevice();
  const { events } = await openLiveStream(http);

  await runUpdate(http, 'jellyfin');

  expect(events).toContainEqual({ type: 'updateJobs', jobs: [expect.objectContaining({ status: 'pulling' })] });
});

test('reports an unreachable Engine in the inventory', async () => {
  const engine = connectEngine(() => Promise.reject(new Error('ECONNREFUSED')));
  const { http } = await (await createCompanionFixture({ engine })).addDevice();

  const { events } = recordEvents(http, API_PATHS.events, liveEventSchema);

  expect(await waitUntil(() => events[0])).toMatchObject({ inventory: { environments: [{ isReachable: false }] } });
});

test('stops watching the Engine when the last device disconnects', async () => {
  const { addDevice, engineState } = await createCompanionFixture();
  const { close, ended } = await openLiveStream((await addDevice()).http);

  close();
  await ended;

  expect(engineState.listeners.size).toBe(0);
});

test('ends the streams when it stops', async () => {
  const { addDevice, companion } = await createCompanionFixture();
  const { ended } = await openLiveStream((await addDevice()).http);

  await companion.stop();

  await expect(ended).resolves.toBeUndefined();
});

test('ends the log stream of a device that unpairs itself', async () => {
  const { http } = await (await createCompanionFixture()).addDevice();
  const { events, ended } = recordEvents(http, getContainerEndpointPath('radarr', 'logs'), logEventSchema);
  await waitUntil(() => events[0]?.lines[0]?.text === 'Starting radarr');

  await http.sendRequest({ method: 'DELETE', path: API_PATHS.device });

  await expect(ended).resolves.toBeUndefined();
});

test('reports the resource usage of the requested containers', async () => {
  const { http } = await (await createCompanionFixture()).addDevice();

  const { stats } = await http.requestJson(statsListSchema, {
    method: 'POST',
    path: API_PATHS.containerStats,
    json: { containerIds: ['jellyfin'] },
  });

  expect(stats).toMatchObject([{ containerId: 'jellyfin', memoryBytes: 1_100_000_000 }]);
});
