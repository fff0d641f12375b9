import type { HttpClient } from '../../http/http-client';
import { hasErrorKind } from '../../http/service-error';
import type { ServiceIdentity } from '../../model/service-definition';
import { createRpcClient } from './endpoint';
import { statusSchema } from './schemas';

/** NZBGet answers with its status or, when it has a password, with its own refusal. */
export async function probeIdentity(http: HttpClient): Promise<ServiceIdentity> {
  try {
    await createRpcClient(http).readMethod(statusSchema, 'status');
  } catch (error) {
    if (!hasErrorKind(error, 'unauthorised')) {
      throw error;
    }
  }
  return {};
}
