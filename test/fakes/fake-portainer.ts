import { Hono } from 'hono';

import { createInspectResource } from '@dev/fake-services/docker/container-resources';
import { createContainerHandler } from '@dev/fake-services/docker/container-routes';
import { createDockerApp } from '@dev/fake-services/docker/docker-app';
import { createHexId, type EngineState, pullImage } from '@dev/fake-services/docker/engine-state';

const API_KEY = 'ptr_portainer-api-key';
const ENGINE_PATH = '/api/endpoints/3/docker';

/** Has the environments 3 "atlas", which runs `engine`, 4 "cluster" (Kubernetes) and 5 "garage", which is down. */
export function createFakePortainer(engine: EngineState) {
  const app = new Hono();
  const dockerApp = createDockerApp(engine);
  const endpoints = [
    { Id: 3, Name: 'atlas', Type: 1, Status: 1 },
    { Id: 4, Name: 'cluster', Type: 5, Status: 1 },
    { Id: 5, Name: 'garage', Type: 2, Status: 2 },
  ];

  app.get('/api/system/status', (context) => context.json({ Version: '2.45.0', InstanceID: 'portainer-instance' }));
  app.use(async (context, next) =>
    context.req.header('x-api-key') === API_KEY
      ? next()
      : context.json({ message: 'Invalid API key', details: 'Unauthorized' }, 401),
  );
  app.get('/api/users/me', (context) => context.json({ Id: 1, Username: 'admin', Role: 1 }));
  app.get('/api/endpoints', (context) => context.json(endpoints, 200, { 'x-total-count': String(endpoints.length) }));
  app.all(`${ENGINE_PATH}/*`, ({ req }) => dockerApp.request(req.url.replace(ENGINE_PATH, ''), { method: req.method }));
  app.all('/api/endpoints/:id/docker/*', (context) => context.json({ message: 'Proxy failure' }, 502));
  app.post(
    '/api/docker/3/containers/:id/recreate',
    createContainerHandler(engine, async (context, container) => {
      const { PullImage } = await context.req.json<{ PullImage?: boolean }>();
      if (PullImage) {
        container.imageId = pullImage(engine, container.config.Image).id;
      }
      container.id = createHexId(container.id);
      return context.json(createInspectResource(container));
    }),
  );

  return { type: 'portainer', app, credentials: { apiKey: API_KEY }, endpoints };
}
