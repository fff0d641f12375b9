import { z } from '@media-control/tree-shaken/zod';

import type { QueryParameters } from '../../http/query-string';
import { ServiceError } from '../../http/service-error';
import type { AdapterContext } from '../../model/service-definition';
import { optionalTextSchema } from '../../parsing/tolerant-schemas';

export const API_PATH = '/api/v2';

const envelopeSchema = z.object({
  response: z.object({ result: z.string(), message: optionalTextSchema, data: z.unknown().optional() }),
});

export type RunCommand = <Data>(
  command: string,
  schema: z.ZodType<Data>,
  parameters?: QueryParameters,
) => Promise<Data>;

export function createCommandRunner({ http, credentials }: AdapterContext): RunCommand {
  return async (command, schema, parameters) => {
    // Versions before 2.18 read the key only from the query.
    const query = { ...parameters, cmd: command, apikey: credentials.apiKey };
    const { response } = await http.requestJson(envelopeSchema, { path: API_PATH, query });
    if (response.result !== 'success') {
      // Old versions refuse a key with status 200.
      const kind = response.message?.includes('apikey') ? 'unauthorised' : 'rejected';
      throw new ServiceError(kind, `Command ${command} ended with result "${response.result}"`);
    }
    const parsed = schema.safeParse(response.data);
    if (!parsed.success) {
      throw new ServiceError('invalidResponse', `Command ${command} returned data of an unexpected shape`);
    }
    return parsed.data;
  };
}
