import { attemptAsync } from 'es-toolkit/util/attemptAsync';

import type { Service } from '@/database/schema/services';

import { runWithGracePeriod } from './request-gate';
import type { Runtime } from './runtime';
import { runWithTemporaryConnection } from './temporary-connection';

/**
 * Makes the companion revoke the saved device token and delete the credentials that it received for alerts.
 * Bypasses the write gate and never rejects, because removal must also work offline and after a lapse.
 */
export async function unpairCompanion(runtime: Runtime, service: Service): Promise<void> {
  const revokeDevice = (): Promise<void> =>
    runWithTemporaryConnection(runtime, service, async ({ companion }) => companion?.revokeDevice());
  await attemptAsync(() => runWithGracePeriod(runtime.requestGate, revokeDevice));
}
