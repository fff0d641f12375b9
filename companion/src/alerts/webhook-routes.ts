import { randomUUID } from 'node:crypto';

import { ALERT_PATHS, type WebhookTarget } from '@media-control/companion-protocol/alert-relay';
import type { AlertEvent, AlertOf } from '@media-control/companion-protocol/alerts';
import { parseSeerrWebhook } from '@media-control/services/adapters/seerr/webhook';
import { parseServarrWebhook } from '@media-control/services/adapters/servarr/download-outcomes';
import { formatBasicAuthorization } from '@media-control/services/http/basic-auth';
import { createDownloadAlert } from '@media-control/services/rules/alerts/media-alerts';
import { z } from '@media-control/tree-shaken/zod';
import { eq } from 'drizzle-orm';
import { Hono } from 'hono';
import type { Logger } from 'pino';

import type { Database } from '../database/database';
import { webhooks } from '../database/schema';
import { ApiError } from '../http/api-error';
import type { PublicEnv } from '../http/app-env';
import { createFailureLimiter } from '../http/failure-limiter';
import { limitBodySize, readJsonBody } from '../http/request-input';
import { logRequests } from '../http/request-log';
import { generateToken, hashToken } from '../pairing/tokens';
import type { AlertLog } from './alert-log';
import { listSubscriptions } from './subscriptions';

const USERNAME = 'media-control';
// Sonarr describes every episode and file of a season pack.
const MAX_WEBHOOK_BYTES = 1024 * 1024;

interface WebhookOptions {
  database: Database;
  logger: Logger;
  alertLog: AlertLog;
}

export async function getOrCreateWebhook(
  database: Database,
  baseUrl: string,
  serviceUrl: string,
): Promise<WebhookTarget> {
  const { id, password } = await database
    .insert(webhooks)
    .values({ serviceUrl, id: randomUUID(), password: generateToken() })
    // An update that changes nothing makes the statement return the existing row.
    .onConflictDoUpdate({ target: webhooks.serviceUrl, set: { serviceUrl } })
    .returning()
    .get();
  return { url: `${baseUrl}${ALERT_PATHS.webhooks}/${id}`, username: USERNAME, password };
}

/** Compares hashes, so that the duration says nothing about `password`. */
function isAuthorised(authorization: string, password: string): boolean {
  return hashToken(authorization) === hashToken(formatBasicAuthorization({ username: USERNAME, password }));
}

function parseWebhook(serviceId: string, body: unknown): AlertOf<AlertEvent> | undefined {
  const outcome = parseServarrWebhook(body, Date.now());
  return outcome ? createDownloadAlert(serviceId, outcome) : parseSeerrWebhook(serviceId, body, Date.now());
}

async function raiseAlerts({ database, alertLog }: WebhookOptions, serviceUrl: string, body: unknown): Promise<void> {
  for (const { deviceId, subscription } of await listSubscriptions(database)) {
    const service = subscription.services.find(({ url }) => url === serviceUrl);
    const alert = service && parseWebhook(service.id, body);
    if (alert && subscription.events.includes(alert.event)) {
      await alertLog.appendAlert(deviceId, alert);
    }
  }
}

export function createWebhookRoutes(options: WebhookOptions): Hono<PublicEnv> {
  const { database, logger } = options;
  const routes = new Hono<PublicEnv>();
  const failureLimiter = createFailureLimiter();

  routes.post(`${ALERT_PATHS.webhooks}/:id`, logRequests(logger), limitBodySize(MAX_WEBHOOK_BYTES), async (context) => {
    const [webhook] = await database
      .select()
      .from(webhooks)
      .where(eq(webhooks.id, context.req.param('id')));
    if (!webhook || !isAuthorised(context.req.header('authorization') ?? '', webhook.password)) {
      failureLimiter.assertBelowLimit(context.env.clientAddress, Date.now());
      failureLimiter.recordFailure(context.env.clientAddress, Date.now());
      throw new ApiError('unauthorised', 'The webhook id or password is wrong', { 'www-authenticate': 'Basic' });
    }
    await raiseAlerts(options, webhook.serviceUrl, await readJsonBody(context, z.unknown()));
    return context.body(null, 204);
  });

  return routes;
}
