import { startFakeServices, type RunningFakeServices } from './start-fake-services';

let stack: RunningFakeServices;

beforeEach(async () => {
  stack = await startFakeServices();
});

afterEach(() => stack.stop());

test('logs a request with the size of its response', async () => {
  const response = await fetch(`${stack.services.radarr.url}/ping`);
  const body = await response.arrayBuffer();

  expect(stack.requestLog).toMatchObject([
    { service: 'radarr', method: 'GET', url: '/ping', responseBytes: body.byteLength },
  ]);
});

test('a refusing service fails the request', async () => {
  stack.setAvailability('radarr', 'refusing');

  await expect(fetch(`${stack.services.radarr.url}/ping`)).rejects.toThrow('fetch failed');
});

test('a hanging service lets the request time out', async () => {
  stack.setAvailability('radarr', 'hanging');

  const response = fetch(`${stack.services.radarr.url}/ping`, { signal: AbortSignal.timeout(100) });

  await expect(response).rejects.toHaveProperty('name', 'TimeoutError');
});

test('a hanging service does not affect the others', async () => {
  stack.setAvailability('radarr', 'hanging');

  expect(await fetch(`${stack.services.sonarr.url}/ping`)).toHaveProperty('status', 200);
});
