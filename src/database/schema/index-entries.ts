import type { ManagedTitle } from '@media-control/services/model/library-manager';
import type { LibraryTitle } from '@media-control/services/model/media-server';
import type { StoredTitle, TitleIdentity } from '@media-control/services/model/title';
import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { services } from './services';

type IndexedField = 'serviceId' | 'itemId' | 'name' | 'year' | 'genres' | 'rating' | 'poster' | 'addedAtMs';

/** A media server reports `isPlayed`; a library manager reports the rest. */
export type IndexedState = Partial<
  Pick<LibraryTitle, 'isPlayed'> & Pick<ManagedTitle, 'isMonitored' | 'fileStatus' | 'sizeBytes'>
>;

/** What the title index keeps of one title on one service. */
export interface IndexEntry extends TitleIdentity, Pick<StoredTitle, IndexedField>, IndexedState {
  /** `name` without case, accents and punctuation. */
  searchText: string;
}

/** An entry is one JSON value, so that a batch crosses the native bridge as one string and needs no row mapping. */
export const indexEntries = sqliteTable(
  'index_entries',
  {
    serviceId: text()
      .notNull()
      .references(() => services.id, { onDelete: 'cascade' }),
    /** The viewer whose watch state `entry` has. Empty for the credential's own viewer and for a library manager. */
    viewerId: text().notNull(),
    itemId: text().notNull(),
    entry: text({ mode: 'json' }).$type<IndexEntry>().notNull(),
    // These are stored, so that counting the titles parses no entry.
    mediaType: text().generatedAlwaysAs(sql`entry ->> 'mediaType'`, { mode: 'stored' }),
    year: integer().generatedAlwaysAs(sql`entry ->> 'year'`, { mode: 'stored' }),
    genres: text().generatedAlwaysAs(sql`entry -> 'genres'`, { mode: 'stored' }),
    fileStatus: text().generatedAlwaysAs(sql`entry ->> 'fileStatus'`, { mode: 'stored' }),
    tmdbId: integer().generatedAlwaysAs(sql`entry ->> 'tmdbId'`, { mode: 'stored' }),
    tvdbId: integer().generatedAlwaysAs(sql`entry ->> 'tvdbId'`, { mode: 'stored' }),
    imdbId: text().generatedAlwaysAs(sql`entry ->> 'imdbId'`),
    searchText: text().generatedAlwaysAs(sql`entry ->> 'searchText'`),
  },
  (table) => [
    primaryKey({ columns: [table.serviceId, table.viewerId, table.itemId] }),
    index('index_entries_tmdb_id').on(table.tmdbId),
    index('index_entries_tvdb_id').on(table.tvdbId),
    index('index_entries_imdb_id').on(table.imdbId),
    index('index_entries_search_text').on(table.serviceId, table.viewerId, table.searchText),
  ],
);
