import { z } from '@media-control/tree-shaken/zod';

import { makeOptional, makeRowList, optionalTextSchema } from '../../parsing/tolerant-schemas';

export const manifestSchema = z.object({ name: z.literal('Home Assistant') });

export const configSchema = z.object({
  version: z.string(),
  unit_system: makeOptional(z.object({ temperature: z.string() })),
});

export const serverMessageSchema = z.object({
  type: z.string(),
  id: z.number().optional(),
  result: z.unknown().optional(),
  event: z.unknown().optional(),
  error: z.object({ code: z.string() }).optional(),
});
export type ServerMessage = z.infer<typeof serverMessageSchema>;

export const areaListSchema = makeRowList(
  z.object({
    area_id: z.string(),
    name: z.string(),
    temperature_entity_id: optionalTextSchema,
    humidity_entity_id: optionalTextSchema,
  }),
);

const deviceSchema = z.object({ id: z.string(), area_id: optionalTextSchema, parent_device_id: optionalTextSchema });
export type Device = z.infer<typeof deviceSchema>;
export const deviceListSchema = makeRowList(deviceSchema);

const entityEntrySchema = z
  .object({
    ei: z.string(),
    ai: optionalTextSchema,
    di: optionalTextSchema,
    ec: makeOptional(z.number()),
    hb: makeOptional(z.boolean()),
    dp: makeOptional(z.int().min(0).max(20)),
  })
  .transform(({ ei, ai, di, ec, hb, dp }) => ({
    entityId: ei,
    areaId: ai,
    deviceId: di,
    // Any entity category, including 0, marks a configuration or diagnostic entity.
    isHidden: hb === true || ec !== undefined,
    fractionDigits: dp,
  }));
export type EntityEntry = z.infer<typeof entityEntrySchema>;
export const entityEntryListSchema = z.object({ entities: makeRowList(entityEntrySchema) });

const attributesSchema = z.record(z.string(), z.unknown());

const stateDiffSchema = z.object({
  '+': z.object({ s: z.string().optional(), a: attributesSchema.optional() }).optional(),
  '-': z.object({ a: z.array(z.string()).optional() }).optional(),
});

/** An event of `subscribe_entities`: added states, changes and removed ids. */
export const stateEventSchema = z.object({
  a: z.record(z.string(), makeOptional(z.object({ s: z.string(), a: attributesSchema.optional() }))).optional(),
  c: z.record(z.string(), makeOptional(stateDiffSchema)).optional(),
  r: z.array(z.string()).optional(),
});
export type StateEvent = z.infer<typeof stateEventSchema>;
