import { ServiceError } from '@media-control/services/http/service-error';

import { createService } from '@test/factories/services';

import { selectFeedState } from './feed-state';

const service = createService('jellyfin');
const loading = { service, isLoading: true };
const answered = { service, isLoading: false, data: [] };
const failed = { service, isLoading: false, error: new ServiceError('unreachable', 'Connection refused') };

test.each([
  { expectedKind: 'noService', condition: 'no service supplies a row', results: [], cardCount: 0 },
  { expectedKind: 'loaded', condition: 'any service has a card', results: [failed, loading, answered], cardCount: 1 },
  { expectedKind: 'loading', condition: 'a service may still answer', results: [failed, loading], cardCount: 0 },
  { expectedKind: 'empty', condition: 'the only answer has no card', results: [failed, answered], cardCount: 0 },
  { expectedKind: 'failed', condition: 'every service has failed', results: [failed, failed], cardCount: 0 },
])('the state is $expectedKind when $condition', ({ results, cardCount, expectedKind }) => {
  expect(selectFeedState(results, cardCount).kind).toBe(expectedKind);
});
