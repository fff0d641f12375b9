import { z } from '@media-control/tree-shaken/zod';

import { readMemberSecrets, readPinHash } from '@/connections/family-secrets';
import { type FamilyMember, familyMembers, type FamilySetup, familySetups } from '@/database/schema/family';

import { createRowStorage, type RecordStorage } from './record-kind';
import { authKindSchema, credentialsSchema, proxySecretsSchema } from './secret-schemas';

export const familySetupSchema = z.object({
  profileId: z.string(),
  allowedServiceIds: z.array(z.string()),
  requiresApproval: z.boolean(),
  pinHash: z.object({ salt: z.string(), digest: z.string() }).optional(),
}) satisfies z.ZodType<Omit<FamilySetup, 'secretRef'>>;

const accountSchema = z.object({
  accountId: z.string(),
  instanceId: z.string().optional(),
  serviceName: z.string(),
  linkedName: z.string().optional(),
  permissions: z.object({ requiresApproval: z.boolean(), canSelectTarget: z.boolean() }).optional(),
});

const signInSchema = z.object({ authKind: authKindSchema, credentials: credentialsSchema });

export const familyMemberSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  name: z.string(),
  accounts: z.record(z.string(), accountSchema),
  createdAtMs: z.int(),
  secrets: z.object({ proxy: proxySecretsSchema, signIns: z.record(z.string(), signInSchema) }).optional(),
}) satisfies z.ZodType<Omit<FamilyMember, 'secretRef'>>;

const setupRows = createRowStorage(familySetups, { profileId: familySetups.profileId });
const memberRows = createRowStorage(familyMembers, { id: familyMembers.id });

export const familySetupStorage: RecordStorage<z.infer<typeof familySetupSchema>> = {
  ...setupRows,
  isComplete: ({ pinHash }) => pinHash !== undefined,
  async listValues({ runtime, transaction }) {
    const { secretStore } = runtime.platform;
    const rows = await transaction.select().from(familySetups);
    return Promise.all(rows.map(async (row) => ({ ...row, pinHash: await readPinHash(secretStore, row) })));
  },
  async writeValue(context, { pinHash, ...row }) {
    const secretRef = pinHash ? await context.createSecretEntry(pinHash) : null;
    await setupRows.writeValue(context, { ...row, secretRef });
  },
};

export const familyMemberStorage: RecordStorage<z.infer<typeof familyMemberSchema>> = {
  ...memberRows,
  isComplete: ({ secrets }) => secrets !== undefined,
  async listValues({ runtime, transaction }) {
    const { secretStore } = runtime.platform;
    const rows = await transaction.select().from(familyMembers);
    return Promise.all(rows.map(async (row) => ({ ...row, secrets: await readMemberSecrets(secretStore, row) })));
  },
  async writeValue(context, { secrets, ...row }) {
    const secretRef = secrets ? await context.createSecretEntry(secrets) : null;
    await memberRows.writeValue(context, { ...row, secretRef });
  },
};
