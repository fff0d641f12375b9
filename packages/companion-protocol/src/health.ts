import { z } from '@media-control/tree-shaken/zod';

export const PRODUCT_NAME = 'media-control-companion';

export const healthSchema = z.object({
  product: z.literal(PRODUCT_NAME),
  version: z.string(),
  isEngineReachable: z.boolean(),
});

export type Health = z.infer<typeof healthSchema>;
