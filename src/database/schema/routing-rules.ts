import type { MediaType } from '@media-control/services/model/title';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { profiles } from './profiles';

/** A TMDB genre id, or `anime`, for which TMDB has no genre. */
export type RuleGenreId = number | 'anime';

/** A condition that is null matches every title. */
export const routingRules = sqliteTable('routing_rules', {
  id: text().primaryKey(),
  profileId: text()
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' }),
  /** Rules are evaluated in ascending order. */
  position: integer().notNull(),
  name: text().notNull(),
  mediaType: text().$type<MediaType>().notNull(),
  genreId: text({ mode: 'json' }).$type<RuleGenreId>(),
  /** ISO 639-1 code of the original language. */
  language: text(),
  minYear: integer(),
  /** The request manager. It is not a foreign key, so that a rule outlives its target and can be given another. */
  serviceId: text().notNull(),
  /** The request manager's own id, which it counts separately for each media type. */
  serverId: integer().notNull(),
  /** Null leaves the choice to the request manager. */
  qualityProfileId: integer(),
});

export type RoutingRule = typeof routingRules.$inferSelect;
