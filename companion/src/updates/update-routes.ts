import { containerIdSchema } from '@media-control/companion-protocol/containers';
import { API_PATHS } from '@media-control/companion-protocol/paths';
import { Hono } from 'hono';
import type { Logger } from 'pino';

import type { Database } from '../database/database';
import type { Engine } from '../docker/engine';
import { ApiError } from '../http/api-error';
import type { DeviceEnv } from '../http/app-env';
import { requirePermission } from '../http/authorisation';
import { parseInput } from '../http/request-input';
import type { UpdateChecker } from './update-checker';
import { findJob, listRecentJobs } from './update-jobs';
import type { UpdateRunner } from './update-runner';

interface UpdateDependencies {
  database: Database;
  engine: Engine;
  logger: Logger;
  updateChecker: UpdateChecker;
  updateRunner: UpdateRunner;
}

export function createUpdateRoutes(dependencies: UpdateDependencies): Hono<DeviceEnv> {
  const { database, engine, logger, updateChecker, updateRunner } = dependencies;
  const routes = new Hono<DeviceEnv>();

  routes.get(API_PATHS.updates, requirePermission('view'), async (context) =>
    context.json({ updates: await updateChecker.listUpdates() }),
  );

  routes.post(`${API_PATHS.containers}/:containerId/update`, requirePermission('updates'), async (context) => {
    const containerId = parseInput(containerIdSchema, context.req.param('containerId'));
    const container = await engine.api.inspectContainer(containerId);
    await updateChecker.assertUpdatable(container);
    const job = await updateRunner.startJob(container);
    logger.info({ job, deviceId: context.var.device.id }, 'Update job started');
    return context.json(job, 202);
  });

  routes.get(API_PATHS.updateJobs, requirePermission('view'), async (context) =>
    context.json({ jobs: await listRecentJobs(database) }),
  );

  routes.get(`${API_PATHS.updateJobs}/:jobId`, requirePermission('view'), async (context) => {
    const jobId = context.req.param('jobId');
    const job = await findJob(database, jobId);
    if (!job) {
      throw new ApiError('notFound', `No update job has the id ${jobId}`);
    }
    return context.json(job);
  });

  return routes;
}
