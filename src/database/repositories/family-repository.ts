import { eq, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { Queryable } from '../database';
import { type FamilyMember, familyMembers, type FamilySetup, familySetups, type MemberAccount } from '../schema/family';

export async function findFamilySetup(database: Queryable, profileId: string): Promise<FamilySetup | undefined> {
  const [setup] = await database.select().from(familySetups).where(eq(familySetups.profileId, profileId));
  return setup;
}

export async function upsertFamilySetup(database: Queryable, setup: FamilySetup): Promise<void> {
  await database.insert(familySetups).values(setup).onConflictDoUpdate({ target: familySetups.profileId, set: setup });
}

/** Oldest first. */
export function listFamilyMembers(database: Queryable, profileId: string): Promise<FamilyMember[]> {
  return database
    .select()
    .from(familyMembers)
    .where(eq(familyMembers.profileId, profileId))
    .orderBy(familyMembers.createdAtMs, sql`rowid`);
}

export async function insertFamilyMember(database: Queryable, member: FamilyMember): Promise<void> {
  await database.insert(familyMembers).values(member);
}

/** An undefined `account` deletes the entry of `serviceId`. */
export async function setMemberAccount(
  database: Queryable,
  memberId: string,
  serviceId: string,
  account: MemberAccount | undefined,
): Promise<void> {
  const isMember = eq(familyMembers.id, memberId);
  const [member] = await database.select().from(familyMembers).where(isMember);
  const otherAccounts = omit(member?.accounts ?? {}, [serviceId]);
  const accounts = account ? { ...otherAccounts, [serviceId]: account } : otherAccounts;
  await database.update(familyMembers).set({ accounts }).where(isMember);
}

export async function deleteFamilyMember(database: Queryable, memberId: string): Promise<void> {
  await database.delete(familyMembers).where(eq(familyMembers.id, memberId));
}
