import { z } from '@media-control/tree-shaken/zod';

import type { HttpClient } from '../../http/http-client';
import type { QueryParameters } from '../../http/query-string';
import type { HttpResponse } from '../../http/response-failure';
import { ServiceError } from '../../http/service-error';
import { failureSchema } from './schemas';

const HOST_RULE_PATTERN = /External internet access denied|Hostname verification failed/i;

export type ModeQuery = QueryParameters & { mode: string };

function refineError(error: ServiceError, { path, status, text }: HttpResponse): ServiceError {
  return status === 403 && HOST_RULE_PATTERN.test(text)
    ? new ServiceError('forbidden', `${path} refused the address or host name`, { status, reason: 'hostNotAllowed' })
    : error;
}

export async function callMode<Reply>(
  http: HttpClient,
  replySchema: z.ZodType<Reply>,
  query: ModeQuery,
): Promise<Reply> {
  const outcomeSchema = z.union([failureSchema, replySchema.transform((reply) => ({ reply }))]);
  const outcome = await http.requestJson(outcomeSchema, {
    path: '/api',
    query: { ...query, output: 'json' },
    refineError,
  });
  if ('reply' in outcome) {
    return outcome.reply;
  }
  // Version 3.0 also refuses a key with status 200.
  const kind = outcome.error?.startsWith('API Key') ? 'unauthorised' : 'rejected';
  throw new ServiceError(kind, `Mode ${query.mode} failed: ${outcome.error ?? 'no error text'}`);
}
