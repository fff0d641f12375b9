import { Hono } from 'hono';
import { z } from 'zod';

import type { ServarrProduct } from './servarr-product';

const FIELDS_BY_IMPLEMENTATION = {
  Webhook: [{ name: 'url' }, { name: 'method', value: 1 }, { name: 'username' }, { name: 'password' }],
  Ntfy: [
    { name: 'serverUrl' },
    { name: 'accessToken' },
    { name: 'userName' },
    { name: 'password' },
    { name: 'priority', value: 3 },
    { name: 'topics', value: [] },
    { name: 'tags', value: [] },
    { name: 'clickUrl' },
  ],
};

const notificationSchema = z.looseObject({
  name: z.string().min(1),
  implementation: z.enum(['Webhook', 'Ntfy']),
  configContract: z.string(),
  fields: z.array(z.object({ name: z.string(), value: z.unknown().optional() })),
});

/** Stores connections, and sends nothing to them. */
export function createNotificationRoutes({ mediaType }: ServarrProduct): Hono {
  const routes = new Hono();
  const notifications: z.infer<typeof notificationSchema>[] = [];

  routes.get('/', () => Response.json(notifications));

  routes.get('/schema', (context) =>
    context.json(
      Object.entries(FIELDS_BY_IMPLEMENTATION).map(([implementation, fields]) => ({
        implementation,
        configContract: `${implementation}Settings`,
        supportsOnDownload: true,
        supportsOnManualInteractionRequired: true,
        ...(mediaType === 'tv' && { supportsOnImportComplete: true }),
        fields,
        tags: [],
      })),
    ),
  );

  routes.post('/', async (context) => {
    const notification = { ...notificationSchema.parse(await context.req.json()), id: notifications.length + 1 };
    if (notifications.some(({ name }) => name === notification.name)) {
      return context.json([{ propertyName: 'Name', errorMessage: 'Should be unique', severity: 'error' }], 400);
    }
    notifications.push(notification);
    return Response.json(notification, { status: 201 });
  });

  return routes;
}
