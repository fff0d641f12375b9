import type { Volume, VolumeSize } from '@media-control/companion-protocol/volumes';
import type { DockerApi } from '@media-control/services/adapters/docker/api';
import { LONG_TIMEOUT_MS } from '@media-control/services/http/http-client';
import {
  makeOptional,
  makeOptionalList,
  makeRowList,
  timestampMsSchema,
} from '@media-control/services/parsing/tolerant-schemas';
import { z } from '@media-control/tree-shaken/zod';
import { sortBy } from 'es-toolkit/array/sortBy';

const GENERATED_NAME_PATTERN = /^[0-9a-f]{64}$/;

const volumesSchema = z.object({
  Volumes: makeOptionalList(
    z.object({
      Name: z.string(),
      Driver: z.string(),
      CreatedAt: makeOptional(timestampMsSchema),
      Labels: z.record(z.string(), z.string()).catch({}),
    }),
  ),
});

const containerMountsSchema = makeRowList(
  z.object({ Names: makeOptionalList(z.string()), Mounts: makeOptionalList(z.object({ Name: z.string() })) }),
);

// The size is -1 for a driver other than "local".
const diskUsageSchema = z.object({
  Volumes: makeOptionalList(z.object({ Name: z.string(), UsageData: z.object({ Size: z.number().nonnegative() }) })),
});

export async function listVolumes(api: DockerApi): Promise<Volume[]> {
  const [{ Volumes }, containers] = await Promise.all([
    api.requestJson(volumesSchema, { path: '/volumes' }),
    api.requestJson(containerMountsSchema, { path: '/containers/json', query: { all: true } }),
  ]);

  function listContainerNames(volumeName: string): string[] {
    const users = containers.filter(({ Mounts }) => Mounts.some(({ Name }) => Name === volumeName));
    // A legacy link adds a name of the form "/parent/alias".
    return users
      .flatMap(({ Names }) => Names.map((name) => name.slice(1)).filter((name) => !name.includes('/')))
      .sort();
  }

  return sortBy(Volumes, ['Name']).map(({ Name, Driver, CreatedAt, Labels }) => ({
    name: Name,
    driver: Driver,
    isAnonymous: GENERATED_NAME_PATTERN.test(Name),
    stackName: Labels['com.docker.compose.project'] ?? Labels['com.docker.stack.namespace'],
    createdAtMs: CreatedAt,
    containerNames: listContainerNames(Name),
  }));
}

export async function measureVolumes(api: DockerApi): Promise<VolumeSize[]> {
  const { Volumes } = await api.requestJson(diskUsageSchema, {
    path: '/system/df',
    // API versions below 1.42 ignore `type` and also measure images and containers.
    query: { type: 'volume' },
    timeoutMs: LONG_TIMEOUT_MS,
  });
  return Volumes.map(({ Name, UsageData }) => ({ name: Name, sizeBytes: UsageData.Size }));
}
