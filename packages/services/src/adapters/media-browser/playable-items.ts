import { z } from '@media-control/tree-shaken/zod';

import type { HttpRequest } from '../../http/http-request';
import type { ItemScope, PlayableItem } from '../../model/media-server';
import { selectEpisodeToPlay } from '../../rules/episode-order';
import type { MediaBrowserApi, ViewerClient } from './api';
import { listItems } from './item-queries';
import { mapPlayableItem } from './mapping';
import { videoItemSchema } from './schemas';

const videoOrSeriesSchema = z.union([videoItemSchema, z.object({ Type: z.literal('Series') })]);

export function listPlayableItems(
  serviceId: string,
  client: ViewerClient,
  { path, query }: HttpRequest,
): Promise<PlayableItem[]> {
  const rowSchema = videoItemSchema.transform((item) => mapPlayableItem(serviceId, item));
  return listItems(client, rowSchema, { path, query: { ...query, fields: 'Overview' } });
}

export function listEpisodes(serviceId: string, api: MediaBrowserApi, scope: ItemScope): Promise<PlayableItem[]> {
  const path = `/Shows/${encodeURIComponent(scope.itemId)}/Episodes`;
  return listPlayableItems(serviceId, api.createViewerClient(scope), { path, query: { isMissing: false } });
}

export async function getPlayableItem(
  serviceId: string,
  api: MediaBrowserApi,
  scope: ItemScope,
): Promise<PlayableItem> {
  const item = await api.readItem(videoOrSeriesSchema, scope);
  return item.Type === 'Series'
    ? selectEpisodeToPlay(await listEpisodes(serviceId, api, scope))
    : mapPlayableItem(serviceId, item);
}
