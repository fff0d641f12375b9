import type { z } from '@media-control/tree-shaken/zod';

import { memoizeSuccess } from '../../http/memoize-success';
import { ServiceError } from '../../http/service-error';
import { createSessionRunner } from '../../http/session';
import type { AdapterContext } from '../../model/service-definition';
import { makeOptionalList } from '../../parsing/tolerant-schemas';
import { mapSiteDevices } from './account-mapping';
import { clientSchema, envelopeSchema, equipmentSchema, siteSchema, systemInfoSchema } from './account-schemas';
import type { Site, UnifiApi } from './api';
import { logIn, parseSessionHeaders } from './authentication';
import { detectInstallation, type Installation } from './identity';

const PATH_PREFIXES: Record<Installation, string> = { unifiOs: '/proxy/network/api', standalone: '/api' };

/** The API of UniFi's own web interface. It also lists offline clients. */
export function createAccountApi(context: AdapterContext): UnifiApi {
  const { http, sessionStore } = context;
  const getInstallation = memoizeSuccess(() => detectInstallation(http));
  const runWithSession = createSessionRunner(sessionStore, async () => logIn(context, await getInstallation()));

  function listRows<Row>(rowSchema: z.ZodType<Row>, path: string): Promise<Row[]> {
    return runWithSession(async (session) => {
      const { meta, data } = await http.requestJson(envelopeSchema.extend({ data: makeOptionalList(rowSchema) }), {
        path: PATH_PREFIXES[await getInstallation()] + path,
        headers: parseSessionHeaders(session),
      });
      if (meta.rc !== 'ok') {
        const kind = meta.msg === 'api.err.LoginRequired' ? 'unauthorised' : 'rejected';
        throw new ServiceError(kind, `${path} answered ${meta.msg ?? meta.rc}`);
      }
      return data;
    });
  }

  async function listSites(): Promise<Site[]> {
    const sites = await listRows(siteSchema, '/self/sites');
    return sites.map(({ name, desc }) => ({ id: name, name: desc }));
  }

  return {
    listSites,
    async getVersion() {
      const [site] = await listSites();
      if (!site) {
        throw new ServiceError('forbidden', 'The account has access to no site');
      }
      const [systemInfo] = await listRows(systemInfoSchema, `/s/${site.id}/stat/sysinfo`);
      return systemInfo?.version;
    },
    async listSiteDevices(siteId) {
      const [equipment, connectedClients, knownClients] = await Promise.all([
        listRows(equipmentSchema, `/s/${siteId}/stat/device`),
        listRows(clientSchema, `/s/${siteId}/stat/sta`),
        listRows(clientSchema, `/s/${siteId}/rest/user`),
      ]);
      return mapSiteDevices({ equipment, connectedClients, knownClients });
    },
  };
}
