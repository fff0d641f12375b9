import { z } from '@media-control/tree-shaken/zod';

import {
  flagSchema,
  makeOptional,
  makeOptionalList,
  makeRowList,
  optionalTextSchema,
  timestampMsSchema,
} from '../../parsing/tolerant-schemas';

/** An unset time is sent as the year 1. */
const optionalInstantSchema = makeOptional(timestampMsSchema.pipe(z.number().positive()));

const deviceSchema = z.object({
  nodeId: z.string(),
  /** The MagicDNS name. Its first label is the machine's name in the admin console. */
  name: optionalTextSchema,
  hostname: optionalTextSchema,
  addresses: makeOptionalList(z.string()),
  os: optionalTextSchema,
  connectedToControl: flagSchema,
  lastSeen: optionalInstantSchema,
  updateAvailable: makeOptional(z.boolean()),
  keyExpiryDisabled: makeOptional(z.boolean()),
  expires: optionalInstantSchema,
});

export const deviceListSchema = z.object({ devices: makeRowList(deviceSchema) });

export type TailscaleDevice = z.infer<typeof deviceSchema>;
