import type { Entitlement } from '@/platform/entitlement/entitlement-provider';
import { nativeForegroundMonitor } from '@/platform/foreground-monitor/native-foreground-monitor';
import type { Platform } from '@/platform/platform';

import appConfig from '../../../app.json';
import { createDevEntitlementProvider } from '../../create-dev-entitlement-provider';
import { blockVendorHosts } from '../../block-vendor-hosts';
import { bridgeHttpTransport } from './bridge-http-transport';
import { bridgePinnedTls } from './bridge-pinned-tls';
import { bridgeSocketTransport } from './bridge-socket-transport';
import { browserCryptography } from './browser-cryptography';
import { browserNetworkMonitor } from './browser-network-monitor';
import { browserSecretStore } from './browser-secret-store';
import { createSimulatedCamera } from './create-simulated-camera';
import { downloadTextFile } from './download-text-file';
import { createBrowserVideoPlayer } from './media-players/create-browser-video-player';
import { createSimulatedCastSender } from './media-players/create-simulated-cast-sender';
import { openBrowserDatabase } from './open-browser-database';
import { nativeClipboard } from '@/platform/clipboard/native-clipboard';
import { generateSshKeyPair } from '@/platform/ssh-key/generate-ssh-key-pair';
import { bridgeTcpTransport } from './bridge-tcp-transport';
import { loadIframeTerminalView } from './load-iframe-terminal-view';
import { uploadTextFile } from './upload-text-file';
import { createCannedRelay } from '../../create-canned-relay';
import { createPreviewNotifications } from './create-preview-notifications';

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
    generateSshKeyPair: async () => generateSshKeyPair(),
    notifications: createPreviewNotifications(),
    // A closed page runs nothing.
    backgroundTask: { setEnabled: () => Promise.resolve() },
    defaultRelay: createCannedRelay(),
    generateUuid: () => crypto.randomUUID(),
    deviceName: 'Browser preview',
    appVersion: appConfig.expo.version,
  };
}
