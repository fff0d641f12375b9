import { Hono } from 'hono';

export const CREDENTIALS = { apiKey: '0123456789abcdef0123456789abcdef' };

/** The routes and the key check that Lidarr and Prowlarr have in common. */
export function createServarrV1App(appName: string): Hono {
  const app = new Hono();
  app.get('/ping', (context) => context.json({ status: 'OK' }));
  app.use('/api/*', async (context, next) =>
    context.req.header('x-api-key') === CREDENTIALS.apiKey ? next() : context.body(null, 401),
  );
  app.get('/api/v1/system/status', (context) => context.json({ appName, version: '3.2.0' }));
  return app;
}
