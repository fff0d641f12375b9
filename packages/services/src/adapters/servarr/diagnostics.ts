import { z } from '@media-control/tree-shaken/zod';

import type { ConfiguredClient, HealthIssue, ManagerDiagnostics } from '../../model/manager-maintenance';
import { flagSchema, makeOptionalList, makeRowList, optionalTextSchema } from '../../parsing/tolerant-schemas';
import type { ServarrApi } from './api';

const CATEGORY_FIELD_NAMES = ['movieCategory', 'tvCategory', 'musicCategory'];

const healthCheckSchema = z.object({ source: z.string(), type: z.string(), message: z.string() });

const diskSpaceSchema = z.object({ path: z.string(), freeSpace: z.number() });

const downloadClientSchema = z.object({
  implementation: z.string(),
  enable: flagSchema,
  fields: makeOptionalList(z.object({ name: z.string(), value: optionalTextSchema })),
});

/** `message` is translated, so only `source` and `type` identify a check's result. */
function getHealthIssueKind({ source, type }: z.infer<typeof healthCheckSchema>): HealthIssue['kind'] {
  switch (source) {
    // Its warning means that no client is configured.
    case 'DownloadClientCheck':
      return type === 'error' ? 'clientUnreachable' : 'other';
    case 'DownloadClientStatusCheck':
      return 'clientUnreachable';
    // Their warning means that some indexers still work.
    case 'IndexerStatusCheck':
    case 'IndexerLongTermStatusCheck':
      return type === 'error' ? 'indexersFailing' : 'other';
    case 'RemotePathMappingCheck':
      return 'pathMapping';
    default:
      return 'other';
  }
}

function mapConfiguredClient({ implementation, fields }: z.infer<typeof downloadClientSchema>): ConfiguredClient {
  const category = fields.find(({ name }) => CATEGORY_FIELD_NAMES.includes(name))?.value;
  return { serviceType: implementation.toLowerCase(), category };
}

export function createDiagnostics(api: ServarrApi): ManagerDiagnostics {
  return {
    async listHealthIssues() {
      const checks = await api.requestJson(makeRowList(healthCheckSchema), { path: '/health' });
      return checks.map((check) => ({ kind: getHealthIssueKind(check), message: check.message }));
    },

    async listDiskSpaces() {
      const disks = await api.requestJson(makeRowList(diskSpaceSchema), { path: '/diskspace' });
      return disks.map(({ path, freeSpace }) => ({ path, freeBytes: freeSpace }));
    },

    async listConfiguredClients() {
      const clients = await api.requestJson(makeRowList(downloadClientSchema), { path: '/downloadclient' });
      return clients.filter(({ enable }) => enable).map(mapConfiguredClient);
    },
  };
}
