import type { Service } from '@/database/schema/services';
import type { SecretStore } from '@/platform/secret-store/secret-store';

import { getFamilySecretsKey } from './family-secrets';
import { getNtfyTokenKey } from './ntfy-token';
import { deleteServiceSecrets } from './service-secrets';

/** Deletes every secret of the profile `profileId`, whose services are `services`. */
export async function deleteProfileSecrets(store: SecretStore, profileId: string, services: Service[]): Promise<void> {
  for (const { secretRef } of services) {
    await deleteServiceSecrets(store, secretRef);
  }
  await store.deleteSecret(getNtfyTokenKey(profileId));
  await store.deleteSecret(getFamilySecretsKey(profileId));
}
