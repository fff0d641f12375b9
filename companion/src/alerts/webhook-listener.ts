import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { type AddressInfo, isIPv6 } from 'node:net';

import { ALERT_PATHS } from '@media-control/companion-protocol/alert-relay';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';
import type { Logger } from 'pino';

import type { Config } from '../config';

const WEBHOOK_PATH_PATTERN = new RegExp(`^${ALERT_PATHS.webhooks}/[\\w-]+$`);

export interface WebhookListener {
  baseUrl: string;
  /** Absent when nothing listens. */
  server?: Server;
}

/**
 * Sonarr, Radarr and Seerr refuse a self-signed certificate. So webhooks, and nothing else, also reach `apiServer`
 * through a plain HTTP port, unless a reverse proxy provides `webhookUrl`.
 */
export async function startWebhookListener(
  config: Pick<Config, 'listenHost' | 'serviceHost' | 'webhookPort' | 'webhookUrl'>,
  apiServer: Server,
  logger: Logger,
): Promise<WebhookListener> {
  const { listenHost, serviceHost, webhookPort, webhookUrl } = config;
  if (webhookUrl !== undefined) {
    return { baseUrl: webhookUrl };
  }
  const server = createServer((incoming, outgoing) => {
    const isWebhook = incoming.method === 'POST' && WEBHOOK_PATH_PATTERN.test(incoming.url ?? '');
    if (!isWebhook || !apiServer.emit('request', incoming, outgoing)) {
      outgoing.writeHead(404).end();
    }
  });
  const host = isIPv6(serviceHost) ? `[${serviceHost}]` : serviceHost;

  const [error] = await attemptAsync(() => once(server.listen(webhookPort, listenHost), 'listening'));
  if (error) {
    logger.warn({ err: error, webhookPort }, 'Webhooks are off; set COMPANION_WEBHOOK_PORT to a free port');
    return { baseUrl: `http://${host}:${webhookPort}` };
  }
  return { server, baseUrl: `http://${host}:${(server.address() as AddressInfo).port}` };
}
