import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { type BridgeRequests, RESPONSE_HEAD_HEADER, responseHeadSchema } from './bridge-protocol';
import { startBridge } from './start-bridge';

const PREVIEW_PORT = 8081;

let bridge: Server;
let service: Server;
const handleServiceRequest = jest.fn<undefined, Parameters<RequestListener>>();

beforeEach(async () => {
  handleServiceRequest.mockReset();
  bridge = await startBridge({ previewPort: PREVIEW_PORT, port: 0 });
  service = createServer(handleServiceRequest);
  await once(service.listen(0, '127.0.0.1'), 'listening');
});

afterEach(() => {
  bridge.close().closeAllConnections();
  service.close().closeAllConnections();
});

function getUrl(server: Server): string {
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

function forwardRequest(request: Partial<BridgeRequests['/http']> = {}, init: RequestInit = {}): Promise<Response> {
  return fetch(`${getUrl(bridge)}/http`, {
    method: 'POST',
    headers: { Origin: `http://localhost:${PREVIEW_PORT}` },
    body: JSON.stringify({ method: 'GET', headers: {}, ...request, url: request.url ?? getUrl(service) }),
    ...init,
  });
}

function readResponseHead(response: Response) {
  return responseHeadSchema.parse(JSON.parse(response.headers.get(RESPONSE_HEAD_HEADER) ?? ''));
}

test('forwards the method, headers and body', async () => {
  handleServiceRequest.mockImplementation((request, response) => void request.pipe(response));

  const response = await forwardRequest({ method: 'PUT', headers: { Cookie: 'SID=1' }, body: 'name=Ringfall' });

  expect(await response.text()).toBe('name=Ringfall');
  expect(handleServiceRequest.mock.lastCall?.[0]).toMatchObject({ method: 'PUT', headers: { cookie: 'SID=1' } });
});

test('reports a redirect without following it', async () => {
  handleServiceRequest.mockImplementation((_, response) => void response.writeHead(302, { Location: '/login' }).end());

  expect(readResponseHead(await forwardRequest())).toMatchObject({ status: 302, headers: { location: '/login' } });
});

test('reports every Set-Cookie header', async () => {
  handleServiceRequest.mockImplementation((_, response) => void response.setHeader('Set-Cookie', ['a=1', 'b=2']).end());

  expect(readResponseHead(await forwardRequest()).headers['set-cookie']).toBe('a=1, b=2');
});

test('streams a body that has not ended', async () => {
  handleServiceRequest.mockImplementation((_, response) => void response.write('first line'));

  const response = await forwardRequest();
  const reader = response.body?.getReader();
  const chunk = await reader?.read();
  handleServiceRequest.mock.lastCall?.[1].end();
  await reader?.read();

  expect(new TextDecoder().decode(chunk?.value)).toBe('first line');
});

test('answers 502 when the service refuses the connection', async () => {
  const url = getUrl(service);
  await once(service.close(), 'close');

  expect((await forwardRequest({ url })).status).toBe(502);
});

test('closes the connection to the service when the preview aborts', async () => {
  const controller = new AbortController();
  forwardRequest({}, { signal: controller.signal }).catch(() => undefined);
  const [{ socket }] = (await once(service, 'request')) as [IncomingMessage];

  controller.abort();
  await once(socket, 'close');

  expect(socket.destroyed).toBe(true);
});

test.each<[string, Record<string, string>]>([
  ['another origin', { Origin: 'http://localhost:3000' }],
  ['no origin', {}],
])('does not forward a request with %s', async (_, headers) => {
  const response = await forwardRequest({}, { headers });

  expect(response.status).toBe(403);
  expect(handleServiceRequest).not.toHaveBeenCalled();
});
