import { eq, inArray } from 'drizzle-orm';

import type { Queryable } from '../database';
import { type Finding, findings } from '../schema/findings';

export type FindingChange = Partial<Omit<Finding, 'id' | 'diagnosis'>>;

export function listFindings(database: Queryable, serviceIds: string[]): Promise<Finding[]> {
  const { id, diagnosis, status, statusChangedAtMs, isReviewed, failure } = findings;
  return database
    .select({ id, diagnosis, status, statusChangedAtMs, isReviewed, failure })
    .from(findings)
    .where(inArray(findings.serviceId, serviceIds));
}

export async function upsertFinding(database: Queryable, finding: Finding): Promise<void> {
  const { serviceId, managerId = null } = finding.diagnosis;
  const row = { ...finding, serviceId, managerId };
  await database.insert(findings).values(row).onConflictDoUpdate({ target: findings.id, set: row });
}

export async function updateFinding(database: Queryable, id: string, change: FindingChange): Promise<void> {
  await database.update(findings).set(change).where(eq(findings.id, id));
}

export async function deleteFinding(database: Queryable, id: string): Promise<void> {
  await database.delete(findings).where(eq(findings.id, id));
}
