import { toServiceError } from '@media-control/services/http/service-error';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';

import { createNodeAdapter, createNodeHttpClient } from '../node/node-adapter';
import { getAdapterMethods } from './adapter-methods';
import { parseQuery, type Query } from './parse-query';
import { UsageError } from './usage-error';

export interface QueryOutcome {
  /** One JSON document. */
  output: string;
  exitCode: number;
}

/** Probes only an ambiguous URL. When no candidate answers, the first one is used, so that its error is printed. */
async function findServiceUrl({ definition, connection, fallbackUrls }: Query): Promise<string> {
  const candidateUrls = fallbackUrls.length > 0 ? [connection.url, ...fallbackUrls] : [];
  for (const url of candidateUrls) {
    const [error] = await attemptAsync(() => definition.probeIdentity(createNodeHttpClient({ ...connection, url })));
    if (!error) {
      return url;
    }
  }
  return connection.url;
}

async function callMethod(query: Query): Promise<unknown> {
  const { definition, connection, methodName, methodOptions } = query;
  const adapter = createNodeAdapter(definition, { ...connection, url: await findServiceUrl(query) });
  const methods = getAdapterMethods(adapter, definition.capabilities);
  const method = methods.get(methodName);
  if (!method) {
    throw new UsageError(`METHOD must be one of ${[...methods.keys()].join(', ')}; got "${methodName}"`);
  }
  try {
    return await method(methodOptions);
  } finally {
    adapter.closeSockets?.();
  }
}

function serialiseError(error: unknown): object {
  if (error instanceof UsageError) {
    return { kind: 'usage', message: error.message };
  }
  const { kind, message, details } = toServiceError(error);
  return { kind, message, ...details };
}

export async function runQuery(commandArguments: string[], secretsJson = ''): Promise<QueryOutcome> {
  try {
    const result = await callMethod(parseQuery(commandArguments, secretsJson));
    return { output: JSON.stringify(result ?? null, undefined, 2), exitCode: 0 };
  } catch (error) {
    return { output: JSON.stringify({ error: serialiseError(error) }), exitCode: 1 };
  }
}
