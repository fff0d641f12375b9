import type { HttpClient } from '../../http/http-client';
import { hasErrorKind, ServiceError } from '../../http/service-error';
import type { ServiceIdentity } from '../../model/service-definition';
import { createRpcEndpoint, readRequiredSessionId } from './endpoint';

/** Transmission asks for a session id or, when it has a password, for a credential in its own realm. */
export async function probeIdentity(http: HttpClient): Promise<ServiceIdentity> {
  const postRpcRequest = createRpcEndpoint(http);
  try {
    const response = await postRpcRequest({ json: { method: 'session-get' } });
    if (readRequiredSessionId(response) === undefined) {
      throw new ServiceError('invalidResponse', `${response.path} asked for no session id`, {
        status: response.status,
      });
    }
  } catch (error) {
    if (!hasErrorKind(error, 'unauthorised')) {
      throw error;
    }
  }
  return {};
}
