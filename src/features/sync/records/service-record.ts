import { isServiceType } from '@media-control/services/registry';
import { z } from '@media-control/tree-shaken/zod';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { isCompanion } from '@/connections/companion-service';
import { clearServiceCache, deleteCachedRows } from '@/connections/service-actions';
import { readServiceSecrets } from '@/connections/service-secrets';
import {
  deleteService,
  findService,
  listServices,
  updateService,
  upsertService,
} from '@/database/repositories/service-repository';
import { type Service, services } from '@/database/schema/services';

import type { RecordContext, RecordStorage } from './record-kind';
import { authKindSchema, serviceSecretsSchema } from './secret-schemas';

type DeviceColumn = 'secretRef' | 'viewerId' | 'refusalsByRoute' | 'lastOkAtMs';

const addressSchema = z.object({ url: z.url({ protocol: /^(https?|ssh)$/ }), fingerprint: z.string().optional() });

export const serviceSchema = z
  .object({
    id: z.string(),
    profileId: z.string(),
    type: z.string().refine(isServiceType, { abort: true }),
    name: z.string(),
    addresses: z.object({ local: addressSchema.optional(), remote: addressSchema.optional() }),
    authKind: authKindSchema,
    instanceId: z.string().nullable(),
    createdAtMs: z.int(),
    secrets: serviceSecretsSchema.optional(),
  })
  .refine((service) => !isCompanion(service)) satisfies z.ZodType<Omit<Service, DeviceColumn>>;

type ServiceValue = z.infer<typeof serviceSchema>;

async function readSecrets({ runtime }: RecordContext, { secretRef }: Service): Promise<ServiceValue['secrets']> {
  return serviceSecretsSchema.optional().parse(await readServiceSecrets(runtime.platform.secretStore, secretRef));
}

async function writeService(context: RecordContext, { secrets, ...fields }: ServiceValue): Promise<void> {
  const { runtime, transaction, createSecretEntry, runAfterCommit } = context;
  const existing = await findService(transaction, fields.id);
  const existingSecrets = existing && (await readSecrets(context, existing));
  const keepsAccount =
    existing?.instanceId === fields.instanceId && isEqual(existingSecrets?.credentials, secrets?.credentials);
  if (keepsAccount && isEqual([existing.addresses, existingSecrets], [fields.addresses, secrets])) {
    await updateService(transaction, fields.id, fields);
    return;
  }

  await upsertService(transaction, {
    ...fields,
    // A secretRef without an entry makes the service ask for a sign-in.
    secretRef: secrets ? await createSecretEntry(secrets) : runtime.platform.generateUuid(),
    refusalsByRoute: {},
    viewerId: keepsAccount ? existing.viewerId : null,
  });
  if (existing && !keepsAccount) {
    await deleteCachedRows(transaction, fields.id);
    runAfterCommit(() => clearServiceCache(runtime, fields.id));
  }
}

export const serviceStorage: RecordStorage<ServiceValue> = {
  table: services,
  getId: ({ id }) => id,
  isComplete: ({ secrets }) => secrets !== undefined,
  async listValues(context) {
    // A companion's credential is the token of one device, so every device pairs for itself.
    const syncedServices = (await listServices(context.transaction)).filter((service) => !isCompanion(service));
    return Promise.all(
      syncedServices.map(async (service) => ({ ...service, secrets: await readSecrets(context, service) })),
    );
  },
  writeValue: writeService,
  deleteValue: ({ transaction }, { id }) => deleteService(transaction, id),
};
