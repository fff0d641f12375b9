import { compact } from 'es-toolkit/array/compact';
import { groupBy } from 'es-toolkit/array/groupBy';
import { keyBy } from 'es-toolkit/array/keyBy';
import { orderBy } from 'es-toolkit/array/orderBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { HttpClient } from '../../http/http-client';
import type { LibraryTitle, PlayableItem, WatchedTitle } from '../../model/media-server';
import { EPISODES_PER_TITLE, selectNewestAdditions } from '../media-server/additions';
import {
  listAcrossSections,
  listAllSectionItems,
  listFirstSectionItems,
  listItemsById,
  TITLE_TYPES,
  VIDEO_TYPES,
} from './item-queries';
import { getTitleItemId, mapPlayableItem, mapTitle, mapTitleSummary, mapWatchedTitle } from './mapping';
import { titleDetailItemSchema, titleItemSchema, videoItemSchema } from './schemas';

const UNWATCHED_FILTERS = { movie: { unwatched: 1 }, show: { 'show.unwatchedLeaves': 1 } };
// In a media query, ">>=" means "greater than".
const PLAYED_FILTER = { 'viewCount>>': 0 };

export function listTitles(serviceId: string, http: HttpClient): Promise<LibraryTitle[]> {
  const rowSchema = titleItemSchema.transform((item) => mapTitleSummary(serviceId, item));
  return listAcrossSections(http, (section) =>
    listAllSectionItems(http, rowSchema, section, { type: TITLE_TYPES[section.type], includeGuids: 1 }),
  );
}

export async function listUnwatched(serviceId: string, http: HttpClient, limit: number): Promise<LibraryTitle[]> {
  const rowSchema = titleItemSchema.transform((item) => mapTitle(serviceId, item));
  const titles = await listAcrossSections(http, (section) =>
    listFirstSectionItems(http, rowSchema, section, {
      ...UNWATCHED_FILTERS[section.type],
      type: TITLE_TYPES[section.type],
      sort: 'audienceRating:desc',
      includeGuids: 1,
      limit,
    }),
  );
  return orderBy(titles, [({ rating = 0 }) => rating], ['desc']).slice(0, limit);
}

export async function listRecentlyAdded(serviceId: string, http: HttpClient, limit: number): Promise<LibraryTitle[]> {
  const rowSchema = videoItemSchema.transform((item) => ({
    titleItemId: getTitleItemId(item),
    addedAtMs: item.addedAt,
  }));
  const videos = await listAcrossSections(http, (section) =>
    listFirstSectionItems(http, rowSchema, section, {
      type: VIDEO_TYPES[section.type],
      sort: 'addedAt:desc',
      limit: section.type === 'movie' ? limit : limit * EPISODES_PER_TITLE,
    }),
  );
  const additions = selectNewestAdditions(videos, limit);
  const items = await listItemsById(
    http,
    titleItemSchema,
    additions.map(({ titleItemId }) => titleItemId),
  );

  const itemsById = keyBy(items, (item) => item.ratingKey);
  return compact(
    additions.map(({ titleItemId, addedAtMs }) => {
      const item = itemsById[titleItemId];
      return item && { ...mapTitle(serviceId, item), addedAtMs };
    }),
  );
}

function getWatchedSec({ isPlayed, durationSec = 0, positionSec }: PlayableItem): number {
  return isPlayed ? durationSec : positionSec;
}

export async function listWatchedTitles(serviceId: string, http: HttpClient): Promise<WatchedTitle[]> {
  const rowSchema = videoItemSchema.transform((item) => mapPlayableItem(serviceId, item));
  const videos = await listAcrossSections(http, async (section) => {
    const type = VIDEO_TYPES[section.type];
    const playedVideos = await listAllSectionItems(http, rowSchema, section, { type, ...PLAYED_FILTER });
    const unfinishedVideos = await listAllSectionItems(http, rowSchema, section, { type, inProgress: 1 });
    return uniqBy([...playedVideos, ...unfinishedVideos], (video) => video.itemId);
  });

  const videosByTitleId = groupBy(videos, (video) => video.titleItemId);
  const items = await listItemsById(http, titleDetailItemSchema, Object.keys(videosByTitleId));
  return items.map((item) =>
    mapWatchedTitle(serviceId, item, sumBy(videosByTitleId[item.ratingKey] ?? [], getWatchedSec)),
  );
}
