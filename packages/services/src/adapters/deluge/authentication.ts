import { z } from '@media-control/tree-shaken/zod';

import { readCookieHeader } from '../../http/cookies';
import { createJsonRpcClient, type JsonRpcClient } from '../../http/json-rpc';
import { ServiceError } from '../../http/service-error';
import { createSessionRunner } from '../../http/session';
import type { AdapterContext } from '../../model/service-definition';
import { WEB_ENDPOINT } from './endpoint';
import { hostListSchema } from './schemas';

async function logIn({ http, credentials: { password = '' } }: AdapterContext): Promise<string> {
  const rpc = createJsonRpcClient(http, WEB_ENDPOINT);
  const { result: isAccepted, response } = await rpc.sendCall(z.boolean(), 'auth.login', [password]);
  if (!isAccepted) {
    throw new ServiceError('unauthorised', 'auth.login refused the password', { status: response.status });
  }
  return readCookieHeader(response);
}

function isDaemonConnected(rpc: JsonRpcClient): Promise<boolean> {
  return rpc.callMethod(z.boolean(), 'web.connected');
}

/** The web interface loses its daemon whenever either restarts. It is then connected to the first of its hosts. */
async function ensureDaemonConnection(rpc: JsonRpcClient): Promise<void> {
  if (await isDaemonConnected(rpc)) {
    return;
  }
  const [firstHost] = await rpc.callMethod(hostListSchema, 'web.get_hosts');
  if (firstHost) {
    await rpc.callMethod(z.unknown(), 'web.connect', [firstHost[0]]);
  }
  if (!(await isDaemonConnected(rpc))) {
    throw new ServiceError('unreachable', 'The web interface cannot connect to its daemon');
  }
}

export function createDaemonCaller(context: AdapterContext): JsonRpcClient['callMethod'] {
  const runWithSession = createSessionRunner(context.sessionStore, () => logIn(context));
  // Parallel calls share one check, because a second web.connect would replace the connection that the first has opened.
  let pendingCheck: Promise<void> | undefined;

  return (resultSchema, method, params) =>
    runWithSession(async (cookie) => {
      const rpc = createJsonRpcClient(context.http.withDefaults({ headers: { cookie } }), WEB_ENDPOINT);
      pendingCheck ??= ensureDaemonConnection(rpc).finally(() => {
        pendingCheck = undefined;
      });
      await pendingCheck;
      return rpc.callMethod(resultSchema, method, params);
    });
}
