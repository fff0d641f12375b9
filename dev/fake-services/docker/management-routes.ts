import { uniqBy } from 'es-toolkit/array/uniqBy';
import { Hono } from 'hono';

import { createContainer, type CreationRequest, listRequestedMounts } from './container-creation';
import { createContainerHandler, readFlag } from './container-routes';
import { emitEvent, type EngineState, type FakeContainer, isRunning } from './engine-state';

/** The routes that create, rename and delete containers. */
export function createManagementRoutes(state: EngineState): Hono {
  const routes = new Hono();
  const isNameInUse = (name: string): boolean => state.containers.some((container) => container.name === name);

  function deleteAnonymousVolumes({ mounts, hostConfig }: FakeContainer): void {
    const namedSources = listRequestedMounts(hostConfig).map(({ source }) => source);
    const anonymousNames = mounts.map(({ Name }) => Name).filter((name) => !namedSources.includes(name));
    state.volumes = state.volumes.filter(({ name }) => !anonymousNames.includes(name));
  }

  routes.post('/create', async (context) => {
    const name = context.req.query('name') ?? '';
    const request = await context.req.json<CreationRequest>();
    const image = state.images.findLast(({ reference }) => reference === request.Image);
    const mounts = listRequestedMounts(request.HostConfig);
    if (!image) {
      return context.json({ message: `No such image: ${request.Image}` }, 404);
    }
    if (isNameInUse(name)) {
      return context.json({ message: `Conflict. The container name "/${name}" is already in use` }, 409);
    }
    if (uniqBy(mounts, ({ target }) => target).length < mounts.length) {
      return context.json({ message: 'Duplicate mount point' }, 400);
    }
    return context.json({ Id: createContainer(state, name, image, request).id, Warnings: [] }, 201);
  });

  routes.post(
    '/:id/rename',
    createContainerHandler(state, (context, container) => {
      const name = context.req.query('name') ?? '';
      if (isNameInUse(name)) {
        return context.json({ message: `Conflict. The container name "/${name}" is already in use` }, 409);
      }
      container.name = name;
      emitEvent(state, { action: 'rename', container });
      return context.body(null, 204);
    }),
  );

  routes.delete(
    '/:id',
    createContainerHandler(state, (context, container) => {
      if (isRunning(container) && !readFlag(context, 'force')) {
        return context.json({ message: `You cannot remove a running container ${container.id}` }, 409);
      }
      if (readFlag(context, 'v')) {
        deleteAnonymousVolumes(container);
      }
      state.containers = state.containers.filter((other) => other !== container);
      emitEvent(state, { action: 'destroy', container });
      return context.body(null, 204);
    }),
  );

  return routes;
}
