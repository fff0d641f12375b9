import { z } from '@media-control/tree-shaken/zod';
import { attempt } from 'es-toolkit/util/attempt';

import type { HttpClient } from '../../http/http-client';
import type { HttpRequest } from '../../http/http-request';
import { refinePermissionError } from '../../http/refine-permission-error';
import { ServiceError } from '../../http/service-error';
import { createSessionRunner } from '../../http/session';
import type { ItemScope, ViewerScope } from '../../model/media-server';
import type { AdapterContext } from '../../model/service-definition';
import { logIn, type MediaBrowserSession } from './authentication';
import type { Dialect } from './dialect';
import { systemInfoSchema } from './schemas';

const sessionSchema = z.object({ token: z.string(), defaultViewerId: z.string() });

/** Makes every request on behalf of one viewer. */
export type ViewerClient = Pick<HttpClient, 'requestJson' | 'sendRequest'>;

export interface MediaBrowserApi {
  dialect: Dialect;
  testConnection(): Promise<{ version: string }>;
  readItem<Output>(schema: z.ZodType<Output>, scope: ItemScope): Promise<Output>;
  requestJson<Output>(schema: z.ZodType<Output>, request: HttpRequest): Promise<Output>;
  createViewerClient(scope?: ViewerScope): ViewerClient;
  runAuthenticated<Result>(
    operation: (http: HttpClient, session: MediaBrowserSession) => Promise<Result>,
  ): Promise<Result>;
  saveSession(session: MediaBrowserSession): void;
}

/** An unreadable session fails like an expired one, so that a login replaces it. */
function parseSession(storedSession: string): MediaBrowserSession {
  const [, session] = attempt(() => sessionSchema.parse(JSON.parse(storedSession)));
  if (!session) {
    throw new ServiceError('unauthorised', 'The stored session does not match its schema');
  }
  return session;
}

export function createMediaBrowserApi(dialect: Dialect, adapterContext: AdapterContext): MediaBrowserApi {
  const context = {
    ...adapterContext,
    // A 403 is a policy: an admin-only route, another viewer, a schedule, remote access.
    http: adapterContext.http.withPathPrefix(dialect.pathPrefix).withDefaults({ refineError: refinePermissionError }),
  };
  const runWithSession = createSessionRunner(context.sessionStore, async () =>
    JSON.stringify(await logIn(dialect, context)),
  );

  const runAuthenticated: MediaBrowserApi['runAuthenticated'] = (operation) =>
    runWithSession(async (storedSession) => {
      const session = parseSession(storedSession);
      return operation(dialect.createTokenClient(context.http, context.device, session.token), session);
    });

  function createViewerClient({ viewerId }: ViewerScope = {}): ViewerClient {
    const addViewer = (request: HttpRequest, { defaultViewerId }: MediaBrowserSession): HttpRequest =>
      dialect.createViewerRequest(request, viewerId ?? defaultViewerId);
    return {
      requestJson: (schema, request) =>
        runAuthenticated((http, session) => http.requestJson(schema, addViewer(request, session))),
      sendRequest: (request) => runAuthenticated((http, session) => http.sendRequest(addViewer(request, session))),
    };
  }

  return {
    dialect,
    async testConnection() {
      const { Version } = await runAuthenticated((http) =>
        http.requestJson(systemInfoSchema, { path: '/System/Info' }),
      );
      return { version: Version };
    },
    readItem: (schema, scope) =>
      createViewerClient(scope).requestJson(schema, {
        path: `${dialect.viewerPaths.items}/${encodeURIComponent(scope.itemId)}`,
      }),
    requestJson: (schema, request) => runAuthenticated((http) => http.requestJson(schema, request)),
    createViewerClient,
    runAuthenticated,
    saveSession: (session) => context.sessionStore.writeSession(JSON.stringify(session)),
  };
}
