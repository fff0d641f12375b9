import * as iapClient from 'expo-iap';
import { Platform } from 'react-native';

import type { AppConfig } from '../app-config';
import { createEntitlementProvider } from './create-entitlement-provider';
import type { EntitlementProvider } from './entitlement-provider';
import type { Store } from './store';

const APPLE_ROOT_CA_G3_FINGERPRINT = '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179';

export function createNativeEntitlementProvider(appConfig: AppConfig): EntitlementProvider {
  // The stores are imported on first use, so that the ASN.1 and cryptography libraries do not delay the first paint.
  return createEntitlementProvider(iapClient, () =>
    Platform.OS === 'ios' ? loadAppStore(appConfig.ios.bundleIdentifier) : loadPlayStore(appConfig.android.package),
  );
}

async function loadAppStore(bundleId: string): Promise<Store> {
  const { createAppStore } = await import('./app-store/create-app-store');
  return createAppStore({ iapClient, bundleId, rootFingerprint: APPLE_ROOT_CA_G3_FINGERPRINT, getNowMs: Date.now });
}

async function loadPlayStore(packageName: string): Promise<Store> {
  const licenceKey = process.env.EXPO_PUBLIC_PLAY_LICENCE_KEY;
  if (!licenceKey) {
    throw new Error('EXPO_PUBLIC_PLAY_LICENCE_KEY must be set at build time to verify Play Store purchases');
  }
  const { createPlayStore } = await import('./play-store/create-play-store');
  return createPlayStore({ iapClient, packageName, licenceKey });
}
