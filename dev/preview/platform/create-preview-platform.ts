import { nativeClipboard } from '@/platform/clipboard/native-clipboard';
import type { Entitlement } from '@/platform/entitlement/entitlement-provider';
import { nativeForegroundMonitor } from '@/platform/foreground-monitor/native-foreground-monitor';
import { clearImageCache } from '@/platform/image-cache/clear-image-cache';
import type { Platform } from '@/platform/platform';

import appConfig from '../../../app.json';
import { blockVendorHosts } from '../../block-vendor-hosts';
import { createCannedRelay } from '../../create-canned-relay';
import { createDevEntitlementProvider } from '../../create-dev-entitlement-provider';
import { createMemoryAppIcons } from '../../create-memory-app-icons';
import { bridgeHttpTransport } from './bridge-http-transport';
import { bridgePinnedTls } from './bridge-pinned-tls';
import { bridgeSocketTransport } from './bridge-socket-transport';
import { bridgeTcpTransport } from './bridge-tcp-transport';
import { browserCryptography } from './browser-cryptography';
import { browserNetworkMonitor } from './browser-network-monitor';
import { browserSecretStore } from './browser-secret-store';
import { createPreviewNotifications } from './create-preview-notifications';
import { createSimulatedCamera } from './create-simulated-camera';
import { downloadTextFile } from './download-text-file';
import { generateBrowserSshKeyPair } from './generate-browser-ssh-key-pair';
import { loadIframeTerminalView } from './load-iframe-terminal-view';
import { createBrowserVideoPlayer } from './media-players/create-browser-video-player';
import { createSimulatedCastSender } from './media-players/create-simulated-cast-sender';
import { openBrowserDatabase } from './open-browser-database';
import { simulatedDeviceSecurity } from './simulated-device-security';
import { uploadTextFile } from './upload-text-file';

export async function createPreviewPlatform(initialTier: Entitlement['tier']): Promise<Platform> {
  return {
    executeSql: await openBrowserDatabase(),
    secretStore: browserSecretStore,
    cryptography: browserCryptography,
    httpTransport: blockVendorHosts(bridgeHttpTransport),
    socketTransport: bridgeSocketTransport,
    pinnedTls: bridgePinnedTls,
    networkMonitor: browserNetworkMonitor,
    foregroundMonitor: nativeForegroundMonitor,
    entitlementProvider: createDevEntitlementProvider(initialTier),
    openMediaPlayers: async () => ({
      videoPlayer: createBrowserVideoPlayer(),
      castSender: createSimulatedCastSender(),
    }),
    camera: createSimulatedCamera(),
    shareTextFile: downloadTextFile,
    pickTextFile: uploadTextFile,
    clipboard: nativeClipboard,
    tcpTransport: bridgeTcpTransport,
    loadTerminalView: loadIframeTerminalView,
    generateSshKeyPair: generateBrowserSshKeyPair,
    notifications: createPreviewNotifications(),
    // A closed page runs nothing.
    backgroundTask: { setEnabled: () => Promise.resolve() },
    defaultRelay: createCannedRelay(),
    appIcons: createMemoryAppIcons(),
    deviceSecurity: simulatedDeviceSecurity,
    clearImageCache,
    generateUuid: () => crypto.randomUUID(),
    deviceName: 'Browser preview',
    appVersion: appConfig.expo.version,
  };
}
