import { z } from '@media-control/tree-shaken/zod';
import { memoize } from 'es-toolkit/function/memoize';
import { attempt } from 'es-toolkit/util/attempt';

import type { HttpClient } from '../../http/http-client';
import type { HttpResponse } from '../../http/response-failure';
import { ServiceError } from '../../http/service-error';
import { createSessionRunner, type SessionStore } from '../../http/session';
import type { ViewerScope } from '../../model/media-server';
import type { AdapterContext } from '../../model/service-definition';
import { createPlexAccount, OWN_VIEWER_ID, type PlexAccount } from './account';
import { addToken, getClientParameters } from './client-identity';
import { identitySchema } from './schemas';

const REFUSAL_PAGE_PATTERN = /<title>(Unauthorized|Forbidden)<\/title>/;

const tokensByViewerIdSchema = z.record(z.string(), z.string());

export interface PlexApi {
  account: PlexAccount;
  getMachineId(): Promise<string>;
  /** The own viewer's token for the server, or the credential before the first login. */
  getOwnToken(): string;
  /** Watch state belongs to a token, so each viewer has their own. */
  runAsViewer<Result>(
    scope: ViewerScope,
    operation: (http: HttpClient, token: string) => Promise<Result>,
  ): Promise<Result>;
}

/** The service's one stored session holds the tokens of all viewers. */
function createViewerSessionStore(store: SessionStore, viewerId: string): SessionStore {
  function readTokens(): Record<string, string> {
    const [, tokens] = attempt(() => tokensByViewerIdSchema.parse(JSON.parse(store.readSession() ?? '{}')));
    return tokens ?? {};
  }
  return {
    readSession: () => readTokens()[viewerId],
    writeSession: (token) => store.writeSession(JSON.stringify({ ...readTokens(), [viewerId]: token })),
  };
}

/** Plex refuses with a web page, which would otherwise count as the sign-in page of a proxy. */
function refineError(error: ServiceError, { status, text }: HttpResponse): ServiceError {
  if (error.kind !== 'unauthorised' && !REFUSAL_PAGE_PATTERN.test(text)) {
    return error;
  }
  return new ServiceError(status === 403 ? 'forbidden' : 'unauthorised', error.message, error.details);
}

export function createPlexApi(context: AdapterContext): PlexApi {
  const { device, sessionStore } = context;
  const { token: credential = '' } = context.credentials;
  const http = context.http.withDefaults({ headers: getClientParameters(device), refineError });
  const account = createPlexAccount(context, credential);

  async function getMachineId(): Promise<string> {
    return (await http.requestJson(identitySchema, { path: '/identity' })).machineIdentifier;
  }

  async function logIn(viewerId: string): Promise<string> {
    const isOwnViewer = viewerId === OWN_VIEWER_ID;
    const lookup = account.findServerToken(viewerId, await getMachineId());
    // Without plex.tv the credential itself is tried: a server accepts its owner's token and its own access tokens.
    const token = await (isOwnViewer ? lookup.catch(() => credential) : lookup);
    if (token === undefined) {
      throw new ServiceError(
        isOwnViewer ? 'unauthorised' : 'forbidden',
        `Viewer ${viewerId} has no access to the server`,
      );
    }
    return token;
  }

  const getSessionRunner = memoize((viewerId: string) =>
    createSessionRunner(createViewerSessionStore(sessionStore, viewerId), () => logIn(viewerId)),
  );

  return {
    account,
    getMachineId,
    getOwnToken: () => createViewerSessionStore(sessionStore, OWN_VIEWER_ID).readSession() ?? credential,
    runAsViewer: ({ viewerId = OWN_VIEWER_ID }, operation) =>
      getSessionRunner(viewerId)((token) => operation(addToken(http, token), token)),
  };
}
