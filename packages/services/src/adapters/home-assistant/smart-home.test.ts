import { attemptAsync } from 'es-toolkit/util/attemptAsync';

import { connectHomeAssistant } from '@test/adapters/home-assistant';

import { REPLY_TIMEOUT_MS } from './command-channel';
import { HEARTBEAT_INTERVAL_MS } from './smart-home';

async function openStream() {
  const { smartHome, server } = connectHomeAssistant({
    states: { 'switch.a': { s: 'off', a: { friendly_name: 'Kettle' } } },
  });
  const abortController = new AbortController();
  const handlers = { signal: abortController.signal, onSnapshot: jest.fn(), onChanges: jest.fn() };
  const streamError = attemptAsync(() => smartHome.streamChanges(handlers)).then(([error]) => error);
  await jest.advanceTimersByTimeAsync(0);
  return { ...handlers, server, abortController, streamError };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('closes the socket after a snapshot', async () => {
  const { smartHome, server } = connectHomeAssistant();

  await smartHome.getSnapshot();

  expect(server.countConnections()).toBe(0);
});

test.each([
  ['unauthorized', 'forbidden'],
  ['home_assistant_error', 'rejected'],
])('reports the service error %s as %s', async (serviceErrorCode, kind) => {
  const { smartHome } = connectHomeAssistant({ serviceErrorCode });

  await expect(
    smartHome.sendCommand({ entityId: 'scene.a', command: { type: 'activateScene' } }),
  ).rejects.toMatchObject({ kind });
});

describe('a stream', () => {
  test('reports the whole entity for a partial change', async () => {
    const { server, onChanges } = await openStream();

    server.reportState('switch.a', 'on');
    await jest.advanceTimersByTimeAsync(0);

    expect(onChanges.mock.calls).toMatchObject([[{ entities: [{ name: 'Kettle', isOn: true }] }]]);
  });

  test('reports a removed entity', async () => {
    const { server, onChanges } = await openStream();

    server.sendEvent('entities', { r: ['switch.a'] });
    await jest.advanceTimersByTimeAsync(0);

    expect(onChanges).toHaveBeenCalledWith({ entities: [], removedIds: ['switch.a'] });
  });

  test('reports a new snapshot after an entity moves to a room', async () => {
    const { server, onSnapshot } = await openStream();

    server.home.entities = [{ ei: 'switch.a', ai: 'hall' }];
    server.sendEvent('entity_registry_updated', { data: { action: 'update', entity_id: 'switch.a' } });
    await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS);

    expect(onSnapshot.mock.lastCall).toMatchObject([{ entities: [{ roomId: 'hall' }] }]);
  });

  test('fails when a heartbeat gets no reply', async () => {
    const { server, streamError } = await openStream();

    server.home.isResponding = false;
    await jest.advanceTimersByTimeAsync(HEARTBEAT_INTERVAL_MS + REPLY_TIMEOUT_MS);

    expect(await streamError).toMatchObject({ kind: 'timeout' });
  });

  test('ends without an error or a remaining timer when it is aborted', async () => {
    const { abortController, streamError } = await openStream();

    abortController.abort();

    expect(await streamError).toBeNull();
    expect(jest.getTimerCount()).toBe(0);
  });
});
