import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform as ReactNativePlatform } from 'react-native';

import { readAppConfig } from './app-config';
import { createNativeAppIcons } from './app-icons/create-native-app-icons';
import { nativeBackgroundTask } from './background-task/native-background-task';
import { nativeCamera } from './camera/native-camera';
import { nativeClipboard } from './clipboard/native-clipboard';
import { createSentryReporter } from './crash-reporter/create-sentry-reporter';
import { nativeCryptography } from './cryptography/native-cryptography';
import { nativeDeviceSecurity } from './device-security/native-device-security';
import { createNativeEntitlementProvider } from './entitlement/create-native-entitlement-provider';
import { nativePickTextFile } from './file-picker/native-pick-text-file';
import { nativeForegroundMonitor } from './foreground-monitor/native-foreground-monitor';
import { nativeHttpTransport } from './http-transport/native-http-transport';
import { clearImageCache } from './image-cache/clear-image-cache';
import { createNativeNetworkMonitor } from './network-monitor/create-native-network-monitor';
import { nativeNotifications } from './notifications/native-notifications';
import { nativePinnedTls } from './pinned-tls/native-pinned-tls';
import type { Platform } from './platform';
import { nativeSecretStore } from './secret-store/native-secret-store';
import { nativeShareTextFile } from './sharing/native-share-text-file';
import { nativeSocketTransport } from './socket-transport/native-socket-transport';
import { openNativeDatabase } from './sqlite/open-native-database';
import { generateSshKeyPair } from './ssh-key/generate-ssh-key-pair';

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
    camera: nativeCamera,
    shareTextFile: nativeShareTextFile,
    pickTextFile: nativePickTextFile,
    clipboard: nativeClipboard,
    // Also imported on demand, since only an SSH service needs these three.
    tcpTransport: async (request) => (await import('./tcp-transport/native-tcp-transport')).nativeTcpTransport(request),
    loadTerminalView: async () => (await import('./terminal-view/load-native-terminal-view')).loadNativeTerminalView(),
    generateSshKeyPair: async () => generateSshKeyPair(await import('react-native-quick-crypto')),
    notifications: nativeNotifications,
    backgroundTask: nativeBackgroundTask,
    appIcons: createNativeAppIcons(),
    deviceSecurity: nativeDeviceSecurity,
    crashReporter: process.env.EXPO_PUBLIC_SENTRY_DSN
      ? createSentryReporter({
          dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
          appVersion: appConfig.version,
          operatingSystem: { name: ReactNativePlatform.OS, version: String(ReactNativePlatform.Version) },
          errorUtils: ErrorUtils,
        })
      : undefined,
    clearImageCache,
    generateUuid: randomUUID,
    deviceName: Constants.deviceName ?? appConfig.name,
    appVersion: appConfig.version,
  };
}
