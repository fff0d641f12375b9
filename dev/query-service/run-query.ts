import { toServiceError } from '@media-control/services/http/service-error';

import { createNodeAdapter } from '../node/node-adapter';
import { getAdapterMethods } from './adapter-methods';
import { parseQuery, type Query } from './parse-query';
import { UsageError } from './usage-error';

export interface QueryOutcome {
  /** One JSON document. */
  output: string;
  exitCode: number;
}

async function callMethod({ definition, connection, methodName, methodOptions }: Query): Promise<unknown> {
  const adapter = createNodeAdapter(definition, connection);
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
