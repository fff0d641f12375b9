import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { readAppConfig } from './app-config';
import { nativeCryptography } from './cryptography/native-cryptography';
import { createNativeEntitlementProvider } from './entitlement/create-native-entitlement-provider';
import { nativeForegroundMonitor } from './foreground-monitor/native-foreground-monitor';
import { nativeHttpTransport } from './http-transport/native-http-transport';
import { createNativeNetworkMonitor } from './network-monitor/create-native-network-monitor';
import { nativePinnedTls } from './pinned-tls/native-pinned-tls';
import type { Platform } from './platform';
import { nativeSecretStore } from './secret-store/native-secret-store';
import { nativeShareTextFile } from './sharing/native-share-text-file';
import { nativeSocketTransport } from './socket-transport/native-socket-transport';
import { openNativeDatabase } from './sqlite/open-native-database';

export function createNativePlatform(): Platform {
  const appConfig = readAppConfig();

  return {
    executeSql: openNativeDatabase(),
    secretStore: nativeSecretStore,
    cryptography: nativeCryptography,
    httpTransport: nativeHttpTransport,
    socketTransport: nativeSocketTransport,
    pinnedTls: nativePinnedTls,
    networkMonitor: createNativeNetworkMonitor(),
    foregroundMonitor: nativeForegroundMonitor,
    entitlementProvider: createNativeEntitlementProvider(appConfig),
    // Imported on demand, so that launching the app evaluates neither the video nor the Cast library.
    openMediaPlayers: async () => (await import('./media-players/open-native-media-players')).openNativeMediaPlayers(),
    shareTextFile: nativeShareTextFile,
    generateUuid: randomUUID,
    deviceName: Constants.deviceName ?? appConfig.name,
    appVersion: appConfig.version,
  };
}
