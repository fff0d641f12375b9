import { readConfig } from './config';

test('serves HTTPS by default', () => {
  expect(readConfig({})).toMatchObject({ tlsMode: 'self-signed', publicUrl: expect.stringMatching(/^https:.+:9470$/) });
});

test("gives services the host of the companion's address", () => {
  expect(readConfig({ COMPANION_URL: 'https://nas.example:8443/companion/' })).toMatchObject({
    publicUrl: 'https://nas.example:8443/companion',
    serviceHost: 'nas.example',
  });
});

test('treats an empty variable as unset', () => {
  expect(readConfig({ COMPANION_PORT: '' }).listenPort).toBe(9470);
});

test.each([
  [{ COMPANION_PORT: 'https' }, 'COMPANION_PORT'],
  [{ DOCKER_HOST: 'ssh://nas.example' }, 'DOCKER_HOST'],
  [{ COMPANION_TLS: 'proxy' }, 'COMPANION_URL is required'],
  [{ COMPANION_URL: 'http://nas.example' }, 'must use https'],
])('refuses %j', (environment, expectedMessage) => {
  expect(() => readConfig(environment)).toThrow(expectedMessage);
});
