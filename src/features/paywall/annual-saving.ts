import type { Offering } from '@/platform/entitlement/entitlement-provider';

/** The fraction by which a year is cheaper than twelve months, rounded down to a whole percent. Undefined if it is not. */
export function calculateAnnualSaving(offerings: Offering[]): number | undefined {
  const annualPrice = offerings.find(({ kind }) => kind === 'annual')?.price;
  const monthlyPrice = offerings.find(({ kind }) => kind === 'monthly')?.price;
  if (!annualPrice || !monthlyPrice) {
    return undefined;
  }
  const savingPercent = Math.floor(100 - (100 * annualPrice) / (12 * monthlyPrice));
  return savingPercent > 0 ? savingPercent / 100 : undefined;
}
