import type { HttpClient } from '../../http/http-client';
import { ServiceError } from '../../http/service-error';
import type { TcpConnection } from '../../http/tcp-transport';
import { defineService } from '../../model/service-definition';

const BANNER_TIMEOUT_MS = 6_000;
const MAX_BANNER_LENGTH = 8_192;
/** A server may send other lines before its identification (RFC 4253, section 4.2). */
const IDENTIFICATION_PATTERN = /^SSH-/m;

/** Resolves once the server has named its protocol. Sends nothing. */
async function waitForBanner(http: HttpClient): Promise<void> {
  let openingConnection: Promise<TcpConnection> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    await new Promise<void>((resolve, reject) => {
      let banner = '';
      const rejectAsOtherProduct = (): void =>
        reject(new ServiceError('invalidResponse', 'The server sent no SSH identification'));

      timer = setTimeout(
        () => reject(new ServiceError('timeout', `No banner within ${BANNER_TIMEOUT_MS} ms`)),
        BANNER_TIMEOUT_MS,
      );
      openingConnection = http.openTcpConnection({
        onData(base64) {
          banner += atob(base64);
          if (IDENTIFICATION_PATTERN.test(banner)) {
            resolve();
          } else if (banner.length > MAX_BANNER_LENGTH) {
            rejectAsOtherProduct();
          }
        },
        onClose: rejectAsOtherProduct,
      });
      openingConnection.catch(reject);
    });
  } finally {
    clearTimeout(timer);
    (await openingConnection)?.close();
  }
}

export const sshDefinition = defineService({
  type: 'ssh',
  displayName: 'SSH',
  category: 'server',
  defaultPort: 22,
  authKinds: ['password', 'sshKey', 'sshPrompts'],
  capabilities: ['remoteShell'],
  pathSegments: [],

  async probeIdentity(http) {
    await waitForBanner(http);
    return {};
  },

  createAdapter: ({ http }) => ({
    // Signing in can need the user, for a host key or a one-time code, so it happens only when a shell opens.
    testConnection: async () => ({}),
    remoteShell: { kind: 'ssh', openConnection: (handlers) => http.openTcpConnection(handlers) },
  }),
});
