import { z } from '@media-control/tree-shaken/zod';
import { attempt } from 'es-toolkit/util/attempt';

import type { HttpClient } from '../../http/http-client';
import type { HttpResponse } from '../../http/response-failure';
import { ServiceError } from '../../http/service-error';
import type { AdapterContext } from '../../model/service-definition';
import { parseJson } from '../../parsing/parse-json';
import { cacheResults } from '../server/cache-results';
import { readIfAvailable } from '../server/read-if-available';
import { type OperationName, OPERATIONS } from './operations';
import { accountSchema, errorReplySchema, versionsSchema } from './schemas';

const METADATA_MAX_AGE_MS = 60_000;
const SLOW_OPERATION_TIMEOUT_MS = 10 * 60_000;

/** The minor version of API 4 that added each feature. */
const FIRST_MINOR_VERSIONS = { containerUpdates: 30, containerStats: 30, containerRestart: 36 };

type Variables = Record<string, string | number>;

export interface UnraidApi {
  runQuery<Data>(schema: z.ZodType<Data>, name: OperationName, variables?: Variables): Promise<Data>;
  /** Resolves to undefined for a query that the server refuses, and then does not send that query for a minute. */
  runOptionalQuery<Data>(schema: z.ZodType<Data>, name: OperationName): Promise<Data | undefined>;
  /** For an operation that replies only after drives have spun up or an image has been pulled. */
  runSlowOperation<Data>(schema: z.ZodType<Data>, name: OperationName, variables?: Variables): Promise<Data>;
  runMutation(name: OperationName, id: string): Promise<void>;
  hasFeature(feature: keyof typeof FIRST_MINOR_VERSIONS): Promise<boolean>;
  canUpdate(resource: 'DOCKER' | 'VMS'): Promise<boolean>;
}

/** Errors arrive with status 200, or with 400 when the query does not match the server's schema. */
function findGraphqlError(name: OperationName, response: HttpResponse): ServiceError | undefined {
  const [, reply] = attempt(() => parseJson(errorReplySchema, response));
  if (!reply) {
    return undefined;
  }
  const [{ message: serverMessage, extensions }] = reply.errors;
  const message = `Operation ${name} failed with code ${extensions?.code}`;
  if (extensions?.code === 'UNAUTHENTICATED') {
    return new ServiceError('unauthorised', message);
  }
  if (extensions?.code === 'FORBIDDEN') {
    return new ServiceError('forbidden', message);
  }
  return extensions?.code === 'GRAPHQL_VALIDATION_FAILED'
    ? new ServiceError('rejected', message, { reason: 'versionTooOld' })
    : new ServiceError('rejected', message, { reason: 'commandFailed', serverMessage });
}

export async function sendOperation<Data>(
  http: HttpClient,
  schema: z.ZodType<Data>,
  { name, variables }: { name: OperationName; variables?: Variables },
): Promise<Data> {
  const response = await http.sendRequest({
    method: 'POST',
    path: '/graphql',
    json: { query: OPERATIONS[name], variables },
    refineError: (error, failedResponse) => findGraphqlError(name, failedResponse) ?? error,
  });
  const error = findGraphqlError(name, response);
  if (error) {
    throw error;
  }
  return parseJson(z.object({ data: schema }), response).data;
}

export function createUnraidApi({ http, credentials: { apiKey = '' } }: AdapterContext): UnraidApi {
  const client = http.withDefaults({ headers: { 'x-api-key': apiKey } });
  const runQuery: UnraidApi['runQuery'] = (schema, name, variables) =>
    sendOperation(client, schema, { name, variables });
  const runSlowOperation: UnraidApi['runSlowOperation'] = (schema, name, variables) =>
    sendOperation(client.withDefaults({ timeoutMs: SLOW_OPERATION_TIMEOUT_MS }), schema, { name, variables });
  const getVersions = cacheResults(() => runQuery(versionsSchema, 'versions'), METADATA_MAX_AGE_MS);
  const getAccount = cacheResults(() => readIfAvailable(runQuery(accountSchema, 'account')), METADATA_MAX_AGE_MS);
  const retryTimesMs = new Map<OperationName, number>();

  return {
    runQuery,
    runSlowOperation,
    async runOptionalQuery(schema, name) {
      if (Date.now() < (retryTimesMs.get(name) ?? 0)) {
        return undefined;
      }
      const data = await readIfAvailable(runQuery(schema, name));
      if (data === undefined) {
        retryTimesMs.set(name, Date.now() + METADATA_MAX_AGE_MS);
      }
      return data;
    },
    async runMutation(name, id) {
      await runSlowOperation(z.unknown(), name, { id });
    },
    async hasFeature(feature) {
      const [major = 0, minor = 0] = ((await getVersions()).api ?? '').split('.').map(Number);
      return major > 4 || (major === 4 && minor >= FIRST_MINOR_VERSIONS[feature]);
    },
    async canUpdate(resource) {
      const account = await getAccount();
      // A key that may not read its own permissions can still have this one, and the server then decides.
      if (!account || account.me.roles.includes('ADMIN')) {
        return true;
      }
      return account.me.permissions.some(
        (permission) => permission.resource === resource && permission.actions.includes('UPDATE_ANY'),
      );
    },
  };
}
