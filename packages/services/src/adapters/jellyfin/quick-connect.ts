import type { HttpClient } from '../../http/http-client';
import { ServiceError } from '../../http/service-error';
import type { CodeSignIn } from '../../model/code-sign-in';
import { authenticationResultSchema } from '../media-browser/schemas';
import { refinePollError } from '../media-server/errors';
import { jellyfinDialect } from './dialect';
import { quickConnectResultSchema } from './schemas';

/** Quick Connect's routes take no credential, and answer 401 when the feature is turned off. */
function refineError(error: ServiceError): ServiceError {
  return error.kind === 'unauthorised'
    ? new ServiceError('rejected', error.message, { reason: 'codeSignInDisabled' })
    : error;
}

async function pollToken(http: HttpClient, secret: string): Promise<string | null> {
  const { Authenticated } = await http.requestJson(quickConnectResultSchema, {
    path: '/QuickConnect/Connect',
    query: { secret },
    refineError: refinePollError,
  });
  if (!Authenticated) {
    return null;
  }
  const { AccessToken } = await http.requestJson(authenticationResultSchema, {
    method: 'POST',
    path: '/Users/AuthenticateWithQuickConnect',
    json: { Secret: secret },
  });
  return AccessToken;
}

export const quickConnect: CodeSignIn = {
  async startChallenge(http, device) {
    const client = jellyfinDialect.createDeviceClient(http, device);
    const { Code, Secret } = await client.requestJson(quickConnectResultSchema, {
      method: 'POST',
      path: '/QuickConnect/Initiate',
      refineError,
    });
    return { code: Code, pollToken: () => pollToken(client, Secret) };
  },
};
