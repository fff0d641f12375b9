import type { CatalogOptions, CatalogTitle, DiscoverFeed, Page, RequestManager } from '../../model/request-manager';
import type { SeerrApi } from './api';
import { type MappingContext, mapTitle, mapTitleDetail } from './mapping';
import { titleDetailSchema, titlePageSchema } from './schemas';

// TMDB reports more pages than this, but refuses to serve them.
const MAX_PAGE_NUMBER = 500;

// On the popular feeds `language` filters by original language, and the text follows the Seerr user's own locale.
const FEEDS: Record<DiscoverFeed, { path: string; isTranslatable: boolean }> = {
  trending: { path: '/api/v1/discover/trending', isTranslatable: true },
  popularMovies: { path: '/api/v1/discover/movies', isTranslatable: false },
  popularSeries: { path: '/api/v1/discover/tv', isTranslatable: false },
  upcomingMovies: { path: '/api/v1/discover/movies/upcoming', isTranslatable: true },
};

type CatalogMethods = Pick<RequestManager, 'listFeedTitles' | 'searchTitles' | 'getTitle'>;

export function createCatalogMethods(context: MappingContext, api: SeerrApi): CatalogMethods {
  async function readTitlePage(
    path: string,
    { pageNumber = 1, language, query }: CatalogOptions & { query?: string },
  ): Promise<Page<CatalogTitle>> {
    const page = await api.requestJson(titlePageSchema, { path, query: { query, page: pageNumber, language } });
    return {
      items: page.results.map((title) => mapTitle(context, title.mediaType, title)),
      nextPageNumber: pageNumber < Math.min(page.totalPages, MAX_PAGE_NUMBER) ? pageNumber + 1 : undefined,
    };
  }

  return {
    listFeedTitles({ feed, pageNumber, language }) {
      const { path, isTranslatable } = FEEDS[feed];
      return readTitlePage(path, { pageNumber, language: isTranslatable ? language : undefined });
    },

    async searchTitles(options) {
      const query = options.query.trim();
      // Seerr answers 400 to an empty query.
      return query === '' ? { items: [] } : readTitlePage('/api/v1/search', { ...options, query });
    },

    async getTitle({ mediaType, tmdbId, language }) {
      const path = `/api/v1/${mediaType}/${tmdbId}`;
      const title = await api.requestJson(titleDetailSchema, { path, query: { language } });
      return mapTitleDetail(context, mediaType, title);
    },
  };
}
