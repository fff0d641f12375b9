import { omit } from 'es-toolkit';
import { z } from 'zod';

import { type FamilySecrets, readFamilySecrets, updateFamilySecrets } from '@/connections/family-secrets';
import { type FamilyMember, familyMembers, type FamilySetup, familySetups } from '@/database/schema/family';

import { createRowStorage, type RecordContext, type RecordStorage } from './record-kind';
import { authKindSchema, credentialsSchema, proxySecretsSchema } from './secret-schemas';

export const familySetupSchema = z.object({
  profileId: z.string(),
  allowedServiceIds: z.array(z.string()),
  requiresApproval: z.boolean(),
  pinHash: z.object({ salt: z.string(), digest: z.string() }).optional(),
}) satisfies z.ZodType<FamilySetup>;

const accountSchema = z.object({
  accountId: z.string(),
  instanceId: z.string().optional(),
  serviceName: z.string(),
  permissions: z.object({ requiresApproval: z.boolean(), canChooseTarget: z.boolean() }).optional(),
});

const signInSchema = z.object({ authKind: authKindSchema, credentials: credentialsSchema });

export const familyMemberSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  name: z.string(),
  accounts: z.record(z.string(), accountSchema),
  createdAtMs: z.int(),
  secrets: z.object({ proxy: proxySecretsSchema, signIns: z.record(z.string(), signInSchema) }).optional(),
}) satisfies z.ZodType<FamilyMember>;

const setupRows = createRowStorage(familySetups, { profileId: familySetups.profileId });
const memberRows = createRowStorage(familyMembers, { id: familyMembers.id });

function readSecrets({ runtime }: RecordContext, profileId: string): Promise<FamilySecrets> {
  return readFamilySecrets(runtime.platform.secretStore, profileId);
}

async function updateSecrets(
  context: RecordContext,
  profileId: string,
  getChanges: (secrets: FamilySecrets) => Partial<FamilySecrets>,
): Promise<void> {
  const { secretStore } = context.runtime.platform;
  await updateFamilySecrets(secretStore, profileId, (previousSecrets) => {
    context.runAfterRollback(() => updateFamilySecrets(secretStore, profileId, () => previousSecrets));
    return { ...previousSecrets, ...getChanges(previousSecrets) };
  });
}

export const familySetupStorage: RecordStorage<z.infer<typeof familySetupSchema>> = {
  ...setupRows,
  isComplete: ({ pinHash }) => pinHash !== undefined,
  async listValues(context) {
    const rows = await context.transaction.select().from(familySetups);
    return Promise.all(
      rows.map(async (row) => ({ ...row, pinHash: (await readSecrets(context, row.profileId)).pinHash })),
    );
  },
  async writeValue(context, { pinHash, ...row }) {
    await updateSecrets(context, row.profileId, () => ({ pinHash }));
    await setupRows.writeValue(context, row);
  },
  async deleteValue(context, value) {
    await updateSecrets(context, value.profileId, () => ({ pinHash: undefined }));
    await setupRows.deleteValue(context, value);
  },
};

export const familyMemberStorage: RecordStorage<z.infer<typeof familyMemberSchema>> = {
  ...memberRows,
  isComplete: ({ secrets }) => secrets !== undefined,
  async listValues(context) {
    const rows = await context.transaction.select().from(familyMembers);
    return Promise.all(
      rows.map(async (row) => ({ ...row, secrets: (await readSecrets(context, row.profileId)).members[row.id] })),
    );
  },
  async writeValue(context, { secrets, ...row }) {
    await updateSecrets(context, row.profileId, ({ members }) => ({
      members: { ...members, ...(secrets && { [row.id]: secrets }) },
    }));
    await memberRows.writeValue(context, row);
  },
  async deleteValue(context, value) {
    await updateSecrets(context, value.profileId, ({ members }) => ({ members: omit(members, [value.id]) }));
    await memberRows.deleteValue(context, value);
  },
};
