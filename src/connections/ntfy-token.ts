import type { AlertPreferences } from '@/database/schema/alerts';
import type { SecretStore } from '@/platform/secret-store/secret-store';

import { findSecretEntry } from './secret-entries';

export async function readNtfyToken(store: SecretStore, { secretRef }: AlertPreferences): Promise<string | undefined> {
  return (await findSecretEntry(store, secretRef)) as string | undefined;
}
