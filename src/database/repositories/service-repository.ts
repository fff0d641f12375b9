import { eq, sql } from 'drizzle-orm';

import type { Queryable } from '../database';
import { type NewService, type Service, services } from '../schema/services';

/** The services of every profile, oldest first. */
export function listServices(database: Queryable): Promise<Service[]> {
  return database
    .select()
    .from(services)
    .orderBy(services.createdAtMs, sql`rowid`);
}

export async function findService(database: Queryable, serviceId: string): Promise<Service | undefined> {
  const [service] = await database.select().from(services).where(eq(services.id, serviceId));
  return service;
}

export async function upsertService(database: Queryable, service: NewService): Promise<void> {
  await database.insert(services).values(service).onConflictDoUpdate({ target: services.id, set: service });
}

export async function updateService(database: Queryable, serviceId: string, changes: Partial<Service>): Promise<void> {
  await database.update(services).set(changes).where(eq(services.id, serviceId));
}

/** Addressed by `secretRef`, so that a late result for an old credential never marks the one that replaced it. */
export async function updateConnectionRecord(
  database: Queryable,
  secretRef: string,
  record: Pick<Service, 'refusalsByRoute' | 'lastOkAtMs'>,
): Promise<void> {
  await database.update(services).set(record).where(eq(services.secretRef, secretRef));
}

/** Also deletes every row that belongs to the service. */
export async function deleteService(database: Queryable, serviceId: string): Promise<void> {
  await database.delete(services).where(eq(services.id, serviceId));
}
