import { basename } from 'node:path/posix';

import { sumBy } from 'es-toolkit/math/sumBy';
import { Hono } from 'hono';
import { createTar } from 'nanotar';

import { createContainerHandler } from './container-routes';
import type { EngineState, FakeVolume } from './engine-state';
import { readContainerFile } from './volumes';

function createVolumeResource({ name, labels, createdAtMs }: FakeVolume): object {
  return {
    Name: name,
    Driver: 'local',
    Mountpoint: `/var/lib/docker/volumes/${name}/_data`,
    CreatedAt: new Date(createdAtMs).toISOString(),
    Labels: labels,
    Scope: 'local',
    Options: {},
  };
}

export function createStorageRoutes(state: EngineState): Hono {
  const routes = new Hono();

  function createUsageData({ name, files, extraSizeBytes }: FakeVolume): object {
    return {
      Size: extraSizeBytes + sumBy([...files.values()], (text) => Buffer.byteLength(text)),
      RefCount: state.containers.filter(({ mounts }) => mounts.some(({ Name }) => Name === name)).length,
    };
  }

  routes.get('/volumes', (context) => context.json({ Volumes: state.volumes.map(createVolumeResource), Warnings: [] }));

  routes.get('/system/df', (context) =>
    context.json({
      Volumes: state.volumes.map((volume) => ({ ...createVolumeResource(volume), UsageData: createUsageData(volume) })),
    }),
  );

  routes.get(
    '/containers/:id/archive',
    createContainerHandler(state, (context, container) => {
      const path = context.req.query('path') ?? '';
      const text = readContainerFile(state, container, path);
      if (text === undefined) {
        return context.json({ message: `Could not find the file ${path} in container ${container.name}` }, 404);
      }
      const archive = new Uint8Array(createTar([{ name: basename(path), data: text }]));
      return context.body(archive, 200, { 'content-type': 'application/x-tar' });
    }),
  );

  return routes;
}
