import { removeService } from '@/connections/service-actions';
import { STREAM_TOKEN_HEADER } from '@/platform/pinned-tls/pinned-tls';
import { STREAM_PROXY_PORT } from '@test/fakes/create-fake-platform';
import { flushRequests, LOCAL_ORIGIN, startPlayback } from '@test/playback-session';
import { getServiceAt } from '@test/start-test-runtime';

const PROXY_HEADERS = { 'x-access': 'secret' };
const OTHER_PORT = STREAM_PROXY_PORT + 1;

beforeEach(() => jest.useFakeTimers());

async function startProxiedPlayback() {
  const playback = await startPlayback({ secrets: { customHeaders: PROXY_HEADERS } });
  return { ...playback, startStreamProxy: jest.spyOn(playback.platform.pinnedTls, 'startStreamProxy') };
}

test('plays through the stream proxy', async () => {
  const { getStreamUrl } = await startProxiedPlayback();

  expect(getStreamUrl().origin).toBe(`http://127.0.0.1:${STREAM_PROXY_PORT}`);
});

test("gives the headers to each address's stream proxy", async () => {
  const { runtime, startStreamProxy } = await startProxiedPlayback();

  runtime.connections.checkConnections();

  expect(startStreamProxy.mock.calls).toMatchObject([
    [{ host: 'jellyfin.test', port: 80, isTls: false, headers: PROXY_HEADERS }],
    [{ host: 'remote.jellyfin.test', port: 443, isTls: true, headers: PROXY_HEADERS }],
  ]);
});

test("gives the stream proxy only the proxy password's Authorization header, as an API request has", async () => {
  const secrets = { customHeaders: { Authorization: 'Bearer 1' }, proxyCredentials: { username: 'a', password: 'b' } };
  const { platform, runtime } = await startPlayback({ secrets });
  const startStreamProxy = jest.spyOn(platform.pinnedTls, 'startStreamProxy');

  runtime.connections.checkConnections();

  expect(startStreamProxy.mock.calls[0]?.[0].headers).toEqual({ authorization: 'Basic YTpi' });
});

test("gives the player only the stream proxy's token", async () => {
  const { runtime, videoPlayer, startStreamProxy } = await startProxiedPlayback();

  runtime.connections.checkConnections();

  const token = startStreamProxy.mock.calls[0]?.[0].token;
  expect(videoPlayer.getMedia()).toHaveProperty('location.headers', { [STREAM_TOKEN_HEADER]: token });
});

test('does not allow AirPlay', async () => {
  const { videoPlayer } = await startProxiedPlayback();

  expect(videoPlayer.getMedia()?.isAirPlayAllowed).toBe(false);
});

async function getPortByScheme({ isTls }: { isTls: boolean }) {
  return isTls ? OTHER_PORT : STREAM_PROXY_PORT;
}

test("moves to the remote address's stream proxy with the route", async () => {
  const { platform, setReachable, startStreamProxy, getStreamUrl } = await startProxiedPlayback();
  startStreamProxy.mockImplementation(getPortByScheme);

  setReachable(LOCAL_ORIGIN, false);
  platform.setNetwork({ type: 'cellular' });
  await jest.advanceTimersByTimeAsync(3_000);

  expect(Number(getStreamUrl().port)).toBe(OTHER_PORT);
});

test('stops the stream proxy when the service is removed', async () => {
  const { platform, runtime } = await startProxiedPlayback();
  const stopProxy = jest.spyOn(platform.pinnedTls, 'stopProxy');

  await removeService(runtime, getServiceAt(runtime));
  await flushRequests();

  expect(stopProxy).toHaveBeenCalledWith(STREAM_PROXY_PORT);
});

describe('after the system has reclaimed the stream proxy of a paused video', () => {
  async function suspendPlayback() {
    const playback = await startProxiedPlayback();
    playback.platform.setForeground(false);
    await playback.emitEvent({ type: 'pauseChanged', isPaused: true });
    playback.startStreamProxy.mockResolvedValue(OTHER_PORT);
    return playback;
  }

  test('uses the new port when the app returns', async () => {
    const { platform, getStreamUrl } = await suspendPlayback();

    platform.setForeground(true);
    await jest.advanceTimersByTimeAsync(3_000);

    expect(Number(getStreamUrl().port)).toBe(OTHER_PORT);
  });

  test('uses the new port when the lock screen resumes playback', async () => {
    const { emitEvent, getStreamUrl } = await suspendPlayback();

    await emitEvent({ type: 'pauseChanged', isPaused: false });
    await jest.advanceTimersByTimeAsync(3_000);

    expect(Number(getStreamUrl().port)).toBe(OTHER_PORT);
  });
});
