import { millisecondsInDay } from 'date-fns/constants';

import { createFakePlatform, PRO_ENTITLEMENT } from '@test/fakes/create-fake-platform';
import { startTestRuntime } from '@test/start-test-runtime';

import { getCachedEntitlement, refreshEntitlement, saveEntitlement } from './entitlement';

test.each([
  [7, 'pro'],
  [8, 'free'],
  [-8, 'free'],
])('%d days after the store last confirmed pro, the tier is %s', (dayCount, expectedTier) => {
  const cache = { entitlement: PRO_ENTITLEMENT, verifiedAtMs: 0 };

  expect(getCachedEntitlement(cache, dayCount * millisecondsInDay).tier).toBe(expectedTier);
});

test('a refresh that started before a purchase does not undo it', async () => {
  const runtime = await startTestRuntime(createFakePlatform());

  await Promise.all([refreshEntitlement(runtime), saveEntitlement(runtime, PRO_ENTITLEMENT)]);

  expect(runtime.store.getState().entitlement).toEqual(PRO_ENTITLEMENT);
});
