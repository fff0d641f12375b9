import { z } from '@media-control/tree-shaken/zod';
import { sortBy } from 'es-toolkit/array/sortBy';

import type { HttpClient } from '../../http/http-client';
import type { HttpRequest } from '../../http/http-request';
import { refinePermissionError } from '../../http/refine-permission-error';
import { ServiceError } from '../../http/service-error';
import type { AdapterContext } from '../../model/service-definition';
import { makeRowList } from '../../parsing/tolerant-schemas';
import { type ClusterNode, nodeSchema, type Permissions, permissionsSchema } from './schemas';

export interface ProxmoxApi {
  requestData<Data>(schema: z.ZodType<Data>, request: HttpRequest): Promise<Data>;
  listRows<Row>(rowSchema: z.ZodType<Row>, request: HttpRequest): Promise<Row[]>;
  listOnlineNodes(): Promise<ClusterNode[]>;
  fetchPermissions(): Promise<Permissions>;
}

export async function sendApiRequest<Data>(
  http: HttpClient,
  schema: z.ZodType<Data>,
  request: HttpRequest,
): Promise<Data> {
  const reply = await http.requestJson(z.object({ data: schema }), { ...request, path: `/api2/json${request.path}` });
  return reply.data;
}

export function createProxmoxApi({
  http,
  credentials: { tokenId = '', tokenSecret = '' },
}: AdapterContext): ProxmoxApi {
  const client = http.withDefaults({
    headers: { authorization: `PVEAPIToken=${tokenId}=${tokenSecret}` },
    refineError: refinePermissionError,
  });

  const requestData: ProxmoxApi['requestData'] = async (schema, request) => {
    if (http.isAuthorizationHeaderInUse) {
      throw new ServiceError('rejected', 'The proxy and the API token both need the Authorization header', {
        reason: 'authorizationHeaderInUse',
      });
    }
    return sendApiRequest(client, schema, request);
  };
  const listRows: ProxmoxApi['listRows'] = (rowSchema, request) => requestData(makeRowList(rowSchema), request);

  return {
    requestData,
    listRows,
    async listOnlineNodes() {
      const nodes = await listRows(nodeSchema, { path: '/nodes' });
      return sortBy(nodes, ['node']).filter(({ status }) => status === 'online');
    },
    fetchPermissions: () => requestData(permissionsSchema, { path: '/access/permissions' }),
  };
}
