import { attemptAsync } from 'es-toolkit';

import type { Service } from '@/database/schema/services';

import type { Runtime } from './runtime';
import { runWithTemporaryConnection } from './temporary-connection';

/**
 * Makes the companion revoke the saved device token and delete the credentials that it received for alerts.
 * Bypasses the write gate and never rejects, because removal must also work offline and after a lapse.
 */
export async function unpairCompanion(runtime: Runtime, service: Service): Promise<void> {
  await attemptAsync(() =>
    runWithTemporaryConnection(runtime, service, async ({ companion }) => companion?.revokeDevice()),
  );
}
