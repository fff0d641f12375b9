import { eq, sql } from 'drizzle-orm';

import type { Database, Queryable } from '../database';
import { type RoutingRule, routingRules } from '../schema/routing-rules';

export type RoutingRuleDraft = Omit<typeof routingRules.$inferInsert, 'position'> & { position?: number };

/** In order of evaluation. */
export function listRoutingRules(database: Queryable, profileId: string): Promise<RoutingRule[]> {
  return database
    .select()
    .from(routingRules)
    .where(eq(routingRules.profileId, profileId))
    .orderBy(routingRules.position);
}

/** Without `rule.position`, a new rule becomes the last one and an existing rule keeps its position. */
export async function upsertRoutingRule(database: Queryable, rule: RoutingRuleDraft): Promise<void> {
  const nextPosition = sql`(select coalesce(max(${routingRules.position}) + 1, 0) from ${routingRules})`;
  await database
    .insert(routingRules)
    .values({ ...rule, position: rule.position ?? nextPosition })
    .onConflictDoUpdate({ target: routingRules.id, set: rule });
}

export function reorderRoutingRules(database: Database, orderedRules: Pick<RoutingRule, 'id'>[]): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const [position, { id }] of orderedRules.entries()) {
      await transaction.update(routingRules).set({ position }).where(eq(routingRules.id, id));
    }
  });
}

export async function deleteRoutingRule(database: Queryable, ruleId: string): Promise<void> {
  await database.delete(routingRules).where(eq(routingRules.id, ruleId));
}
