import type { TitlePart } from '../../model/library-manager';
import { makeRowList } from '../../parsing/tolerant-schemas';
import type { ServarrApi } from '../servarr/api';
import { editSeries } from './api';
import { episodeSchema } from './schemas';

async function setEpisodesMonitored(api: ServarrApi, episodeIds: number[], isMonitored: boolean): Promise<void> {
  const json = { episodeIds, monitored: isMonitored };
  await api.sendRequest({ method: 'PUT', path: '/episode/monitor', json, requiresResponseBody: true });
}

/** `/seasonpass` sets only the season's own flag, while searches go by the flags of its episodes. */
async function setSeasonMonitored(
  api: ServarrApi,
  { itemId, seasonNumber }: Extract<TitlePart, { kind: 'season' }>,
  isMonitored: boolean,
): Promise<void> {
  const query = { seriesId: itemId, seasonNumber };
  const episodes = await api.requestJson(makeRowList(episodeSchema), { path: '/episode', query });
  const episodeIds = episodes.map(({ id }) => id);

  const series = [{ id: Number(itemId), seasons: [{ seasonNumber, monitored: isMonitored }] }];
  await api.sendRequest({ method: 'POST', path: '/seasonpass', json: { series } });
  if (episodeIds.length > 0) {
    await setEpisodesMonitored(api, episodeIds, isMonitored);
  }
}

export function setPartMonitored(api: ServarrApi, part: TitlePart, isMonitored: boolean): Promise<void> {
  switch (part.kind) {
    case 'title':
      return editSeries(api, part.itemId, { monitored: isMonitored });
    case 'season':
      return setSeasonMonitored(api, part, isMonitored);
    case 'episode':
      return setEpisodesMonitored(api, [Number(part.episodeId)], isMonitored);
  }
}
