import type { z } from '@media-control/tree-shaken/zod';

import { createBasicAuthClient } from '../../http/basic-auth-client';
import { hasErrorKind } from '../../http/service-error';
import type { AdapterContext } from '../../model/service-definition';
import { makeOptional } from '../../parsing/tolerant-schemas';
import { detectVersion, type GlancesVersion } from './identity';
import { systemSchema } from './schemas';

interface ServerInfo extends GlancesVersion {
  hostname: string;
}

export interface GlancesApi {
  fetchServerInfo(): Promise<ServerInfo>;
  /** Reuses the latest `fetchServerInfo`, which every connection check calls. */
  getServerInfo(): Promise<ServerInfo>;
  /** Returns undefined for a plugin that is disabled or has no reading yet. */
  readPlugin<Output>(name: string, schema: z.ZodType<Output>): Promise<Output | undefined>;
}

export function createGlancesApi(context: AdapterContext): GlancesApi {
  const http = createBasicAuthClient(context.http, context.credentials);
  let latestInfo: ServerInfo | undefined;

  async function fetchServerInfo(): Promise<ServerInfo> {
    const versions = await detectVersion(http);
    const { hostname } = await http.requestJson(systemSchema, { path: `/api/${versions.apiVersion}/system` });
    latestInfo = { ...versions, hostname };
    return latestInfo;
  }

  async function getServerInfo(): Promise<ServerInfo> {
    return latestInfo ?? fetchServerInfo();
  }

  return {
    fetchServerInfo,
    getServerInfo,
    async readPlugin(name, schema) {
      const { apiVersion } = await getServerInfo();
      try {
        return await http.requestJson(makeOptional(schema), { path: `/api/${apiVersion}/${name}` });
      } catch (error) {
        if (hasErrorKind(error, 'rejected')) {
          return undefined;
        }
        throw error;
      }
    },
  };
}
