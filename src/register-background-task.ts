import { checkAlertsOnce } from '@/features/alerts/delivery/check-alerts-once';
import { createDeviceI18n } from '@/i18n/create-device-i18n';
import { defineBackgroundTask } from '@/platform/background-task/native-background-task';

import type { CreateDependencies } from './dependencies';
import { acquireStartup } from './shared-startup';

export function registerBackgroundTask(createDependencies: CreateDependencies): void {
  defineBackgroundTask(async () => {
    const { startupPromise, releaseStartup } = acquireStartup(createDependencies);
    try {
      const { runtime, dependencies } = await startupPromise;
      const i18n = createDeviceI18n(runtime.store.getState().settings.locale, dependencies.getMessages);
      await checkAlertsOnce(runtime, i18n);
    } finally {
      releaseStartup();
    }
  });
}
