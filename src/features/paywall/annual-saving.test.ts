import { calculateAnnualSaving } from './annual-saving';

test.each([
  [14.99, 1.99, 0.37],
  [24, 2, undefined],
  [30, 2, undefined],
  [undefined, 2, undefined],
])('a year at %s against months at %s saves %s', (annualPrice, monthlyPrice, expectedSaving) => {
  const saving = calculateAnnualSaving([
    { kind: 'annual', displayPrice: '', price: annualPrice },
    { kind: 'monthly', displayPrice: '', price: monthlyPrice },
  ]);

  expect(saving).toBe(expectedSaving);
});
