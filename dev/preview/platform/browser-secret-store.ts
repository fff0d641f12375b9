import { del, get, set } from 'idb-keyval';

import type { SecretStore } from '@/platform/secret-store/secret-store';

/** A browser has no keychain: the preview keeps secrets unencrypted in IndexedDB. */
export const browserSecretStore: SecretStore = {
  readSecret: async (key) => (await get<string>(`secret:${key}`)) ?? null,
  writeSecret: (key, value) => set(`secret:${key}`, value),
  deleteSecret: (key) => del(`secret:${key}`),
};
