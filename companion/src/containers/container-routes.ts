import { containerIdSchema, logQuerySchema, statsRequestSchema } from '@media-control/companion-protocol/containers';
import type { LogEvent } from '@media-control/companion-protocol/events';
import { API_PATHS } from '@media-control/companion-protocol/paths';
import { LOCAL_ENVIRONMENT_ID } from '@media-control/services/adapters/docker/container-host';
import { createEngineOperations } from '@media-control/services/adapters/docker/engine';
import type { ContainerReference, LogLine } from '@media-control/services/model/container-host';
import { Hono } from 'hono';
import type { Logger } from 'pino';

import type { Engine } from '../docker/engine';
import type { DeviceEnv } from '../http/app-env';
import { requirePermission } from '../http/authorisation';
import { encodeEvent } from '../http/event-stream';
import { parseInput, readJsonBody } from '../http/request-input';
import type { StreamRegistry } from '../http/stream-registry';
import type { UpdateRunner } from '../updates/update-runner';
import { applyPermissions, fetchInventory } from './inventory';

interface ContainerDependencies {
  engine: Engine;
  logger: Logger;
  streams: StreamRegistry;
  updateRunner: UpdateRunner;
}

function parseReference(containerId: string | undefined): ContainerReference {
  return { environmentId: LOCAL_ENVIRONMENT_ID, containerId: parseInput(containerIdSchema, containerId) };
}

export function createContainerRoutes({
  engine,
  logger,
  streams,
  updateRunner,
}: ContainerDependencies): Hono<DeviceEnv> {
  const routes = new Hono<DeviceEnv>();
  const operations = createEngineOperations(() => engine);

  routes.get(API_PATHS.containers, requirePermission('view'), async (context) =>
    context.json(applyPermissions(await fetchInventory(engine), context.var.device.permissions)),
  );

  routes.post(API_PATHS.containerStats, requirePermission('view'), async (context) => {
    const { containerIds } = await readJsonBody(context, statsRequestSchema);
    return context.json({ stats: await engine.listContainerStats(containerIds.map(parseReference)) });
  });

  for (const action of ['start', 'stop', 'restart'] as const) {
    routes.post(`${API_PATHS.containers}/:containerId/${action}`, requirePermission('control'), async (context) => {
      const reference = parseReference(context.req.param('containerId'));
      const details = await engine.api.inspectContainer(reference.containerId);
      updateRunner.assertNotUpdating(details);
      await operations[`${action}Container`](reference);
      logger.info(
        { action, containerName: details.Name, deviceId: context.var.device.id },
        'Container action finished',
      );
      return context.body(null, 204);
    });
  }

  routes.get(`${API_PATHS.containers}/:containerId/logs`, requirePermission('logs'), async (context) => {
    const reference = parseReference(context.req.param('containerId'));
    const { tailLineCount } = parseInput(logQuerySchema, context.req.query());
    const { response, signal, sendChunk, close } = streams.openStream(context.var.device.id);

    function sendLines(lines: LogLine[]): void {
      const event: LogEvent = { type: 'lines', lines };
      if (lines.length > 0) {
        sendChunk(encodeEvent(event));
      }
    }

    // The response waits until the Engine accepts the request, so that a refusal gets an error status.
    await new Promise<void>((resolve, reject) => {
      void operations
        .streamLogs({ ...reference, tailLineCount, signal, onOpen: resolve, onLines: sendLines })
        .then(resolve, reject)
        .finally(close);
    });
    return response;
  });

  return routes;
}
