import type { CalendarEntry, DateRange } from '@media-control/services/model/library-manager';
import { endOfDay } from 'date-fns/endOfDay';
import { isWithinInterval } from 'date-fns/isWithinInterval';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { sortBy } from 'es-toolkit/array/sortBy';

import type { Video } from '../catalog/catalog';
import { SCENE_MOVIE_DATES } from '../scene/schedule';
import { getReleasedAtMs, getSceneDay } from '../state/release-times';
import { findFile } from '../state/selectors';
import type { SampleState, TitleRecord } from '../state/state';
import { toStoredTitle } from './library-manager-mapping';

function createVideoEntries(state: SampleState, record: TitleRecord, video: Video): CalendarEntry[] {
  const { slug, episode } = video;
  const id = `${record.manager.service.id}:${video.id}`;
  const title = toStoredTitle(record);
  const hasFile = findFile(state, record.manager, video) !== undefined;
  if (episode) {
    return [{ id, title, hasFile, kind: 'episode', episode, airsAtMs: getReleasedAtMs(state, video) }];
  }
  return SCENE_MOVIE_DATES.filter((movieDate) => movieDate.slug === slug).map(({ kind, offsetDays }) => ({
    id: `${id}:${kind}`,
    title,
    hasFile,
    kind,
    date: lightFormat(getSceneDay(state, offsetDays), 'yyyy-MM-dd'),
  }));
}

function getEntryTimeMs(entry: CalendarEntry): number {
  return entry.kind === 'episode' ? entry.airsAtMs : parseISO(entry.date).getTime();
}

/** Returns the dates of the monitored videos of `records` that fall in `range`, earliest first. */
export function createCalendar(state: SampleState, records: TitleRecord[], range: DateRange): CalendarEntry[] {
  const interval = { start: parseISO(range.startDate), end: endOfDay(parseISO(range.endDate)) };
  const entries = records
    .filter((record) => record.isMonitored)
    .flatMap((record) => record.monitoredVideos.flatMap((video) => createVideoEntries(state, record, video)))
    .filter((entry) => isWithinInterval(getEntryTimeMs(entry), interval));
  return sortBy(entries, [getEntryTimeMs]);
}
