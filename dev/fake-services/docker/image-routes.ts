import { Hono } from 'hono';

import { type EngineState, pullImage } from './engine-state';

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
      Config: image.config ?? {},
    });
  });

  routes.post('/images/create', (context) => {
    const { fromImage, tag } = context.req.query();
    if (!fromImage || !tag) {
      return context.json({ message: 'This fake Engine requires fromImage and tag' }, 501);
    }
    const reference = `${fromImage}:${tag}`;
    const digest = state.registryDigests.get(reference);
    if (digest === undefined) {
      return context.json({ message: `manifest for ${reference} not found` }, 404);
    }
    const lastMessage =
      state.contentsByDigest.get(digest)?.failure === 'pull'
        ? { errorDetail: { message: 'no space left on device' } }
        : { status: `Digest: ${pullImage(state, reference).digest ?? ''}` };
    const lines = [{ status: `Pulling from ${fromImage}`, id: tag }, lastMessage].map((message) =>
      JSON.stringify(message),
    );
    return context.body(`${lines.join('\r\n')}\r\n`, 200, { 'content-type': 'application/json' });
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
