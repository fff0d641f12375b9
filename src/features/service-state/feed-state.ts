import type { ServiceError } from '@media-control/services/http/service-error';

import type { ServiceResult } from '@/connections/queries/use-service-query';
import type { Service } from '@/database/schema/services';

export type FeedState =
  | { kind: 'noService' | 'loading' | 'loaded' | 'empty' }
  /** No service has supplied anything, now or earlier. */
  | { kind: 'failed'; service: Service; error: ServiceError };

/** Returns the state of a screen that has made `cardCount` cards from `results`. */
export function selectFeedState(results: ServiceResult<unknown>[], cardCount: number): FeedState {
  const [firstResult] = results;
  if (!firstResult) {
    return { kind: 'noService' };
  }
  if (cardCount > 0) {
    return { kind: 'loaded' };
  }
  if (results.some(({ isLoading }) => isLoading)) {
    return { kind: 'loading' };
  }
  const { service, error } = firstResult;
  const hasData = results.some(({ data }) => data !== undefined);
  return error && !hasData ? { kind: 'failed', service, error } : { kind: 'empty' };
}
