import { ServiceError } from '@media-control/services/http/service-error';

import { createCatalogTitle } from '@test/factories/requests';
import { createMediaRequest } from '@test/factories/title-records';

import { selectCatalogResult } from './select-catalog-result';

function createResult(requestTimesMs: number[]) {
  const requests = requestTimesMs.map((createdAtMs) => createMediaRequest({ createdAtMs }));
  return { data: createCatalogTitle({ requests }) };
}

test.each([
  ['has no request', createResult([]), createResult([1])],
  ['has an older request', createResult([1]), createResult([2])],
  ['is offline', { error: new ServiceError('unreachable', 'No route') }, createResult([])],
])('follows the second request manager when the first %s', (_, firstResult, secondResult) => {
  expect(selectCatalogResult([firstResult, secondResult])).toBe(secondResult);
});

test('follows the first request manager when neither has a request', () => {
  const firstResult = createResult([]);

  expect(selectCatalogResult([firstResult, createResult([])])).toBe(firstResult);
});
