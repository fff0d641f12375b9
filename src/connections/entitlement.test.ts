import { millisecondsInDay } from 'date-fns/constants';

import { PRO_ENTITLEMENT } from '@test/fakes/create-fake-platform';

import { getCachedEntitlement } from './entitlement';

test.each([
  [7, 'pro'],
  [8, 'free'],
  [-8, 'free'],
])('%d days after the store last confirmed pro, the tier is %s', (dayCount, expectedTier) => {
  const cache = { entitlement: PRO_ENTITLEMENT, verifiedAtMs: 0 };

  expect(getCachedEntitlement(cache, dayCount * millisecondsInDay).tier).toBe(expectedTier);
});
