import * as fc from 'fast-check';

import { joinSize } from './mapping';

test.each([
  ['unsigned', (size: bigint) => BigInt.asUintN(32, size)],
  ['signed', (size: bigint) => BigInt.asIntN(32, size)],
])('joinSize restores any size whose low half is %s', async (_, getLowHalf) => {
  await fc.assert(
    fc.property(fc.maxSafeNat().map(BigInt), (size) => {
      expect(joinSize(Number(size >> 32n), Number(getLowHalf(size)))).toBe(Number(size));
    }),
  );
});
