import { createHash } from 'node:crypto';

import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { uniq } from 'es-toolkit/array/uniq';
import { range } from 'es-toolkit/math/range';
import { deburr } from 'es-toolkit/string/deburr';
import { kebabCase } from 'es-toolkit/string/kebabCase';

import { saveLibraryEntry } from '../state/library';
import { storeVideoFile } from '../state/pipeline';
import { selectReleases } from '../state/releases';
import type { StackState } from '../state/stack-state';
import type { Title } from '../state/title';
import { addTorrent, completeTorrent, TORRENT_CATEGORIES } from '../state/torrents';
import { CATALOG_ENTRIES, createMovie } from './catalog-titles';

const FIRST_TMDB_ID = 1_000_001;

// The list lengths 19, 23 and 29 are coprime, so the first 12,673 names are distinct.
const NAME_PREFIXES =
  'The Last,A Silent,Crimson,The Hidden,Émigré,Broken,The Naïve,Golden,Über,Distant,The Ninth,Hollow,Pale,Restless,Velvet,An Unlikely,Winter,Jade,Forgotten'.split(
    ',',
  );
const NAME_NOUNS =
  'Harbour,Café,Orchard,Señorita,Signal,Voyage,Château,Witness,Garden,Frontier,Matinée,Empire,Cipher,Piñata,Lantern,Tide,Doppelgänger,Promise,Engine,Fiancée,Summer,Archive,Waltz'.split(
    ',',
  );
const NAME_SUFFIXES =
  "of Málaga,at Dawn,in Zürich,of the North,Returns,in São Paulo,on Fire,of Glass,at Sea,in Montréal,Rising,of Kraków,After Dark,in Exile,of Reykjavík,Protocol,Below Zero,in Bloom,of Tromsø,Affair,II,at World's End,of Ashes,in Córdoba,Diaries,Unbound,of Thieves,by Night,& Other Stories".split(
    ',',
  );

/** Adds `count` generated films to the library. Nine in ten have a file, and each user has played about a third. */
export function seedExtraMovies(state: StackState, count: number): void {
  for (const [index, title] of generateMovies(count).entries()) {
    const addedAtMs = getAddedAtMs(state, index);
    state.titles.push(saveLibraryEntry(state, title, { addedAtMs, isMonitored: index % 7 !== 6 }));
    if (index % 10 === 9) {
      continue;
    }

    for (const video of title.videos) {
      storeVideoFile(video, index % 8 === 7 ? 2160 : 1080, addedAtMs);
      const viewers = Object.values(state.users).filter((user) => hashSeed(`${user.name}:${index}`) % 3 === 0);
      for (const { watchStatesByVideoId } of viewers) {
        watchStatesByVideoId.set(video.id, {
          isPlayed: true,
          progress: 0,
          lastPlayedAtMs: addedAtMs + millisecondsInDay,
        });
      }
    }
  }
}

/** Adds `count` complete torrents whose records never change. */
export function seedExtraTorrents(state: StackState, count: number): void {
  const releases = generateMovies(count).flatMap((title) => selectReleases(title, title.videos, 1080));
  for (const [index, { name, sizeBytes }] of releases.entries()) {
    const addedAtMs = getAddedAtMs(state, index);
    const torrent = addTorrent(state, { name, sizeBytes, category: TORRENT_CATEGORIES.movie, speedBps: 0, addedAtMs });
    completeTorrent(torrent, addedAtMs + millisecondsInHour);
  }
}

/** Recombines the metadata of the catalogue's films. An index always gives the same film. */
function generateMovies(count: number): Title[] {
  const templates = CATALOG_ENTRIES.filter(({ mediaType }) => mediaType === 'movie');
  const nameParts = templates.flatMap(({ cast }) => cast.map(({ name }) => name.split(' ')));
  const givenNames = uniq(nameParts.flatMap((parts) => parts.slice(0, 1)));
  const familyNames = uniq(nameParts.flatMap((parts) => parts.slice(-1)));
  const people = givenNames.flatMap((givenName) => familyNames.map((familyName) => `${givenName} ${familyName}`));

  return range(count).map((index) => {
    const template = getCyclicItem(templates, hashSeed(`template:${index}`));
    const name = [NAME_PREFIXES, NAME_NOUNS, NAME_SUFFIXES].map((words) => getCyclicItem(words, index)).join(' ');
    const selectPerson = (role: string): string => getCyclicItem(people, hashSeed(`${role}:${index}`));
    return createMovie({
      ...template,
      tmdbId: FIRST_TMDB_ID + index,
      slug: kebabCase(deburr(name)),
      name,
      year: 1950 + (hashSeed(`year:${index}`) % 75),
      runtimeMinutes: 80 + (index % 83),
      rating: (45 + (index % 47)) / 10,
      director: selectPerson('director'),
      cast: template.cast.map(({ character }) => ({ character, name: selectPerson(character) })),
    });
  });
}

/** Generated records are older than the catalogue's, which therefore stay the latest items. */
function getAddedAtMs(state: StackState, index: number): number {
  return state.nowMs - 180 * millisecondsInDay - index * 3 * millisecondsInHour;
}

function hashSeed(seed: string): number {
  return createHash('sha1').update(seed).digest().readUInt32BE();
}

function getCyclicItem<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new RangeError('items must not be empty');
  }
  return item;
}
