import type { ImageReference } from '@media-control/services/model/image';
import type { WatchedTitle } from '@media-control/services/model/media-server';
import { type Credit, getTitleKey, listExternalKeys } from '@media-control/services/model/title';

import { addToTotal, listTopTotals, type Totals } from './totals';

/** More than are shown, because the ranking changes when several servers are merged. */
const RETAINED_PERSON_COUNT = 20;
export const POSTER_COUNT = 3;

export interface WatchRecord {
  titleKey: string;
  /** The keys of the title's other ids, which may be all that another copy has. */
  secondaryKeys: string[];
  minutes: number;
  year?: number;
  genres: string[];
}

export interface WatchedPerson extends Omit<Credit, 'character'> {
  titleKeys: string[];
}

/** What a taste profile needs from one server. Only the most watched titles and people keep their images. */
export interface WatchHistory {
  records: WatchRecord[];
  people: WatchedPerson[];
  posters: { titleKey: string; image?: ImageReference }[];
}

/** A server lists each library's copy of a title separately. The copy that was watched longest counts. */
function indexTitles(titles: WatchedTitle[]): Map<string, WatchedTitle> {
  const titlesByKey = new Map<string, WatchedTitle>();
  for (const title of titles) {
    const titleKey = getTitleKey(title);
    if (title.watchedMinutes > (titlesByKey.get(titleKey)?.watchedMinutes ?? 0)) {
      titlesByKey.set(titleKey, title);
    }
  }
  return titlesByKey;
}

function listTopPeople(titlesByKey: Map<string, WatchedTitle>): WatchedPerson[] {
  const minutesByName: Totals<string> = new Map();
  titlesByKey.forEach(({ credits, watchedMinutes }) => {
    credits.forEach(({ name }) => addToTotal(minutesByName, name, watchedMinutes));
  });
  const topNames = new Set(listTopTotals(minutesByName, RETAINED_PERSON_COUNT).map(({ key }) => key));

  const peopleByName = new Map<string, WatchedPerson>();
  titlesByKey.forEach(({ credits }, titleKey) => {
    for (const { name, role, portrait } of credits.filter((credit) => topNames.has(credit.name))) {
      const person = peopleByName.get(name) ?? { name, role, portrait, titleKeys: [] };
      person.titleKeys.push(titleKey);
      peopleByName.set(name, person);
    }
  });
  return [...peopleByName.values()];
}

export function createWatchHistory(titles: WatchedTitle[]): WatchHistory {
  const titlesByKey = indexTitles(titles);
  const records: WatchRecord[] = [];
  const minutesByTitleKey: Totals<string> = new Map();
  titlesByKey.forEach((title, titleKey) => {
    const { watchedMinutes, year, genres } = title;
    records.push({ titleKey, secondaryKeys: listExternalKeys(title).slice(1), minutes: watchedMinutes, year, genres });
    minutesByTitleKey.set(titleKey, watchedMinutes);
  });

  return {
    records,
    people: listTopPeople(titlesByKey),
    posters: listTopTotals(minutesByTitleKey, POSTER_COUNT).map(({ key }) => ({
      titleKey: key,
      image: titlesByKey.get(key)?.poster,
    })),
  };
}
