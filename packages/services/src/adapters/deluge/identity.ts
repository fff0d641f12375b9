import { z } from '@media-control/tree-shaken/zod';

import type { HttpClient } from '../../http/http-client';
import { createJsonRpcClient } from '../../http/json-rpc';
import type { ServiceIdentity } from '../../model/service-definition';
import { WEB_ENDPOINT } from './endpoint';

export async function probeIdentity(http: HttpClient): Promise<ServiceIdentity> {
  await createJsonRpcClient(http, WEB_ENDPOINT).callMethod(z.boolean(), 'auth.check_session');
  return {};
}
