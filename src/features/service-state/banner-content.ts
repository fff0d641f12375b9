import type { ServiceError } from '@media-control/services/http/service-error';
import { minBy } from 'es-toolkit/array/minBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { ServiceResult } from '@/connections/queries/use-service-query';
import type { Service } from '@/database/schema/services';

export type BannerContent =
  /** A failure that the user has to act on. */
  | { kind: 'problem'; service: Service; error: ServiceError }
  | { kind: 'offline'; services: Service[]; isEveryServiceOffline: boolean; oldestUpdateMs?: number };

export function isOfflineError({ kind, details }: ServiceError): boolean {
  return (kind === 'unreachable' || kind === 'timeout') && details.reason === undefined;
}

/** Chooses the one banner for a screen that shows `results`. */
export function selectBannerContent(results: ServiceResult<unknown>[]): BannerContent | undefined {
  const failures = results.flatMap(({ service, error, updatedAtMs }) =>
    error ? [{ service, error, updatedAtMs }] : [],
  );
  if (failures.length === 0) {
    return undefined;
  }

  const problem = failures.find(({ error }) => !isOfflineError(error));
  if (problem) {
    return { kind: 'problem', service: problem.service, error: problem.error };
  }
  return {
    kind: 'offline',
    services: uniqBy(
      failures.map(({ service }) => service),
      ({ id }) => id,
    ),
    isEveryServiceOffline: failures.length === results.length,
    oldestUpdateMs: minBy(failures, ({ updatedAtMs }) => updatedAtMs ?? Infinity)?.updatedAtMs,
  };
}
