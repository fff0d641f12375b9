import type { CalendarEntry, DateRange } from '@media-control/services/model/library-manager';
import { lightFormat } from 'date-fns';
import { sortBy } from 'es-toolkit';

import type { Video } from '../catalog/catalog';
import { SCENE_MOVIE_DATES } from '../scene/schedule';
import { getReleasedAtMs, getSceneDay } from '../state/release-times';
import { findFile } from '../state/selectors';
import type { SampleState, TitleRecord } from '../state/state';
import { toStoredTitle } from './library-manager-mapping';

const DATE_FORMAT = 'yyyy-MM-dd';

function createVideoEntries(state: SampleState, record: TitleRecord, video: Video): CalendarEntry[] {
  const { id, slug, episode } = video;
  const title = toStoredTitle(record);
  const hasFile = findFile(state, record.manager, video) !== undefined;
  if (episode) {
    return [{ id, title, hasFile, kind: 'episode', episode, airsAtMs: getReleasedAtMs(state, video) }];
  }
  return SCENE_MOVIE_DATES.filter((movieDate) => movieDate.slug === slug).map(({ kind, offsetDays }) => ({
    id: `${id}-${kind}`,
    title,
    hasFile,
    kind,
    date: lightFormat(getSceneDay(state, offsetDays), DATE_FORMAT),
  }));
}

function getLocalDate(entry: CalendarEntry): string {
  return entry.kind === 'episode' ? lightFormat(entry.airsAtMs, DATE_FORMAT) : entry.date;
}

/** Returns the dates of the monitored videos of `records` that fall in `range`, earliest first. */
export function createCalendar(state: SampleState, records: TitleRecord[], range: DateRange): CalendarEntry[] {
  const entries = records
    .filter((record) => record.isMonitored)
    .flatMap((record) => record.monitoredVideos.flatMap((video) => createVideoEntries(state, record, video)))
    .filter((entry) => getLocalDate(entry) >= range.startDate && getLocalDate(entry) <= range.endDate);
  return sortBy(entries, [getLocalDate]);
}
