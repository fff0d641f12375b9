import type { Database } from '@/database/database';
import { addAlerts, updateAlertStatuses } from '@/database/repositories/alert-repository';
import { deleteProfile, insertProfile } from '@/database/repositories/profile-repository';
import { upsertRoutingRule } from '@/database/repositories/routing-rule-repository';
import { upsertSavedCommand } from '@/database/repositories/saved-command-repository';
import { upsertService } from '@/database/repositories/service-repository';
import type { Service } from '@/database/schema/services';
import { SAMPLE_SAVED_COMMANDS } from '@/sample/infrastructure/shell/script';
import { createSampleAlerts, SAMPLE_UNREAD_AGE_MS } from '@/sample/sample-alerts';
import { SAMPLE_ROUTING_RULES } from '@/sample/sample-routing-rules';
import { SAMPLE_SERVICES, SSH } from '@/sample/sample-services';

export const SAMPLE_PROFILE_ID = 'sample';

export function isSampleService(service: Pick<Service, 'profileId'>): boolean {
  return service.profileId === SAMPLE_PROFILE_ID;
}

/** The sample adapters start from the same scene at every launch, so the profile's stored rows start afresh too. */
export function resetSampleProfile(database: Database): Promise<void> {
  const createdAtMs = Date.now();
  return database.runTransaction(async (transaction) => {
    await deleteProfile(transaction, SAMPLE_PROFILE_ID);
    await insertProfile(transaction, { id: SAMPLE_PROFILE_ID, name: null, isSample: true, createdAtMs });
    for (const { id, type, name } of SAMPLE_SERVICES) {
      await upsertService(transaction, {
        id,
        type,
        name,
        profileId: SAMPLE_PROFILE_ID,
        addresses: {},
        authKind: 'none',
        secretRef: id,
        createdAtMs,
      });
    }
    for (const savedCommand of SAMPLE_SAVED_COMMANDS) {
      await upsertSavedCommand(transaction, { ...savedCommand, serviceId: SSH.id });
    }
    await addAlerts(transaction, SAMPLE_PROFILE_ID, createSampleAlerts(createdAtMs));
    await updateAlertStatuses(transaction, SAMPLE_PROFILE_ID, {
      status: 'read',
      untilMs: createdAtMs - SAMPLE_UNREAD_AGE_MS,
    });
    for (const rule of SAMPLE_ROUTING_RULES) {
      await upsertRoutingRule(transaction, { ...rule, profileId: SAMPLE_PROFILE_ID });
    }
  });
}
