import type { LibraryTitle } from '@media-control/services/model/media-server';
import { millisecondsInWeek, secondsInMinute } from 'date-fns/constants';

import type { ServiceResult } from '@/connections/queries/use-service-query';
import { formatGenre } from '@/features/titles/format-genre';
import type { I18n } from '@/i18n/create-i18n';
import { joinDetails } from '@/i18n/join-details';

import { mergeRecentlyAdded } from '../rows/merge-rows';

const MAX_TITLE_COUNT = 5;

/** Returns the newest arrivals that have a backdrop, from the servers that are answering. */
export function selectSpotlightTitles(
  results: Pick<ServiceResult<LibraryTitle[]>, 'data' | 'error'>[],
): LibraryTitle[] {
  const lists = results.filter(({ error }) => !error).map(({ data = [] }) => data.filter(({ backdrop }) => backdrop));
  return mergeRecentlyAdded(lists).slice(0, MAX_TITLE_COUNT);
}

/** "Just added · 2024 · Science Fiction · 2 h 28 min" */
export function formatSpotlightDetails(title: LibraryTitle, nowMs: number, i18n: I18n): string {
  const { addedAtMs, year, genres, runtimeMinutes } = title;
  const isNew = addedAtMs !== undefined && nowMs - addedAtMs < millisecondsInWeek;
  return joinDetails([
    isNew ? i18n.formatMessage('home.spotlight.justAdded') : undefined,
    year,
    genres[0] && formatGenre(genres[0], i18n.formatMessage),
    runtimeMinutes ? i18n.formatDuration(runtimeMinutes * secondsInMinute) : undefined,
  ]);
}
