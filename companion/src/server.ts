import { once } from 'node:events';
import { createServer as createHttpServer, type Server } from 'node:http';
import { createServer as createHttpsServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { hostname } from 'node:os';

import { getRequestListener } from '@hono/node-server';
import type { Logger } from 'pino';

import { createNodeTransports } from './alerts/service-transports';
import { startWebhookListener } from './alerts/webhook-listener';
import { createCompanion } from './companion';
import type { Config } from './config';
import type { Database } from './database/database';
import { connectEngine } from './docker/engine';
import { createEngineTransport } from './docker/engine-transport';
import { type Certificate, getOrCreateCertificate } from './tls/certificate';

const REQUEST_GRACE_PERIOD_MS = 5_000;
const IDLE_CHECK_INTERVAL_MS = 50;

type ServerConfig = Omit<Config, 'publicUrl' | 'databasePath' | 'logLevel'>;

export interface RunningServer {
  port: number;
  /** Absent behind a proxy. */
  fingerprint?: string;
  /** Refuses new connections, ends the streams, and waits for the updates and requests in progress. */
  stop: () => Promise<void>;
}

function createServer(certificate?: Certificate): Server {
  return certificate
    ? createHttpsServer({ cert: certificate.certificatePem, key: certificate.privateKeyPem })
    : createHttpServer();
}

/** The proxy appends its peer's address. The earlier entries come from the client, which can forge them. */
function getForwardedAddress(request: Request): string | undefined {
  return request.headers.get('x-forwarded-for')?.split(',').at(-1)?.trim();
}

async function closeServer(server: Server): Promise<void> {
  // `close` does not end a keep-alive connection that becomes idle after the call.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const graceTimer = setTimeout(() => server.closeAllConnections(), REQUEST_GRACE_PERIOD_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(graceTimer);
}

export async function startServer(config: ServerConfig, database: Database, logger: Logger): Promise<RunningServer> {
  const engine = connectEngine(createEngineTransport(config.dockerHost));
  const certificate = config.tlsMode === 'self-signed' ? await getOrCreateCertificate(database) : undefined;
  const server = createServer(certificate);
  // Binding comes first: a second instance must fail before it recovers the jobs that the first is still running.
  await once(server.listen(config.listenPort, config.listenHost), 'listening');
  const webhookListener = await startWebhookListener(config, server, logger);

  const companion = await createCompanion({
    database,
    engine,
    logger,
    serviceHost: config.serviceHost,
    createTransports: createNodeTransports,
    webhookBaseUrl: webhookListener.baseUrl,
    verificationDurationMs: config.verificationDurationMs,
    ownHostname: hostname(),
    engineHostname: new URL(config.dockerHost).hostname,
  });
  const handleRequest = getRequestListener(
    (request, { incoming }) => {
      const forwardedAddress = config.tlsMode === 'proxy' ? getForwardedAddress(request) : undefined;
      const clientAddress = forwardedAddress ?? incoming.socket.remoteAddress ?? 'unknown';
      return companion.handleRequest(request, { clientAddress });
    },
    { overrideGlobalObjects: false },
  );
  server.on('request', (incoming, outgoing) => void handleRequest(incoming, outgoing));

  if (!(await engine.isReachable())) {
    logger.warn({ dockerHost: config.dockerHost }, 'Engine is unreachable; check DOCKER_HOST and the access to it');
  }
  return {
    port: (server.address() as AddressInfo).port,
    fingerprint: certificate?.fingerprint,
    async stop() {
      await Promise.all([
        closeServer(server),
        webhookListener.server && closeServer(webhookListener.server),
        companion.stop(),
      ]);
    },
  };
}
