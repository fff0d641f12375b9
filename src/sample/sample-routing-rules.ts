import { SEERR } from './sample-services';
import { ANIME_MANAGER, type Manager, MOVIE_4K_MANAGER, SERIES_MANAGER } from './scene/managers';

const SCIENCE_FICTION_GENRE_ID = 878;

interface RuleTarget extends Pick<Manager, 'mediaType' | 'serverId'> {
  serviceId: string;
  qualityProfileId: number;
}

function createTarget({ mediaType, serverId, profiles }: Manager): RuleTarget {
  return { mediaType, serviceId: SEERR.id, serverId, qualityProfileId: profiles[0].id };
}

export const SAMPLE_ROUTING_RULES = [
  { id: 'sample-anime-rule', name: 'Anime', genreId: 'anime', ...createTarget(ANIME_MANAGER) },
  {
    id: 'sample-science-fiction-rule',
    name: 'Sci-Fi 4K',
    genreId: SCIENCE_FICTION_GENRE_ID,
    minYear: 2020,
    ...createTarget(MOVIE_4K_MANAGER),
  },
  { id: 'sample-korean-rule', name: 'K-Drama', language: 'ko', ...createTarget(SERIES_MANAGER) },
] as const;
