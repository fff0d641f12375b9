import * as iapClient from 'expo-iap';
import { Platform } from 'react-native';

import type { AppConfig } from '../app-config';
import { createEntitlementProvider } from './create-entitlement-provider';
import type { EntitlementProvider } from './entitlement-provider';
import type { Store } from './store';

const APPLE_ROOT_CA_G3_FINGERPRINT = '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179';

export function createNativeEntitlementProvider(appConfig: AppConfig): EntitlementProvider {
  return createEntitlementProvider(iapClient, () => loadStore(appConfig));
}

// The imports are dynamic, so that only the first store request evaluates the cryptography library, and so that
// Metro drops the other platform's branch with its libraries.
async function loadStore({ ios, android }: AppConfig): Promise<Store> {
  // The runtime makes that request as it starts, and the evaluation must not delay the first render.
  await new Promise((resolve) => requestIdleCallback(resolve));
  const crypto = await import('react-native-quick-crypto');
  if (Platform.OS === 'ios') {
    const { createAppStore } = await import('./app-store/create-app-store');
    return createAppStore({
      crypto,
      iapClient,
      bundleId: ios.bundleIdentifier,
      rootFingerprint: APPLE_ROOT_CA_G3_FINGERPRINT,
      getNowMs: Date.now,
    });
  } else {
    const { createPlayStore } = await import('./play-store/create-play-store');
    return createPlayStore({ crypto, iapClient, packageName: android.package, licenceKey: getPlayLicenceKey() });
  }
}

function getPlayLicenceKey(): string {
  const licenceKey = process.env.EXPO_PUBLIC_PLAY_LICENCE_KEY;
  if (!licenceKey) {
    throw new Error('EXPO_PUBLIC_PLAY_LICENCE_KEY must be set at build time to verify Play Store purchases');
  }
  return licenceKey;
}
