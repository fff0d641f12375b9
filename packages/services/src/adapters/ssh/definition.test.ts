import { createFakeTcpServer } from '@test/fakes/fake-tcp-server';

import { createHttpClient } from '../../http/http-client';
import { sshDefinition } from './definition';

function probeServer({ tcpTransport }: ReturnType<typeof createFakeTcpServer>, baseUrl = 'ssh://atlas.test:22') {
  return sshDefinition.probeIdentity(createHttpClient({ baseUrl, tcpTransport, transport: jest.fn() }));
}

test.each(['SSH-2.0-dropbear\r\n', 'Authorised use only\r\nSSH-2.0-OpenSSH_9.2\r\n'])(
  'accepts the banner %j',
  async (banner) => {
    await expect(probeServer(createFakeTcpServer(['atlas.test'], banner))).resolves.toEqual({});
  },
);

test('sends nothing and closes its connection', async () => {
  const server = createFakeTcpServer(['fd00::1']);

  await probeServer(server, 'ssh://[fd00::1]:2222');

  expect(server.peers).toMatchObject([{ port: 2222, writes: [], isClosed: true }]);
});

test('reports another protocol as an invalid response', async () => {
  const server = createFakeTcpServer(['atlas.test'], '220 FTP ready\r\n'.repeat(1_000));

  await expect(probeServer(server)).rejects.toMatchObject({ kind: 'invalidResponse' });
});
