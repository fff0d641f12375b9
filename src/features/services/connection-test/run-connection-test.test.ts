import type { ServiceType } from '@media-control/services/registry';
import { Hono } from 'hono';

import { createFakeStack } from '@dev/fake-services/fake-stack';
import { createFakePlatform } from '@test/fakes/create-fake-platform';
import { createFakeStackTransport, type FakeServer } from '@test/fakes/fake-stack-transport';
import { createFormValues, type FormInput } from '@test/service-form';

import { readConnectionSettings } from '../form/form-values';
import { runConnectionTest } from './run-connection-test';
import { createDraftFromReport, hasPassedAddress, isCredentialRefused, type TestReport } from './test-report';

const LOCAL_URL = 'http://nas.local';
const REMOTE_URL = 'https://example.com';
const { radarr, sonarr, jellyfin } = createFakeStack().services;

function createFixedServer(body: string, init?: ResponseInit): FakeServer {
  return { app: { fetch: () => new Response(body, init) } };
}

async function testService(
  type: ServiceType,
  servers: Record<string, FakeServer>,
  input: FormInput = {},
  options?: Parameters<typeof runConnectionTest>[2],
) {
  const { transport, requests } = createFakeStackTransport(servers);
  const environment = {
    platform: createFakePlatform({ httpTransport: transport }),
    device: { id: 'device', name: 'Phone', appVersion: '1.0.0' },
  };
  const report = await runConnectionTest(
    environment,
    readConnectionSettings(type, createFormValues(type, input)),
    options,
  );
  const keyedRequests = requests.filter(({ headers }) => new Headers(headers).has('x-api-key'));
  return { report, keyedRequests, draft: createDraftFromReport(type, report) };
}

test('reports each stage as it starts', async () => {
  const reports: TestReport[] = [];

  await testService('radarr', { [LOCAL_URL]: radarr }, {}, { onProgress: (report) => reports.push(report) });

  expect(reports.map(({ results }) => results.local)).toMatchObject([
    { stage: 'reachability', status: 'running' },
    { stage: 'credential', status: 'running' },
    { stage: 'credential', status: 'passed' },
  ]);
});

test.each([
  ['a proxy without its upstream', createFixedServer('', { status: 502 }), 'reachability', 'unreachable'],
  ['a 404', createFixedServer('', { status: 404 }), 'identity', 'invalidResponse'],
  [
    'a sign-in page',
    createFixedServer('<html>', { headers: { 'content-type': 'text/html' } }),
    'identity',
    'proxyLogin',
  ],
  ['a 403 to the probe', createFixedServer('{}', { status: 403 }), 'identity', 'proxyLogin'],
])('sends no key after %s', async (_description, server, stage, kind) => {
  const { report, keyedRequests } = await testService('radarr', { [LOCAL_URL]: server });

  expect(report.results.local).toMatchObject({ stage, status: 'failed', error: { kind } });
  expect(keyedRequests).toEqual([]);
});

test('fails the identity stage when Sonarr answers for Radarr', async () => {
  const { report } = await testService('radarr', { [LOCAL_URL]: sonarr }, { credentials: sonarr.credentials });

  expect(report.results.local).toMatchObject({ stage: 'identity', status: 'failed' });
});

test('sends a refused key to each address once', async () => {
  const input = { remote: REMOTE_URL, credentials: { apiKey: 'wrong' } };

  const { report, keyedRequests } = await testService('radarr', { [LOCAL_URL]: radarr, [REMOTE_URL]: radarr }, input);

  expect(isCredentialRefused(report)).toBe(true);
  expect(keyedRequests).toHaveLength(2);
});

test('does not send a key that an earlier test saw refused', async () => {
  const { keyedRequests } = await testService('radarr', { [LOCAL_URL]: radarr }, {}, { wasCredentialRefused: true });

  expect(keyedRequests).toEqual([]);
});

test('sends no key to a local address that is not trusted', async () => {
  const { keyedRequests } = await testService('radarr', { [LOCAL_URL]: radarr }, {}, { isLocalAddressTrusted: false });

  expect(keyedRequests).toEqual([]);
});

test('does not count the key as refused when one address accepts it', async () => {
  const { report } = await testService('radarr', { [LOCAL_URL]: radarr, [REMOTE_URL]: sonarr }, { remote: REMOTE_URL });

  expect(report.results.remote?.error?.kind).toBe('unauthorised');
  expect(isCredentialRefused(report)).toBe(false);
});

test('passes when only the remote address accepts the key', async () => {
  const { report } = await testService('radarr', { [LOCAL_URL]: sonarr, [REMOTE_URL]: radarr }, { remote: REMOTE_URL });

  expect(hasPassedAddress(report)).toBe(true);
});

test('fails a remote address that leads to another instance', async () => {
  const otherJellyfin = createFixedServer(
    JSON.stringify({ Id: 'other', ProductName: 'Jellyfin Server', Version: '10.11.0' }),
  );

  const { report } = await testService(
    'jellyfin',
    { [LOCAL_URL]: jellyfin, [REMOTE_URL]: otherJellyfin },
    { remote: REMOTE_URL },
  );

  expect(report.results.remote?.error?.details.reason).toBe('otherInstance');
});

describe('the draft', () => {
  test.each(['http://nas.local:7878', 'http://nas.local'])('has %s when the bare host answers there', async (url) => {
    const { draft } = await testService('radarr', { [url]: radarr }, { local: 'nas.local' });

    expect(draft.addresses).toEqual({ local: { url } });
  });

  test('has a base path that is also the name of a page', async () => {
    const app = new Hono().route('/movie', radarr.app);

    const { draft } = await testService('radarr', { [LOCAL_URL]: { app } }, { local: `${LOCAL_URL}/movie` });

    expect(draft.addresses).toEqual({ local: { url: `${LOCAL_URL}/movie` } });
  });

  test('names the route that refused the key', async () => {
    const { draft } = await testService(
      'radarr',
      { [LOCAL_URL]: sonarr, [REMOTE_URL]: radarr },
      { remote: REMOTE_URL },
    );

    expect(draft.refusalsByRoute).toEqual({ local: 'credentialRefused' });
  });

  test('has the instance id and the session', async () => {
    const { draft } = await testService('jellyfin', { [LOCAL_URL]: jellyfin });

    expect(draft).toMatchObject({ instanceId: expect.any(String), secrets: { session: expect.any(String) } });
  });

  test('keeps an unreachable local address, unverified', async () => {
    const { draft } = await testService('radarr', { [REMOTE_URL]: radarr }, { remote: REMOTE_URL });

    expect(draft).toMatchObject({ addresses: { local: { url: LOCAL_URL } }, isLocalAddressVerified: false });
  });
});
