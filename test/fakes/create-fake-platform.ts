import { randomUUID } from 'node:crypto';

import { noop } from 'es-toolkit/function/noop';
import { createStore } from 'zustand/vanilla';

import type { Entitlement, EntitlementProvider } from '@/platform/entitlement/entitlement-provider';
import type { Network } from '@/platform/network-monitor/network-monitor';
import type { Platform } from '@/platform/platform';
import { createMemoryAppIcons } from '@dev/create-memory-app-icons';

import { createFakeCamera } from './fake-camera';
import { createFakeMediaPlayers } from './fake-media-players';
import { createFakeNotifications } from './fake-notifications';
import { createFakeTerminalPage } from './fake-terminal-page';
import { fastCryptography } from './fast-cryptography';
import { openMemorySqlite } from './memory-sqlite';

export const HOME_NETWORK: Network = { type: 'lan', name: 'Home' };
export const STREAM_PROXY_PORT = 50_100;
export const PRO_ENTITLEMENT: Entitlement = { tier: 'pro', source: 'lifetime', expiresAtMs: null };

export const SSH_KEY_PAIR = {
  privateKey: '-----BEGIN OPENSSH PRIVATE KEY-----\nAAAA\n-----END OPENSSH PRIVATE KEY-----',
  publicKey: 'ssh-ed25519 AAAA media-control',
};

export interface FakePlatform extends Platform {
  /** The content of the secure store. */
  secrets: Map<string, string>;
  setNetwork(network: Network): void;
  setForeground(isInForeground: boolean): void;
}

/** A store in which every purchase succeeds. */
export function createFakeEntitlementProvider(initialEntitlement: Entitlement = { tier: 'free' }): EntitlementProvider {
  let entitlement = initialEntitlement;
  return {
    getOfferings: async () => [
      { kind: 'lifetime', displayPrice: '£39.99', price: 39.99 },
      { kind: 'annual', displayPrice: '£14.99', price: 14.99 },
      { kind: 'monthly', displayPrice: '£1.99', price: 1.99 },
    ],
    purchase: async (kind) => {
      entitlement = { tier: 'pro', source: kind, expiresAtMs: null };
      return { status: 'purchased', entitlement };
    },
    restore: async () => entitlement,
    getEntitlement: async () => entitlement,
    subscribeToPurchases: () => noop,
    openSubscriptionManagement: () => Promise.resolve(),
  };
}

function refuseConnection(): Promise<never> {
  return Promise.reject(new TypeError('Connection refused'));
}

/** A new device on the free tier, in the foreground, on `HOME_NETWORK`, on which no server answers. */
export function createFakePlatform(overrides: Partial<Platform> = {}): FakePlatform {
  const secrets = new Map<string, string>();
  const networkStore = createStore(() => HOME_NETWORK);
  const foregroundStore = createStore(() => true);
  const clipboardStore = createStore(() => '');

  return {
    executeSql: openMemorySqlite(),
    secretStore: {
      readSecret: async (key) => secrets.get(key) ?? null,
      writeSecret: async (key, value) => void secrets.set(key, value),
      deleteSecret: async (key) => void secrets.delete(key),
    },
    cryptography: fastCryptography,
    httpTransport: refuseConnection,
    socketTransport: refuseConnection,
    pinnedTls: {
      probeCertificate: refuseConnection,
      startProxy: refuseConnection,
      startStreamProxy: async () => STREAM_PROXY_PORT,
      stopProxy: refuseConnection,
    },
    networkMonitor: {
      getNetwork: async () => networkStore.getState(),
      subscribeToNetwork: networkStore.subscribe,
      requestNetworkNamePermission: async () => true,
    },
    foregroundMonitor: { isInForeground: foregroundStore.getState, subscribeToForeground: foregroundStore.subscribe },
    entitlementProvider: createFakeEntitlementProvider(),
    openMediaPlayers: async () => createFakeMediaPlayers(),
    camera: createFakeCamera(),
    shareTextFile: () => Promise.resolve(),
    pickTextFile: async () => ({ status: 'cancelled' }),
    clipboard: {
      readText: async () => clipboardStore.getState(),
      writeText: async (text) => clipboardStore.setState(text),
    },
    tcpTransport: refuseConnection,
    loadTerminalView: createFakeTerminalPage().loadTerminalView,
    generateSshKeyPair: async () => SSH_KEY_PAIR,
    notifications: createFakeNotifications(),
    backgroundTask: { setEnabled: () => Promise.resolve() },
    appIcons: createMemoryAppIcons(),
    deviceSecurity: { authenticateUser: async () => 'authenticated', protectAppSwitcher: () => noop },
    clearImageCache: () => Promise.resolve(),
    generateUuid: randomUUID,
    deviceName: 'Test phone',
    appVersion: '1.0.0',
    ...overrides,
    secrets,
    setNetwork: (network) => networkStore.setState(network, true),
    setForeground: (isInForeground) => foregroundStore.setState(isInForeground),
  };
}
