import { or, type SQL, sql } from 'drizzle-orm';

import type { Queryable } from '../database';
import { indexEntries } from '../schema/index-entries';
import { type IndexScope, matchScope } from './index-entry-repository';

export interface TitleCounts {
  movieCount: number;
  seriesCount: number;
  countsByGenre: Map<string, number>;
  countsByYear: Map<number, number>;
}

type Dimension = 'mediaType' | 'year' | 'genre';

/** The id that a manager gives every title: TVDB for a series and TMDB for a film. */
function selectPrimaryId(tableName: string): SQL {
  return sql.raw(`iif(${tableName}.media_type = 'tv', ${tableName}.tvdb_id, ${tableName}.tmdb_id)`);
}

/** An entry without the primary id takes it from an entry that shares another id. */
function selectCopies(scopes: IndexScope[]): SQL {
  return sql`
    select media_type, year, genres, file_status,
      coalesce(
        ${selectPrimaryId('index_entries')},
        (select max(${selectPrimaryId('other')}) from ${indexEntries} as other
          where other.media_type = index_entries.media_type
            and (other.tmdb_id = index_entries.tmdb_id
              or other.tvdb_id = index_entries.tvdb_id
              or other.imdb_id = index_entries.imdb_id)),
        'tmdb:' || tmdb_id, imdb_id, service_id || ':' || item_id
      ) as title_key
    from ${indexEntries}
    where ${or(...scopes.map(matchScope)) ?? sql`false`}`;
}

/** Counts the titles that have a file. SQLite is faster at it than loading the entries, and runs off the JS thread. */
export async function countStoredTitles(database: Queryable, scopes: IndexScope[]): Promise<TitleCounts> {
  // SQLite takes a group's bare columns from the row that supplies max(), so a media server's row, with no file_status, wins.
  const rows = await database.values<[dimension: Dimension, value: string, count: number]>(sql`
    with copies as (${selectCopies(scopes)}),
      titles as (select media_type, year, genres, max(file_status is null) from copies
        where coalesce(file_status, 'complete') in ('complete', 'partial') group by title_key, media_type),
      genre_lists as (select genres, count(*) as title_count from titles group by genres)
    select 'mediaType', media_type, count(*) from titles group by media_type
    union all select 'year', cast(year as text), count(*) from titles where year > 0 group by year
    union all select 'genre', value, sum(title_count) from genre_lists, json_each(genres) group by value`);

  const listCounts = (expectedDimension: Dimension): [string, number][] =>
    rows.filter(([dimension]) => dimension === expectedDimension).map(([, value, count]) => [value, count]);
  const countsByMediaType = new Map(listCounts('mediaType'));
  return {
    movieCount: countsByMediaType.get('movie') ?? 0,
    seriesCount: countsByMediaType.get('tv') ?? 0,
    countsByGenre: new Map(listCounts('genre')),
    countsByYear: new Map(listCounts('year').map(([year, count]) => [Number(year), count])),
  };
}
