import { z } from '@media-control/tree-shaken/zod';

import type { HttpClient } from '../../http/http-client';
import { createJsonRpcClient } from '../../http/json-rpc';
import type { ServiceIdentity } from '../../model/service-definition';
import { RPC_ENDPOINT } from './endpoint';

const notificationNamesSchema = z.array(z.string().startsWith('aria2.')).min(1);

/** Calls a method that needs no secret, because aria2 delays a refusal for about as long as a probe may take. */
export async function probeIdentity(http: HttpClient): Promise<ServiceIdentity> {
  await createJsonRpcClient(http, RPC_ENDPOINT).callMethod(notificationNamesSchema, 'system.listNotifications');
  return {};
}
