import type { z } from '@media-control/tree-shaken/zod';

import { memoizeSuccess } from '../../http/memoize-success';
import { ServiceError } from '../../http/service-error';
import { createSessionRunner } from '../../http/session';
import type { AdapterContext } from '../../model/service-definition';
import { logIn, parseSession } from './authentication';
import { AUTH_API, fetchApiDirectory, READ_CALLS, sendApiRequest } from './web-api';

export interface SynologyApi {
  readData<Data>(schema: z.ZodType<Data>, callName: keyof typeof READ_CALLS): Promise<Data>;
}

export function createSynologyApi(context: AdapterContext): SynologyApi {
  const { http, sessionStore } = context;
  const getDirectory = memoizeSuccess(() => fetchApiDirectory(http));
  const runWithSession = createSessionRunner(sessionStore, async () =>
    logIn(context, (await getDirectory())[AUTH_API]),
  );

  return {
    async readData(schema, callName) {
      const call = READ_CALLS[callName];
      const entry = (await getDirectory())[call.api];
      if (!entry) {
        throw new ServiceError('rejected', `The server has no ${call.api}`, { reason: 'versionTooOld' });
      }
      // A form body keeps the session id out of a proxy's access log.
      return runWithSession((session) =>
        sendApiRequest(http, schema, {
          api: call.api,
          method: 'POST',
          path: entry.path,
          form: { ...call, _sid: parseSession(session).sessionId },
        }),
      );
    },
  };
}
