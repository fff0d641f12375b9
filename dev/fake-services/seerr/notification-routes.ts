import { Hono } from 'hono';
import { z } from 'zod';

import { FORBIDDEN_BODY, type SeerrEnv } from './auth-routes';

const ADMIN_USER_ID = 1;

const agentSchema = z.object({ enabled: z.boolean(), types: z.number() });
const ntfySchema = agentSchema.extend({ options: z.looseObject({ url: z.string(), topic: z.string() }) });
const webhookSchema = agentSchema.extend({
  options: z.object({ webhookUrl: z.string(), authHeader: z.string().optional(), jsonPayload: z.string() }),
});

/** Stores the settings of the webhook and ntfy agents, and sends nothing to them. */
export function createNotificationRoutes(): Hono<SeerrEnv> {
  const routes = new Hono<SeerrEnv>();
  let ntfy = ntfySchema.parse({ enabled: false, types: 0, options: { url: '', topic: '' } });
  let webhook = webhookSchema.parse({ enabled: false, types: 0, options: { webhookUrl: '', jsonPayload: '"{}"' } });

  routes.use(async (context, next) =>
    context.var.user.id === ADMIN_USER_ID ? next() : context.json(FORBIDDEN_BODY, 403),
  );

  routes.get('/ntfy', () => Response.json(ntfy));

  routes.post('/ntfy', async (context) => {
    ntfy = ntfySchema.parse(await context.req.json());
    return Response.json(ntfy);
  });

  routes.get('/webhook', () => {
    const jsonPayload: unknown = JSON.parse(webhook.options.jsonPayload);
    return Response.json({ ...webhook, options: { ...webhook.options, jsonPayload } });
  });

  routes.post('/webhook', async (context) => {
    webhook = webhookSchema.parse(await context.req.json());
    return context.json(webhook);
  });

  return routes;
}
