import { z } from '@media-control/tree-shaken/zod';

import { makeOptional, makeRowList, optionalTextSchema } from '../../parsing/tolerant-schemas';

const macAddressSchema = z.string().toLowerCase().pipe(z.mac());

/** Dnsmasq writes "*" for a client without a name. */
const hostNameSchema = makeOptional(z.string().regex(/\w/));

const arpEntrySchema = z.object({
  mac: macAddressSchema,
  ip: z.string(),
  expired: makeOptional(z.boolean()),
  hostname: hostNameSchema,
  manufacturer: optionalTextSchema,
  intf_description: optionalTextSchema,
});

const leaseSchema = z.object({
  hwaddr: macAddressSchema,
  address: z.string(),
  hostname: hostNameSchema,
  mac_info: optionalTextSchema,
  if_descr: optionalTextSchema,
});

export const refusalSchema = z.object({ status: z.literal(401), message: z.string() });

export const systemInformationSchema = z.object({ versions: z.array(z.string()) });

export const arpTableSchema = makeRowList(arpEntrySchema);

export const leaseSearchSchema = z.object({ rows: makeRowList(leaseSchema) });

export type ArpEntry = z.infer<typeof arpEntrySchema>;
export type Lease = z.infer<typeof leaseSchema>;
