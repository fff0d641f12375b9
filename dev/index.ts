import '@expo/metro-runtime';
import '@/ui/theme/unistyles';

import type { Dependencies } from '@/dependencies';
import { getCatalogMessages } from '@/i18n/catalog';
import { registerApp } from '@/register-app';

import { createDevEntitlementProvider } from './create-dev-entitlement-provider';
import { createPreviewDependencies } from './preview/create-preview-dependencies';

async function createDevDependencies(): Promise<Dependencies> {
  if (process.env.EXPO_OS !== 'web') {
    // Imported on demand, because native modules throw when a browser evaluates them.
    const { createNativeDependencies } = await import('@/create-native-dependencies');
    const { registerBackgroundTask } = await import('@/register-background-task');
    registerBackgroundTask(createDevDependencies);
    return {
      ...(await createNativeDependencies()),
      // Unlike the assets, the catalogue follows an edit without a restart of Metro.
      getMessages: getCatalogMessages,
      entitlementProvider: createDevEntitlementProvider('pro'),
    };
  }
  return createPreviewDependencies();
}

registerApp(createDevDependencies);
