import * as fc from 'fast-check';

import { calculateEtaSec, calculateProgress } from './transfer-figures';

test('progress is from 0 to 1 for any byte counts', async () => {
  await fc.assert(
    fc.property(fc.integer(), fc.nat(), (doneBytes, sizeBytes) => {
      const progress = calculateProgress(doneBytes, sizeBytes);

      expect(progress).toBeGreaterThanOrEqual(0);
      expect(progress).toBeLessThanOrEqual(1);
    }),
  );
});

test('there is no ETA without a speed, whatever remains', async () => {
  await fc.assert(
    fc.property(fc.integer(), (remainingBytes) => {
      expect(calculateEtaSec(remainingBytes, 0)).toBeUndefined();
    }),
  );
});
