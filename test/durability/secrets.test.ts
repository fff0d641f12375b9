import type { HttpTransport } from '@media-control/services/http/http-transport';
import { getServiceDefinition } from '@media-control/services/registry';
import { omit } from 'es-toolkit/object/omit';

import { saveService } from '@/connections/service-actions';
import { readServiceSecrets } from '@/connections/service-secrets';

import { SERVICE_CLIENTS, type ServiceClient } from '../adapters/faults/clients';
import { createHealthyTransport } from '../adapters/faults/healthy-servers';
import { createServiceDraft } from '../connected-platform';
import { createFakePlatform } from '../fakes/create-fake-platform';
import { getServiceAt, startTestRuntime } from '../start-test-runtime';
import { runEveryFeature } from './feature-usage';
import { preparePersistedQueries } from './persisted-queries';
import { createSecretRecorder } from './secret-recorder';

// Some query modules also export a hook, and the router cannot load without React Native.
jest.mock('expo-router', () => ({}));

const PROXY_SECRET = 'proxy+header/secret';
/** A session can be a cookie or JSON. The viewer id in that of a media server is no secret. */
const SESSION_TOKEN_PATTERN = /(?<![\w-]|"defaultViewerId":")[\w-]{16,}/g;
/** SSH has no query. `runEveryFeature` covers its secrets. */
const HTTP_CLIENTS = SERVICE_CLIENTS.filter(({ type }) => type !== 'ssh');

afterEach(() => jest.restoreAllMocks());

/** Fails as a debug page does, by quoting the whole request. */
const echoRequest: HttpTransport = async (request) => {
  const message = JSON.stringify(request);
  return Response.json({ message, error: message }, { status: 500 });
};

async function connectService({ type, createServer }: ServiceClient) {
  const server = await createServer();
  const httpTransport = jest.fn(createHealthyTransport(server));
  const platform = createFakePlatform({ httpTransport });
  platform.socketTransport = server.socketTransport ?? platform.socketTransport;
  const recorder = createSecretRecorder(platform);
  const runtime = await startTestRuntime(platform);
  const addresses = { remote: { url: getServiceDefinition(type).fixedUrl ?? 'https://service.test' } };
  const secrets = { credentials: server.credentials, customHeaders: { 'x-access': PROXY_SECRET } };
  await saveService(runtime, createServiceDraft(type, { addresses, secrets }));

  async function listSecrets() {
    const { session = '' } = (await readServiceSecrets(platform.secretStore, getServiceAt(runtime).secretRef)) ?? {};
    const credentials = Object.values(omit(server.credentials, ['username', 'tokenId']));
    return [...credentials, PROXY_SECRET, session, ...(session.match(SESSION_TOKEN_PATTERN) ?? [])].filter(Boolean);
  }
  return { ...recorder, runtime, httpTransport, listSecrets };
}

test.each([
  ['unencoded', 'p@ss/word-1234'],
  ['URL-encoded', '?key=p%40ss%2Fword-1234'],
  ['inside a Basic credential', btoa('alex:p@ss/word-1234')],
])('the recorder finds a secret that is bound %s', async (_name, parameter) => {
  const platform = createFakePlatform();
  const { findLeakedSecrets } = createSecretRecorder(platform);

  await platform.executeSql('select ?', [parameter]);

  expect(findLeakedSecrets(['p@ss/word-1234'])).toHaveLength(1);
});

test.each(HTTP_CLIENTS)(
  'no secret of $name reaches SQLite, the console or an error',
  async (client) => {
    const { runtime, httpTransport, listSecrets, findLeakedSecrets } = await connectService(client);
    const runQueries = await preparePersistedQueries(runtime, getServiceAt(runtime));

    const unexpectedErrors = await runQueries();
    httpTransport.mockImplementation(echoRequest);
    const errors = await runQueries();

    expect(unexpectedErrors).toEqual([]);
    expect(findLeakedSecrets(await listSecrets(), errors)).toEqual([]);
  },
  30_000,
);

test('no secret reaches SQLite, the console or an error after every feature has been used', async () => {
  const { secrets, errors, findLeakedSecrets } = await runEveryFeature();

  expect(findLeakedSecrets(secrets, errors)).toEqual([]);
}, 60_000);
