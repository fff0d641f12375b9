import { attemptAsync } from 'es-toolkit';

import { readRelaySubscription } from '@/database/repositories/alert-settings-repository';
import type { Service } from '@/database/schema/services';

import type { Runtime } from './runtime';
import { runWithTemporaryConnection } from './temporary-connection';

/** Makes a companion delete the credentials that it received for alerts. A failure does not block its removal. */
export async function deleteSharedCredentials(runtime: Runtime, service: Service): Promise<void> {
  const { sharedServiceIds } = await readRelaySubscription(runtime.database, service.id);
  if (sharedServiceIds.length > 0) {
    await attemptAsync(() =>
      runWithTemporaryConnection(runtime, service, async ({ alertRelay }) => alertRelay?.deleteSubscription()),
    );
  }
}
