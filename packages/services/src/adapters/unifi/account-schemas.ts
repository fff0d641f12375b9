import { z } from '@media-control/tree-shaken/zod';

import { makeOptional, optionalTextSchema } from '../../parsing/tolerant-schemas';

/** Epoch seconds, as epoch milliseconds. */
const optionalInstantSchema = makeOptional(
  z
    .number()
    .positive()
    .transform((seconds) => seconds * 1000),
);

export const envelopeSchema = z.object({ meta: z.object({ rc: z.string(), msg: optionalTextSchema }) });

export const siteSchema = z.object({ name: z.string(), desc: optionalTextSchema });

export const systemInfoSchema = z.object({ version: z.string() });

const hostSchema = z.object({
  mac: z.string(),
  name: optionalTextSchema,
  ip: optionalTextSchema,
  last_seen: optionalInstantSchema,
});

export const equipmentSchema = hostSchema.extend({
  state: z.number(),
  model: optionalTextSchema,
  upgradable: makeOptional(z.boolean()),
});

export const clientSchema = hostSchema.extend({
  hostname: optionalTextSchema,
  last_ip: optionalTextSchema,
  oui: optionalTextSchema,
  is_wired: makeOptional(z.boolean()),
  essid: optionalTextSchema,
  network: optionalTextSchema,
  signal: makeOptional(z.number().negative()),
  ap_mac: optionalTextSchema,
  sw_mac: optionalTextSchema,
  assoc_time: optionalInstantSchema,
});

export type Equipment = z.infer<typeof equipmentSchema>;
export type Client = z.infer<typeof clientSchema>;
