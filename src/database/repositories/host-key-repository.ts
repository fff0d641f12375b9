import type { HostKey } from '@media-control/terminal/protocol';
import { eq } from 'drizzle-orm';

import type { Queryable } from '../database';
import { type HostKeyRecord, hostKeys } from '../schema/host-keys';

export async function findHostKeyRecord(database: Queryable, serviceId: string): Promise<HostKeyRecord | null> {
  const [record] = await database.select().from(hostKeys).where(eq(hostKeys.serviceId, serviceId));
  return record ?? null;
}

/** Also clears a changed key. */
export async function pinHostKey(database: Queryable, serviceId: string, pinnedKey: HostKey): Promise<void> {
  const record = { serviceId, pinnedKey, changedKey: null };
  await database.insert(hostKeys).values(record).onConflictDoUpdate({ target: hostKeys.serviceId, set: record });
}

export async function recordChangedHostKey(database: Queryable, serviceId: string, changedKey: HostKey): Promise<void> {
  await database.update(hostKeys).set({ changedKey }).where(eq(hostKeys.serviceId, serviceId));
}
