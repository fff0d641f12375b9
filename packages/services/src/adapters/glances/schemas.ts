import { z } from '@media-control/tree-shaken/zod';
import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants';

import {
  makeOptional,
  makeRowList,
  optionalNonNegativeSchema,
  optionalPositiveSchema,
} from '../../parsing/tolerant-schemas';

/** Python's timedelta text: "41 days, 3:04:05". */
const UPTIME_PATTERN = /^(?:(\d+) days?, )?(\d+):(\d+):(\d+)/;

function parseUptimeSec(text: string): number | undefined {
  const [match, days = 0, hours, minutes, seconds] = UPTIME_PATTERN.exec(text) ?? [];
  return match === undefined
    ? undefined
    : Number(days) * secondsInDay + Number(hours) * secondsInHour + Number(minutes) * secondsInMinute + Number(seconds);
}

/** API 5 wraps a list in an object. */
function makeCollection<Row>(rowSchema: z.ZodType<Row>): z.ZodType<Row[]> {
  const listSchema = makeRowList(rowSchema);
  return z.union([listSchema, z.object({ data: listSchema }).transform(({ data }) => data)]);
}

export const statusV5Schema = z.object({ glances_version: z.string() });
export const statusV4Schema = z.object({ version: z.string() });
export const systemSchema = z.object({ hostname: z.string() });
export const cpuSchema = z.object({ total: optionalNonNegativeSchema, cpucore: optionalPositiveSchema });
export const memorySchema = z.object({ percent: optionalNonNegativeSchema, total: optionalPositiveSchema });
export const loadSchema = z.object({ min1: optionalNonNegativeSchema });

export const uptimeSecSchema = z.union([
  z.string().transform(parseUptimeSec),
  z.object({ seconds: z.number() }).transform(({ seconds }) => seconds),
]);

const interfaceSchema = z.object({
  interface_name: z.string(),
  time_since_update: optionalPositiveSchema,
  rx: optionalNonNegativeSchema,
  tx: optionalNonNegativeSchema,
  bytes_recv: optionalNonNegativeSchema,
  bytes_sent: optionalNonNegativeSchema,
});
export type NetworkInterface = z.infer<typeof interfaceSchema>;
export const interfaceListSchema = makeCollection(interfaceSchema);

const sensorSchema = z.object({ label: z.string(), value: z.number(), unit: makeOptional(z.string()) });
export type Sensor = z.infer<typeof sensorSchema>;
export const sensorListSchema = makeCollection(sensorSchema);
