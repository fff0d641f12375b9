import { healthSchema } from '@media-control/companion-protocol/health';
import { API_PATHS, getContainerEndpointPath, getUpdateJobPath } from '@media-control/companion-protocol/paths';
import { PERMISSIONS } from '@media-control/companion-protocol/permissions';
import { without } from 'es-toolkit/array/without';
import { pino } from 'pino';

import { RADARR } from '@dev/fake-services/radarr/radarr-product';
import { createPairingRequest, fetchErrorCode, pairDevice } from '@test/companion/companion-client';
import { decodePairingCode } from '@test/companion/decode-pairing-code';
import { createCompanionFixture } from '@test/companion/in-process-fixture';

import { MAX_BODY_BYTES } from './companion';
import { connectEngine } from './docker/engine';

const unreachableEngine = connectEngine(() => Promise.reject(new Error('ECONNREFUSED')));

describe.each([
  { method: 'GET', path: API_PATHS.services, permission: 'discovery' },
  { method: 'GET', path: API_PATHS.containers, permission: 'view' },
  { method: 'POST', path: API_PATHS.containerStats, permission: 'view' },
  { method: 'GET', path: API_PATHS.volumes, permission: 'view' },
  { method: 'GET', path: API_PATHS.volumeSizes, permission: 'view' },
  { method: 'GET', path: API_PATHS.updates, permission: 'view' },
  { method: 'GET', path: API_PATHS.updateJobs, permission: 'view' },
  { method: 'GET', path: getUpdateJobPath('job-id'), permission: 'view' },
  { method: 'GET', path: API_PATHS.events, permission: 'view' },
  { method: 'GET', path: getContainerEndpointPath('radarr', 'logs'), permission: 'logs' },
  { method: 'POST', path: getContainerEndpointPath('radarr', 'start'), permission: 'control' },
  { method: 'POST', path: getContainerEndpointPath('radarr', 'stop'), permission: 'control' },
  { method: 'POST', path: getContainerEndpointPath('radarr', 'restart'), permission: 'control' },
  { method: 'POST', path: getContainerEndpointPath('radarr', 'update'), permission: 'updates' },
] as const)('$method $path', ({ method, path, permission }) => {
  test('requires a device token', async () => {
    const { anonymousHttp } = await createCompanionFixture();

    expect(await fetchErrorCode(anonymousHttp, { method, path })).toBe('unauthorised');
  });

  test(`requires the permission ${permission}`, async () => {
    const { addDevice } = await createCompanionFixture();
    const { http } = await addDevice(without(PERMISSIONS, permission));

    expect(await fetchErrorCode(http, { method, path })).toBe('permissionMissing');
  });
});

test('reports an unreachable Engine on the health route', async () => {
  const { anonymousHttp } = await createCompanionFixture({ engine: unreachableEngine });

  const health = await anonymousHttp.requestJson(healthSchema, { path: API_PATHS.health });

  expect(health.isEngineReachable).toBe(false);
});

test('answers engineUnreachable when a route needs the Engine', async () => {
  const { addDevice } = await createCompanionFixture({ engine: unreachableEngine });
  const { http } = await addDevice();

  expect(await fetchErrorCode(http, { path: API_PATHS.volumes })).toBe('engineUnreachable');
});

test('refuses a body above the size limit', async () => {
  const { anonymousHttp } = await createCompanionFixture();

  expect(await fetchErrorCode(anonymousHttp, createPairingRequest('t'.repeat(MAX_BODY_BYTES)))).toBe('bodyTooLarge');
});

test.each([
  ['../images', 'invalidRequest'],
  ['missing', 'notFound'],
])('answers a stop of the container %s with %s', async (containerId, expectedCode) => {
  const { addDevice } = await createCompanionFixture();
  const { http } = await addDevice();

  expect(await fetchErrorCode(http, { method: 'POST', path: getContainerEndpointPath(containerId, 'stop') })).toBe(
    expectedCode,
  );
});

test('logs requests without tokens or API keys', async () => {
  const logLines: string[] = [];
  const logger = pino({ level: 'debug' }, { write: (line) => logLines.push(line) });
  const { companion, anonymousHttp } = await createCompanionFixture({ logger });
  const codeText = await companion.createPairingCode();

  const { http, deviceToken } = await pairDevice(codeText, anonymousHttp);
  await http.sendRequest({ path: API_PATHS.services });

  const logText = logLines.join('');
  expect(logText).toContain(API_PATHS.services);
  expect(logText).not.toContain(decodePairingCode(codeText).token);
  expect(logText).not.toContain(deviceToken);
  expect(logText).not.toContain(RADARR.apiKey);
});
