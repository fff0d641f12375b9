import { z } from '@media-control/tree-shaken/zod';
import { compact } from 'es-toolkit/array/compact';

import { readAllPages } from '../../http/paging';
import type { DeviceKind, NetworkDevice } from '../../model/network-controller';
import type { AdapterContext } from '../../model/service-definition';
import { makeOptional, makeRowList, optionalTextSchema, timestampMsSchema } from '../../parsing/tolerant-schemas';
import type { UnifiApi } from './api';

const PATH_PREFIX = '/proxy/network/integration/v1';
const MAX_PAGE_SIZE = 200;
const ONLINE_STATES = ['ONLINE', 'UPDATING', 'GETTING_READY', 'ADOPTING', 'PENDING_ADOPTION'];
const KIND_BY_CLIENT_TYPE: Record<string, DeviceKind> = {
  WIRED: 'wired',
  WIRELESS: 'wireless',
  VPN: 'vpn',
  TELEPORT: 'vpn',
};

const infoSchema = z.object({ applicationVersion: z.string() });
const siteSchema = z.object({ id: z.string(), name: optionalTextSchema });
const hostSchema = z.object({
  id: z.string(),
  name: optionalTextSchema,
  ipAddress: optionalTextSchema,
  macAddress: optionalTextSchema,
});
const equipmentSchema = hostSchema.extend({
  state: z.string(),
  model: optionalTextSchema,
  firmwareUpdatable: makeOptional(z.boolean()),
});
const clientSchema = hostSchema.extend({
  type: z.string(),
  connectedAt: makeOptional(timestampMsSchema),
  uplinkDeviceId: optionalTextSchema,
});

function mapEquipment({
  ipAddress,
  state,
  firmwareUpdatable,
  ...equipment
}: z.infer<typeof equipmentSchema>): NetworkDevice {
  return {
    ...equipment,
    kind: 'equipment',
    isOnline: ONLINE_STATES.includes(state),
    ipAddresses: compact([ipAddress]),
    hasUpdate: firmwareUpdatable,
  };
}

function mapClient(client: z.infer<typeof clientSchema>, equipment: NetworkDevice[]): NetworkDevice {
  return {
    id: client.id,
    kind: KIND_BY_CLIENT_TYPE[client.type] ?? 'other',
    name: client.name,
    isOnline: true,
    ipAddresses: compact([client.ipAddress]),
    macAddress: client.macAddress,
    uplinkName: equipment.find(({ id }) => id === client.uplinkDeviceId)?.name,
    connectedAtMs: client.connectedAt,
  };
}

/** The official API. It lists only the clients that are connected. */
export function createIntegrationApi({ http, credentials: { apiKey = '' } }: AdapterContext): UnifiApi {
  const api = http.withDefaults({ headers: { 'x-api-key': apiKey } });

  function listRows<Row extends { id: string }>(rowSchema: z.ZodType<Row>, path: string): Promise<Row[]> {
    const pageSchema = z.object({ totalCount: z.number(), data: makeRowList(rowSchema) });
    return readAllPages<Row>({
      pageSize: MAX_PAGE_SIZE,
      getRowId: ({ id }) => id,
      async readPage({ startIndex }) {
        const query = { offset: startIndex, limit: MAX_PAGE_SIZE };
        const { data, totalCount } = await api.requestJson(pageSchema, { path: PATH_PREFIX + path, query });
        return { rows: data, totalRowCount: totalCount };
      },
    });
  }

  return {
    getVersion: async () => (await api.requestJson(infoSchema, { path: `${PATH_PREFIX}/info` })).applicationVersion,
    listSites: () => listRows(siteSchema, '/sites'),
    async listSiteDevices(siteId) {
      const [equipmentRows, clients] = await Promise.all([
        listRows(equipmentSchema, `/sites/${siteId}/devices`),
        listRows(clientSchema, `/sites/${siteId}/clients`),
      ]);
      const equipment = equipmentRows.map(mapEquipment);
      return [...equipment, ...clients.map((client) => mapClient(client, equipment))];
    },
  };
}
