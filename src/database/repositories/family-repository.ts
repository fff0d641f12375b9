import { eq, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit/object/omit';

import type { Queryable } from '../database';
import { type FamilyMember, familyMembers, type FamilySetup, familySetups, type MemberAccount } from '../schema/family';

export async function findFamilySetup(database: Queryable, profileId: string): Promise<FamilySetup | undefined> {
  const [setup] = await database.select().from(familySetups).where(eq(familySetups.profileId, profileId));
  return setup;
}

export async function insertFamilySetup(database: Queryable, setup: FamilySetup): Promise<void> {
  await database.insert(familySetups).values(setup);
}

export async function updateFamilySetup(
  database: Queryable,
  profileId: string,
  changes: Partial<FamilySetup>,
): Promise<void> {
  await database.update(familySetups).set(changes).where(eq(familySetups.profileId, profileId));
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

export async function findFamilyMember(database: Queryable, memberId: string): Promise<FamilyMember | undefined> {
  const [member] = await database.select().from(familyMembers).where(eq(familyMembers.id, memberId));
  return member;
}

export async function updateFamilyMember(
  database: Queryable,
  memberId: string,
  changes: Partial<FamilyMember>,
): Promise<void> {
  await database.update(familyMembers).set(changes).where(eq(familyMembers.id, memberId));
}

/** An undefined `account` deletes the entry of `serviceId`. */
export async function setMemberAccount(
  database: Queryable,
  memberId: string,
  serviceId: string,
  account: MemberAccount | undefined,
): Promise<void> {
  const member = await findFamilyMember(database, memberId);
  const otherAccounts = omit(member?.accounts ?? {}, [serviceId]);
  const accounts = account ? { ...otherAccounts, [serviceId]: account } : otherAccounts;
  await updateFamilyMember(database, memberId, { accounts });
}

export async function deleteFamilyMember(database: Queryable, memberId: string): Promise<void> {
  await database.delete(familyMembers).where(eq(familyMembers.id, memberId));
}
