import { z } from '@media-control/tree-shaken/zod';

import {
  makeOptional,
  makeOptionalList,
  optionalNonNegativeSchema,
  optionalPositiveSchema,
  optionalTextSchema,
  timestampMsSchema,
} from '../../parsing/tolerant-schemas';

const deviceSummarySchema = z.object({
  device: z.object({
    device_name: z.string(),
    label: optionalTextSchema,
    host_id: optionalTextSchema,
    model_name: optionalTextSchema,
    serial_number: optionalTextSchema,
    capacity: optionalPositiveSchema,
    device_protocol: optionalTextSchema,
    rotational_speed: optionalNonNegativeSchema,
    device_status: optionalNonNegativeSchema,
    archived: makeOptional(z.boolean()),
  }),
  smart: makeOptional(
    z.object({
      collector_date: timestampMsSchema,
      temp: optionalPositiveSchema,
      power_on_hours: optionalNonNegativeSchema,
    }),
  ),
});
export type DeviceSummary = z.infer<typeof deviceSummarySchema>;

export const summarySchema = z
  .object({ data: z.object({ summary: z.record(z.string(), makeOptional(deviceSummarySchema)) }) })
  .transform(({ data }) => data.summary);

/** An ATA attribute has a numeric key and a `raw_value`. Those of NVMe and SCSI have a name and only a `value`. */
const smartAttributesSchema = z.record(
  z.string(),
  makeOptional(z.object({ value: optionalNonNegativeSchema, raw_value: optionalNonNegativeSchema })),
);
export type SmartAttributes = z.infer<typeof smartAttributesSchema>;

export const smartResultListSchema = z
  .object({
    data: z.object({
      smart_results: makeOptionalList(z.object({ date: timestampMsSchema, attrs: smartAttributesSchema })),
    }),
  })
  .transform(({ data }) => data.smart_results);
