import { addDays } from 'date-fns/addDays';
import { addWeeks } from 'date-fns/addWeeks';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';

import type { Video } from '../catalog/catalog';
import { getTitleBySlug } from '../catalog/catalog-queries';
import { SCENE_BROADCASTS, SCENE_MOVIE_DATES } from '../scene/schedule';
import type { SampleState } from './state';

/** The premiere, within its year, of a film or season that the schedule does not list. */
const DEFAULT_PREMIERE = { month: 2, date: 6, hours: 21 };

export function getSceneDay(state: SampleState, offsetDays: number): Date {
  return addDays(startOfDay(state.startedAtMs), offsetDays);
}

function getDefaultPremiere(slug: string, offsetYears = 0): Date {
  return set(new Date(getTitleBySlug(slug).metadata.year + offsetYears, 0), DEFAULT_PREMIERE);
}

function getDigitalRelease(state: SampleState, slug: string): Date {
  const movieDate = SCENE_MOVIE_DATES.find((entry) => entry.slug === slug && entry.kind === 'digital');
  return movieDate ? getSceneDay(state, movieDate.offsetDays) : getDefaultPremiere(slug);
}

function getSeasonPremiere(state: SampleState, slug: string, seasonNumber: number): Date {
  const broadcast = SCENE_BROADCASTS.find((entry) => entry.slug === slug && entry.seasonNumber === seasonNumber);
  return broadcast
    ? set(getSceneDay(state, broadcast.offsetDays), broadcast.localTime)
    : getDefaultPremiere(slug, seasonNumber - 1);
}

/** Returns an episode's air time or a film's digital release. */
export function getReleasedAtMs(state: SampleState, { slug, episode }: Video): number {
  const releaseDate = episode
    ? addWeeks(getSeasonPremiere(state, slug, episode.seasonNumber), episode.episodeNumber - 1)
    : getDigitalRelease(state, slug);
  return releaseDate.getTime();
}

export function isReleased(state: SampleState, video: Video): boolean {
  return getReleasedAtMs(state, video) <= state.nowMs;
}
