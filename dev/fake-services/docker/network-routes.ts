import { omit } from 'es-toolkit/object/omit';
import { Hono } from 'hono';

import { createHexId, type EndpointSettings, type EngineState, findContainer } from './engine-state';

export function createNetworkRoutes(state: EngineState): Hono {
  const routes = new Hono();

  routes.get('/', (context) =>
    context.json(state.networks.map(({ name, driver }) => ({ Id: createHexId(name), Name: name, Driver: driver }))),
  );

  routes.post('/create', async (context) => {
    const { Name, Driver = 'bridge' } = await context.req.json<{ Name: string; Driver?: string }>();
    state.networks.push({ name: Name, driver: Driver });
    return context.json({ Id: createHexId(Name), Warning: '' }, 201);
  });

  routes.post('/:name/:action{connect|disconnect}', async (context) => {
    const { name, action } = context.req.param();
    const request = await context.req.json<{ Container: string; EndpointConfig?: EndpointSettings }>();
    const container = findContainer(state, request.Container);
    if (!container || !state.networks.some((network) => network.name === name)) {
      return context.json({ message: `No such network or container: ${name}, ${request.Container}` }, 404);
    }
    const isConnected = name in container.networks;
    if (action === 'connect' && isConnected) {
      return context.json({ message: `endpoint with name ${container.name} already exists in network ${name}` }, 403);
    }
    if (action === 'disconnect' && !isConnected) {
      return context.json({ message: `container ${container.id} is not connected to the network ${name}` }, 500);
    }
    container.networks = isConnected
      ? omit(container.networks, [name])
      : { ...container.networks, [name]: request.EndpointConfig ?? {} };
    return context.body(null, 200);
  });

  return routes;
}
