import { SEERR } from './sample-services';
import { ANIME_MANAGER } from './scene/managers';

export const SAMPLE_ROUTING_RULE = {
  id: 'sample-anime-rule',
  name: 'Anime',
  mediaType: ANIME_MANAGER.mediaType,
  genreId: 'anime',
  serviceId: SEERR.id,
  serverId: ANIME_MANAGER.serverId,
  qualityProfileId: ANIME_MANAGER.profiles[0].id,
} as const;
