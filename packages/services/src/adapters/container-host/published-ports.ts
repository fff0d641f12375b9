import { z } from '@media-control/tree-shaken/zod';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqWith } from 'es-toolkit/array/uniqWith';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { PublishedPort } from '../../model/container-host';
import { makeOptionalList } from '../../parsing/tolerant-schemas';

const publishedPortSchema = z
  .object({ PublicPort: z.number().positive(), PrivatePort: z.number(), Type: z.string() })
  .transform((port): PublishedPort => ({
    hostPort: port.PublicPort,
    containerPort: port.PrivatePort,
    protocol: port.Type,
  }));

/** Docker lists a port once per address family, in random order, and includes the unpublished ones. */
export const publishedPortsSchema = makeOptionalList(publishedPortSchema).transform((ports) =>
  sortBy(uniqWith(ports, isEqual), ['hostPort', 'protocol']),
);
