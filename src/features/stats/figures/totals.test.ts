import { orderBy } from 'es-toolkit/array/orderBy';
import * as fc from 'fast-check';

import { listTopTotals } from './totals';

test('listTopTotals equals the start of a full stable sort', async () => {
  await fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 9 })), fc.integer({ min: 1, max: 5 }), (amounts, count) => {
      const sortedTotals = orderBy(
        amounts.map((amount, key) => ({ key, amount })),
        ['amount'],
        ['desc'],
      );

      expect(listTopTotals(new Map(amounts.entries()), count)).toEqual(sortedTotals.slice(0, count));
    }),
  );
});
