import type { CatalogTitleDetail } from '@media-control/services/model/request-manager';
import type { MediaType } from '@media-control/services/model/title';

import type { RuleGenreId } from '@/database/schema/routing-rules';
import type { MessageId } from '@/i18n/catalog';

interface Genre {
  id: RuleGenreId;
  messageId: MessageId;
  /** Absent for a genre that both films and series have. */
  mediaType?: MediaType;
  /** The film genres that TMDB combines into this series genre. */
  combinedIds?: number[];
}

const ANIMATION_GENRE_ID = 16;
const ANIME_KEYWORD_ID = 210_024;

const GENRES: Genre[] = [
  { id: 'anime', messageId: 'genre.anime' },
  { id: ANIMATION_GENRE_ID, messageId: 'genre.animation' },
  { id: 35, messageId: 'genre.comedy' },
  { id: 80, messageId: 'genre.crime' },
  { id: 99, messageId: 'genre.documentary' },
  { id: 18, messageId: 'genre.drama' },
  { id: 10_751, messageId: 'genre.family' },
  { id: 9648, messageId: 'genre.mystery' },
  { id: 37, messageId: 'genre.western' },
  { id: 28, messageId: 'genre.action', mediaType: 'movie' },
  { id: 12, messageId: 'genre.adventure', mediaType: 'movie' },
  { id: 878, messageId: 'genre.scienceFiction', mediaType: 'movie' },
  { id: 14, messageId: 'genre.fantasy', mediaType: 'movie' },
  { id: 36, messageId: 'genre.history', mediaType: 'movie' },
  { id: 27, messageId: 'genre.horror', mediaType: 'movie' },
  { id: 10_402, messageId: 'genre.music', mediaType: 'movie' },
  { id: 10_749, messageId: 'genre.romance', mediaType: 'movie' },
  { id: 53, messageId: 'genre.thriller', mediaType: 'movie' },
  { id: 10_770, messageId: 'genre.tvMovie', mediaType: 'movie' },
  { id: 10_752, messageId: 'genre.war', mediaType: 'movie' },
  { id: 10_759, messageId: 'genre.actionAdventure', mediaType: 'tv', combinedIds: [28, 12] },
  { id: 10_765, messageId: 'genre.scienceFictionFantasy', mediaType: 'tv', combinedIds: [878, 14] },
  { id: 10_768, messageId: 'genre.warPolitics', mediaType: 'tv', combinedIds: [10_752] },
  { id: 10_762, messageId: 'genre.kids', mediaType: 'tv' },
  { id: 10_763, messageId: 'genre.news', mediaType: 'tv' },
  { id: 10_764, messageId: 'genre.reality', mediaType: 'tv' },
  { id: 10_766, messageId: 'genre.soap', mediaType: 'tv' },
  { id: 10_767, messageId: 'genre.talk', mediaType: 'tv' },
];

export function listGenres(mediaType: MediaType): Genre[] {
  return GENRES.filter((genre) => genre.mediaType === undefined || genre.mediaType === mediaType);
}

export function findGenre(genreId: RuleGenreId | null): Genre | undefined {
  return GENRES.find(({ id }) => id === genreId);
}

function expandGenreId(genreId: RuleGenreId): RuleGenreId[] {
  return [genreId, ...(findGenre(genreId)?.combinedIds ?? [])];
}

/** Returns the genre of `mediaType` that corresponds to `genreId`, or null if TMDB has none. */
export function convertGenreId(genreId: RuleGenreId, mediaType: MediaType): RuleGenreId | null {
  const sourceIds = expandGenreId(genreId);
  return (
    listGenres(mediaType).find((genre) => expandGenreId(genre.id).some((id) => sourceIds.includes(id)))?.id ?? null
  );
}

export function hasGenre(
  { genreIds, keywordIds, originalLanguage }: CatalogTitleDetail,
  genreId: RuleGenreId,
): boolean {
  if (genreId === 'anime') {
    return (
      keywordIds.includes(ANIME_KEYWORD_ID) || (genreIds.includes(ANIMATION_GENRE_ID) && originalLanguage === 'ja')
    );
  }
  return genreIds.some((id) => expandGenreId(genreId).includes(id));
}
