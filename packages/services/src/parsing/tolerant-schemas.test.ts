import * as fc from 'fast-check';

import { optionalDecimalTextSchema } from './tolerant-schemas';

describe('optionalDecimalTextSchema', () => {
  test('reads any amount that was formatted with two decimal places', async () => {
    await fc.assert(
      fc.property(fc.nat(), (hundredths) => {
        expect(optionalDecimalTextSchema.parse((hundredths / 100).toFixed(2))).toBe(hundredths / 100);
      }),
    );
  });

  test('turns no JSON value into NaN', async () => {
    await fc.assert(
      fc.property(fc.jsonValue(), (value) => {
        expect(optionalDecimalTextSchema.parse(value)).not.toBeNaN();
      }),
    );
  });

  test('reads empty text as absent, not as 0', () => {
    expect(optionalDecimalTextSchema.parse('')).toBeUndefined();
  });
});
