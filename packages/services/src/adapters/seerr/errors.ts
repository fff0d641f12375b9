import { attempt } from 'es-toolkit/util/attempt';

import type { HttpResponse } from '../../http/response-failure';
import { ServiceError, type ServiceErrorKind, type ServiceErrorReason } from '../../http/service-error';
import { parseJson } from '../../parsing/parse-json';
import { errorBodySchema } from './schemas';

/** The meaning that one route gives to a failed response. */
export interface ErrorRule {
  status: number;
  /** Matches the `message` of the body. Seerr has no error codes and does not translate these messages. */
  messagePattern?: RegExp;
  kind: ServiceErrorKind;
  reason?: ServiceErrorReason;
}

export function matchesErrorRule(response: HttpResponse, { status, messagePattern }: ErrorRule): boolean {
  if (response.status !== status) {
    return false;
  }
  const [, body] = attempt(() => parseJson(errorBodySchema, response));
  return messagePattern?.test(body?.message ?? '') ?? true;
}

/** Returns a `refineError` function that applies the first matching rule. */
export function createErrorRefiner(rules: ErrorRule[]): (error: ServiceError, response: HttpResponse) => ServiceError {
  return (error, response) => {
    const rule = rules.find((candidateRule) => matchesErrorRule(response, candidateRule));
    return rule ? new ServiceError(rule.kind, error.message, { status: rule.status, reason: rule.reason }) : error;
  };
}
