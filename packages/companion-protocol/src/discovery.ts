import { z } from '@media-control/tree-shaken/zod';

const discoveredServiceSchema = z.object({
  /** A service type such as `radarr`. It may be one that this version of the app lacks. */
  type: z.string(),
  containerId: z.string(),
  containerName: z.string(),
  image: z.string(),
  /** Includes the service's URL base. Exactly one of `url` and `addressProblem` is present. */
  url: z.string().optional(),
  addressProblem: z.enum(['stopped', 'noPublishedPort', 'loopbackOnly']).optional(),
  /** Present when the device has the permission `apiKeys` and the service's configuration holds a key. */
  apiKey: z.string().optional(),
});

export const discoverySchema = z.object({ services: z.array(discoveredServiceSchema) });

export type DiscoveredService = z.infer<typeof discoveredServiceSchema>;
