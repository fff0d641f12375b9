import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';

import { addToTotal, type Total, type Totals } from './totals';

const PERIOD_COUNT = 8;

export interface DecadeTotal extends Total<number> {
  /** `amount` also covers the years before this decade. */
  includesEarlier: boolean;
}

export function sumByDecade(totalsByYear: Totals<number>): Totals<number> {
  const totalsByDecade: Totals<number> = new Map();
  totalsByYear.forEach((amount, year) => addToTotal(totalsByDecade, year - (year % 10), amount));
  return totalsByDecade;
}

function listLatestPeriods(totals: Totals<number>, periodYears: number): Total<number>[] {
  if (totals.size === 0) {
    return [];
  }
  const firstKey = Math.max(...totals.keys()) - (PERIOD_COUNT - 1) * periodYears;
  return range(PERIOD_COUNT)
    .map((index) => firstKey + index * periodYears)
    .map((key) => ({ key, amount: totals.get(key) ?? 0 }));
}

/** The eight consecutive years that end with the latest one. */
export function listLatestYears(totalsByYear: Totals<number>): Total<number>[] {
  return listLatestPeriods(totalsByYear, 1);
}

/** The eight consecutive decades that end with the latest one. Earlier years count towards the first. */
export function listDecades(totalsByYear: Totals<number>): DecadeTotal[] {
  const totalsByDecade = sumByDecade(totalsByYear);
  return listLatestPeriods(totalsByDecade, 10).map(({ key, amount }, index) => {
    const earlierTotals = index === 0 ? [...totalsByDecade].filter(([decade]) => decade < key) : [];
    return {
      key,
      amount: amount + sumBy(earlierTotals, ([, total]) => total),
      includesEarlier: earlierTotals.length > 0,
    };
  });
}
