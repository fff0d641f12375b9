import type { z } from '@media-control/tree-shaken/zod';
import { flatMapAsync } from 'es-toolkit/array/flatMapAsync';
import { camelCase } from 'es-toolkit/string/camelCase';

import { createBasicAuthClient } from '../../http/basic-auth-client';
import { refinePermissionError } from '../../http/refine-permission-error';
import { hasErrorKind, toServiceError } from '../../http/service-error';
import type { AdapterContext } from '../../model/service-definition';
import { readIfAvailable } from '../server/read-if-available';
import { type ArpEntry, arpTableSchema, type Lease, leaseSearchSchema, systemInformationSchema } from './schemas';

const LEASE_PATHS = ['/api/dnsmasq/leases/search', '/api/kea/leases4/search'];

interface OpnsenseApi {
  /** Undefined when the key may not read the dashboard. */
  getVersion(): Promise<string | undefined>;
  listArpEntries(): Promise<ArpEntry[]>;
  /** From each DHCP server that exists and that the key may read. */
  listLeases(): Promise<Lease[]>;
}

export function createOpnsenseApi({ http, credentials: { apiKey, apiSecret } }: AdapterContext): OpnsenseApi {
  const authenticatedHttp = createBasicAuthClient(http, { username: apiKey, password: apiSecret });

  async function readPath<Output>(schema: z.ZodType<Output>, path: string): Promise<Output> {
    try {
      return await authenticatedHttp.requestJson(schema, { path });
    } catch (error) {
      throw refinePermissionError(toServiceError(error));
    }
  }

  /** Before 25.7, a privilege matches only the camelCase spelling of an action. */
  async function readAction<Output>(
    schema: z.ZodType<Output>,
    controllerPath: string,
    action: string,
  ): Promise<Output> {
    try {
      return await readPath(schema, `${controllerPath}/${action}`);
    } catch (error) {
      if (!hasErrorKind(error, 'forbidden')) {
        throw error;
      }
      return readPath(schema, `${controllerPath}/${camelCase(action)}`);
    }
  }

  return {
    async getVersion() {
      const information = await readIfAvailable(
        readAction(systemInformationSchema, '/api/diagnostics/system', 'system_information'),
      );
      // The first entry has the form "OPNsense 26.7.1-amd64".
      return information?.versions[0]?.match(/\d[\w.]*/)?.[0];
    },
    listArpEntries: () => readAction(arpTableSchema, '/api/diagnostics/interface', 'get_arp'),
    listLeases: () =>
      flatMapAsync(LEASE_PATHS, async (path) => {
        const search = await readIfAvailable(readPath(leaseSearchSchema, path));
        return search?.rows ?? [];
      }),
  };
}
