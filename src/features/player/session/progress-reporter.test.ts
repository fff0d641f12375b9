import { ServiceError } from '@media-control/services/http/service-error';

import { readFromService } from '@/connections/call-service';
import { selectViewer } from '@/connections/service-actions';
import { selectWriteBlock } from '@/connections/write-gate';
import { listWatchStates } from '@/database/repositories/watch-state-repository';
import { formatId } from '@dev/fake-services/jellyfin/ids';
import { flushRequests, LOCAL_ORIGIN, preparePlayback, REMOTE_ORIGIN, startPlayback } from '@test/playback-session';
import { getServiceAt, startTestRuntime } from '@test/start-test-runtime';

beforeEach(() => jest.useFakeTimers());

test('reports the start at the resume position', async () => {
  const { state, durationSec } = await startPlayback();

  expect(state.playbackReports).toMatchObject([{ event: 'start', positionSec: durationSec / 2 }]);
});

test('reports progress every 10 seconds', async () => {
  const { state } = await startPlayback();

  await jest.advanceTimersByTimeAsync(25_000);

  expect(state.playbackReports.map(({ event }) => event)).toEqual(['start', 'progress', 'progress']);
});

test('reports progress from position events while timers are suspended', async () => {
  const { state, playUntil } = await startPlayback();

  jest.setSystemTime(Date.now() + 10_000);
  await playUntil(700);

  expect(state.playbackReports.at(-1)).toMatchObject({ event: 'progress', positionSec: 700 });
});

test('reports a pause that comes from the lock screen', async () => {
  const { state, emitEvent } = await startPlayback();

  await emitEvent({ type: 'pauseChanged', isPaused: true });

  expect(state.playbackReports.at(-1)).toMatchObject({ event: 'pause' });
});

test('reports only the last of several quick seeks', async () => {
  const { session, state } = await startPlayback();

  session.seekTo(500);
  session.seekBy(10);
  await flushRequests();

  expect(state.playbackReports.slice(1)).toMatchObject([{ event: 'progress', positionSec: 510 }]);
});

test('saves the position for the chosen viewer', async () => {
  const { runtime, state, startSession, getSavedPositionSec } = await preparePlayback();
  await selectViewer(runtime, getServiceAt(runtime).id, formatId('user', state.users.maya.id));
  const session = startSession();
  await flushRequests();

  session.seekTo(600);
  await session.close();

  expect(getSavedPositionSec('maya')).toBe(600);
});

test('saves the position on a service that a lapsed subscription has made read-only', async () => {
  const { session, runtime, playUntil, getSavedPositionSec } = await startPlayback();
  runtime.store.setState({ entitlement: { tier: 'free' }, ownServiceIds: ['older-service', session.service.id] });

  await playUntil(600);
  await session.close();

  expect(selectWriteBlock(runtime.store.getState(), session.service.id)).toBeDefined();
  expect(getSavedPositionSec()).toBe(600);
});

test('stops playing when the server answers a report by ending the playback', async () => {
  const { session, runtime, videoPlayer } = await startPlayback();
  const error = new ServiceError('rejected', 'The session was terminated', { reason: 'playbackRefused' });
  await readFromService(runtime, { serviceId: session.service.id, capability: 'mediaServer' }, async (server) =>
    jest.spyOn(server, 'reportProgress').mockRejectedValueOnce(error),
  );

  await jest.advanceTimersByTimeAsync(10_000);

  expect(session.store.getState()).toMatchObject({ phase: 'failed', error });
  expect(videoPlayer.getMedia()).toBeUndefined();
});

describe('closing the player midway', () => {
  test('reports stop with the true position', async () => {
    const { session, state, playUntil } = await startPlayback();

    await playUntil(754);
    await session.close();

    expect(state.playbackReports.at(-1)).toMatchObject({ event: 'stop', positionSec: 754 });
  });

  test('ends the transcode', async () => {
    const { session, state } = await startPlayback();
    expect(state.transcodeSessionIds.size).toBe(1);

    await session.close();

    expect(state.transcodeSessionIds.size).toBe(0);
  });

  test('sends no report afterwards', async () => {
    const { session, state } = await startPlayback();

    await session.close();
    await jest.advanceTimersByTimeAsync(30_000);

    expect(state.playbackReports.map(({ event }) => event)).toEqual(['start', 'stop']);
  });

  test('keeps the resume position if the stream had not loaded', async () => {
    const { startSession, playUntil, getSavedPositionSec } = await preparePlayback();
    const resumePositionSec = getSavedPositionSec();
    const session = startSession();
    await flushRequests();

    await playUntil(0);
    await session.close();

    expect(getSavedPositionSec()).toBe(resumePositionSec);
  });
});

describe('a position that could not be sent', () => {
  async function closeWhileOffline(positionSec: number) {
    const playback = await startPlayback();
    playback.setReachable(LOCAL_ORIGIN, false);
    playback.setReachable(REMOTE_ORIGIN, false);
    await playback.playUntil(positionSec);
    await playback.session.close();
    playback.setReachable(LOCAL_ORIGIN, true);
    return playback;
  }

  test('is sent, and then deleted, when the service is back', async () => {
    const { runtime, session, getSavedPositionSec } = await closeWhileOffline(900);

    runtime.connections.checkConnections();
    await flushRequests();

    expect(getSavedPositionSec()).toBe(900);
    expect(await listWatchStates(runtime.database, session.service.id)).toEqual([]);
  });

  test('is sent after a relaunch', async () => {
    const { runtime, platform, getSavedPositionSec } = await closeWhileOffline(900);
    runtime.stop();

    await startTestRuntime(platform);
    await flushRequests();

    expect(getSavedPositionSec()).toBe(900);
  });
});
