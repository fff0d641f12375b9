import type { Runtime } from '@/connections/runtime';
import { runSecretTransaction } from '@/connections/secret-entries';
import { writeAlertPreferences } from '@/database/repositories/alert-settings-repository';

import { ALERT_QUERY_KEYS } from '../query-keys';
import type { AlertFormOutput } from './alert-form';

export async function requestNotificationPermission({ platform, queryClient }: Runtime): Promise<void> {
  queryClient.setQueryData(ALERT_QUERY_KEYS.permission, await platform.notifications.requestPermission());
}

export async function saveAlertPreferences(
  runtime: Runtime,
  profileId: string,
  { ntfyToken, ...preferences }: AlertFormOutput,
): Promise<void> {
  if (preferences.transport !== 'off') {
    await requestNotificationPermission(runtime);
  }
  await runSecretTransaction(runtime, async ({ transaction, createSecretEntry }) => {
    const secretRef = ntfyToken === '' ? null : await createSecretEntry(ntfyToken);
    await writeAlertPreferences(transaction, { ...preferences, profileId, secretRef, updatedAtMs: Date.now() });
  });
  await runtime.queryClient.invalidateQueries({ queryKey: ALERT_QUERY_KEYS.preferences });
}
