import { attempt } from 'es-toolkit';
import { z } from 'zod';

import type { HttpClient } from '../../http/http-client';
import type { HttpRequest } from '../../http/http-request';
import type { HttpResponse } from '../../http/response-failure';
import { ServiceError } from '../../http/service-error';
import { createSessionRunner } from '../../http/session';
import type { ViewerScope } from '../../model/media-server';
import type { AdapterContext } from '../../model/service-definition';
import { createTokenClient, type JellyfinSession, logIn } from './authentication';

const sessionSchema = z.object({ token: z.string(), defaultViewerId: z.string() });

/** Adds one viewer's `userId` to the query of every request. */
export type ViewerClient = Pick<HttpClient, 'requestJson' | 'sendRequest'>;

export interface JellyfinApi {
  requestJson<Output>(schema: z.ZodType<Output>, request: HttpRequest): Promise<Output>;
  createViewerClient(scope?: ViewerScope): ViewerClient;
  runAuthenticated<Result>(operation: (http: HttpClient, session: JellyfinSession) => Promise<Result>): Promise<Result>;
  saveSession(session: JellyfinSession): void;
}

/** An unreadable session fails like an expired one, so that a login replaces it. */
function parseSession(storedSession: string): JellyfinSession {
  const [, session] = attempt(() => sessionSchema.parse(JSON.parse(storedSession)));
  if (!session) {
    throw new ServiceError('unauthorised', 'The stored session does not match its schema');
  }
  return session;
}

// A wrong credential is always 401. A 403 is a policy: an admin-only route, another viewer, a schedule, remote access.
function refineError(error: ServiceError, { status }: HttpResponse): ServiceError {
  return error.kind === 'unauthorised' && status === 403
    ? new ServiceError('forbidden', error.message, error.details)
    : error;
}

export function createJellyfinApi(adapterContext: AdapterContext): JellyfinApi {
  const context = { ...adapterContext, http: adapterContext.http.withDefaults({ refineError }) };
  const runWithSession = createSessionRunner(context.sessionStore, async () => JSON.stringify(await logIn(context)));

  const runAuthenticated: JellyfinApi['runAuthenticated'] = (operation) =>
    runWithSession(async (storedSession) => {
      const session = parseSession(storedSession);
      return operation(createTokenClient(context, session.token), session);
    });

  function createViewerClient({ viewerId }: ViewerScope = {}): ViewerClient {
    const runAsViewer = <Result>(operation: (http: HttpClient) => Promise<Result>): Promise<Result> =>
      runAuthenticated((http, { defaultViewerId }) =>
        operation(http.withDefaults({ query: { userId: viewerId ?? defaultViewerId } })),
      );
    return {
      requestJson: (schema, request) => runAsViewer((http) => http.requestJson(schema, request)),
      sendRequest: (request) => runAsViewer((http) => http.sendRequest(request)),
    };
  }

  return {
    requestJson: (schema, request) => runAuthenticated((http) => http.requestJson(schema, request)),
    createViewerClient,
    runAuthenticated,
    saveSession: (session) => context.sessionStore.writeSession(JSON.stringify(session)),
  };
}
