import { orderBy } from 'es-toolkit/array/orderBy';
import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { sumByDecade } from './periods';
import { addToTotal, listTopTotals, type Totals } from './totals';
import { POSTER_COUNT, type WatchedPerson, type WatchHistory, type WatchRecord } from './watch-history';

const RANKING_LENGTH = 5;

export interface RankedPerson extends Omit<WatchedPerson, 'titleKeys'> {
  titleCount: number;
  minutes: number;
}

/** A weight is the watched minutes in that category over all watched minutes. A title counts fully in each of its genres. */
export interface TasteProfile {
  titleCount: number;
  totalMinutes: number;
  minutesByYear: Totals<number>;
  topGenres: { name: string; weight: number }[];
  topDecade?: { startYear: number; weight: number };
  topPeople: RankedPerson[];
  /** Of the most watched titles. */
  posters: WatchHistory['posters'];
}

type ResolveKey = (titleKey: string) => string;

/** The returned function maps the keys of copies that share any external id to one key. */
function createKeyResolver(records: WatchRecord[]): ResolveKey {
  const parentKeys = new Map<string, string>();

  function resolveKey(key: string): string {
    const parentKey = parentKeys.get(key);
    return parentKey === undefined ? key : resolveKey(parentKey);
  }

  for (const { titleKey, secondaryKeys } of records) {
    const rootKey = resolveKey(titleKey);
    for (const otherRootKey of secondaryKeys.map(resolveKey)) {
      if (otherRootKey !== rootKey) {
        parentKeys.set(otherRootKey, rootKey);
      }
    }
  }
  return resolveKey;
}

/** Servers often mirror each other's watch state, so a title counts once, with its longest time. */
function mergeRecords(records: WatchRecord[], resolveKey: ResolveKey): Map<string, WatchRecord> {
  const recordsByKey = new Map<string, WatchRecord>();
  for (const record of records) {
    const titleKey = resolveKey(record.titleKey);
    if (record.minutes > (recordsByKey.get(titleKey)?.minutes ?? 0)) {
      recordsByKey.set(titleKey, record);
    }
  }
  return recordsByKey;
}

function rankPeople(
  people: WatchedPerson[],
  resolveKey: ResolveKey,
  getMinutes: (titleKey: string) => number,
): RankedPerson[] {
  const mergedPeople = uniqBy(people, ({ name }) => name).map(({ name, role, portrait }) => {
    const titleKeys = uniq(
      people.filter((person) => person.name === name).flatMap((person) => person.titleKeys.map(resolveKey)),
    );
    return { name, role, portrait, titleCount: titleKeys.length, minutes: sumBy(titleKeys, getMinutes) };
  });
  return orderBy(mergedPeople, ['minutes'], ['desc']).slice(0, RANKING_LENGTH);
}

export function calculateTasteProfile(histories: WatchHistory[]): TasteProfile {
  const records = histories.flatMap((history) => history.records);
  const resolveKey = createKeyResolver(records);
  const recordsByKey = mergeRecords(records, resolveKey);
  const getMinutes = (titleKey: string): number => recordsByKey.get(resolveKey(titleKey))?.minutes ?? 0;

  let totalMinutes = 0;
  const minutesByGenre: Totals<string> = new Map();
  const minutesByYear: Totals<number> = new Map();
  for (const { minutes, genres, year } of recordsByKey.values()) {
    totalMinutes += minutes;
    genres.forEach((genre) => addToTotal(minutesByGenre, genre, minutes));
    if (year) {
      addToTotal(minutesByYear, year, minutes);
    }
  }

  const [topDecade] = listTopTotals(sumByDecade(minutesByYear), 1);
  const people = histories.flatMap((history) => history.people);
  const posters = uniqBy(
    histories.flatMap((history) => history.posters),
    ({ titleKey }) => resolveKey(titleKey),
  );
  return {
    titleCount: recordsByKey.size,
    totalMinutes,
    minutesByYear,
    topGenres: listTopTotals(minutesByGenre, RANKING_LENGTH).map(({ key, amount }) => ({
      name: key,
      weight: amount / totalMinutes,
    })),
    topDecade: topDecade && { startYear: topDecade.key, weight: topDecade.amount / totalMinutes },
    topPeople: rankPeople(people, resolveKey, getMinutes),
    posters: orderBy(posters, [({ titleKey }) => getMinutes(titleKey)], ['desc']).slice(0, POSTER_COUNT),
  };
}
