import { Hono } from 'hono';

import type { EngineState } from './engine-state';

export function createImageRoutes(state: EngineState): Hono {
  const routes = new Hono();

  routes.get('/images/:name{.+}/json', (context) => {
    const name = context.req.param('name');
    const image = state.images.findLast(({ id, reference }) => id === name || reference === name);
    if (!image) {
      return context.json({ message: `No such image: ${name}` }, 404);
    }
    const repository = image.reference.replace(/:[^:/]+$/, '');
    return context.json({
      Id: image.id,
      RepoTags: [image.reference],
      RepoDigests: image.digest ? [`${repository}@${image.digest}`] : [],
    });
  });

  routes.get('/distribution/:name{.+}/json', (context) => {
    const digest = state.registryDigests.get(context.req.param('name'));
    return digest
      ? context.json({
          Descriptor: { mediaType: 'application/vnd.oci.image.index.v1+json', digest, size: 1_609 },
          Platforms: [{ architecture: 'amd64', os: 'linux' }],
        })
      : context.json({ message: 'unauthorized: authentication required' }, 401);
  });

  return routes;
}
