import type { HostKey } from '@media-control/terminal/protocol';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { services } from './services';

/** Both addresses of an SSH service lead to one machine, so they share one pin. */
export const hostKeys = sqliteTable('host_keys', {
  serviceId: text()
    .primaryKey()
    .references(() => services.id, { onDelete: 'cascade' }),
  pinnedKey: text({ mode: 'json' }).$type<HostKey>().notNull(),
  /** The other key that blocked the last connection. It is not trusted. */
  changedKey: text({ mode: 'json' }).$type<HostKey>(),
});

export type HostKeyRecord = typeof hostKeys.$inferSelect;
