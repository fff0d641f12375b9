import { z } from '@media-control/tree-shaken/zod';
import { sortBy } from 'es-toolkit/array/sortBy';
import { zip } from 'es-toolkit/array/zip';

import {
  makeOptional,
  makeOptionalList,
  optionalDecimalTextSchema,
  optionalTextSchema,
} from '../../parsing/tolerant-schemas';

export interface AgentInfo {
  apiVersion: 1 | 3;
  machineId: string;
  hostname: string;
  version?: string;
  cpuCount?: number;
}

export const infoV1Schema = z
  .object({
    uid: z.string(),
    version: z.string(),
    // The agent's own host comes first.
    mirrored_hosts: z.tuple([z.string()], z.unknown()),
    cores_total: optionalDecimalTextSchema,
  })
  .transform((info): AgentInfo => ({
    apiVersion: 1,
    machineId: info.uid,
    hostname: info.mirrored_hosts[0],
    version: info.version,
    cpuCount: info.cores_total,
  }));

const agentSchema = z.object({
  mg: z.string(),
  nm: z.string(),
  application: makeOptional(
    z.object({
      package: z.object({ version: optionalTextSchema }),
      hw: makeOptional(z.object({ cpu_cores: optionalDecimalTextSchema })),
    }),
  ),
});

export const infoV3Schema = z
  .object({ agents: z.tuple([agentSchema], z.unknown()) })
  .transform(({ agents: [{ mg, nm, application }] }): AgentInfo => ({
    apiVersion: 3,
    machineId: mg,
    hostname: nm,
    version: application?.package.version,
    cpuCount: application?.hw?.cpu_cores,
  }));

export interface ChartRow {
  timeMs: number;
  /** By dimension. */
  values: Record<string, number>;
}

const valueSchema = z.number().nullable();
/** In API 3 a point is an array that starts with the value. */
const pointSchema = z.union([valueSchema, z.tuple([valueSchema], z.unknown()).transform(([value]) => value)]);
const tableSchema = z.object({
  labels: z.array(z.string()),
  data: makeOptionalList(z.tuple([z.number()], pointSchema)),
});

/** The rows that have a value, oldest first. */
export const chartRowsSchema = z
  .union([tableSchema, z.object({ result: tableSchema }).transform(({ result }) => result)])
  .transform(({ labels: [, ...dimensions], data }): ChartRow[] => {
    const rows = data.flatMap(([timeSec, ...points]) => {
      const entries = zip(dimensions, points).filter(
        (entry): entry is [string, number] => typeof entry[1] === 'number',
      );
      return entries.length === 0 ? [] : [{ timeMs: timeSec * 1000, values: Object.fromEntries(entries) }];
    });
    return sortBy(rows, ['timeMs']);
  });
