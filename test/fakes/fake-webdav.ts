import { randomUUID } from 'node:crypto';

import { Hono } from 'hono';
import { basicAuth } from 'hono/basic-auth';

export const WEBDAV_CREDENTIALS = { username: 'alex', password: 'webdav-password' };

/** One directory. With `honoursPreconditions` false, every PUT succeeds. */
export function createFakeWebDav({ honoursPreconditions = true, sendsEtags = true } = {}) {
  const files = new Map<string, { text: string; etag: string }>();
  const credentials = { ...WEBDAV_CREDENTIALS };
  const app = new Hono();

  app.use(
    basicAuth({
      verifyUser: (username, password) => username === credentials.username && password === credentials.password,
    }),
  );
  app.get('/:name', (context) => {
    const file = files.get(context.req.path);
    return file ? context.text(file.text, 200, sendsEtags ? { etag: file.etag } : {}) : context.notFound();
  });
  app.put('/:name', async (context) => {
    const text = await context.req.text();
    if (honoursPreconditions && context.req.header('if-match') !== files.get(context.req.path)?.etag) {
      return context.body(null, 412);
    }
    files.set(context.req.path, { text, etag: `"${randomUUID()}"` });
    return context.body(null, 204);
  });
  app.delete('/:name', (context) => context.body(null, files.delete(context.req.path) ? 204 : 404));

  return { app, files, credentials };
}
