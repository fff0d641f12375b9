// Completes jest-expo's native modules for a launch of the production entry. Import this before any Expo package.
import { randomUUID } from 'node:crypto';

import { NativeModules } from 'react-native';

import type { ExecuteSql } from '@/platform/sqlite/execute-sql';

import appJson from '../../app.json';
import { fakeFetchModule } from '../fakes/fake-fetch-module';
import { openMemorySqlite } from '../fakes/memory-sqlite';

const secureStoreItems = new Map<string, string>();

function openDatabase() {
  const executeSql = openMemorySqlite();
  return {
    executeSync: (sql: string) => void executeSql(sql, []),
    executeRaw: async (...query: Parameters<ExecuteSql>) => ({ rawRows: await executeSql(...query) }),
  };
}

// Jest would resolve the package to its Node build, which shares no code with the phones' build.
jest.doMock('@op-engineering/op-sqlite', () => ({ open: openDatabase }));
// jest-expo prefers the package's own native mock, whose randomUUID returns undefined.
jest.doMock('expo-crypto', () => ({ randomUUID }));

Object.defineProperty(NativeModules, 'RNCNetInfo', {
  value: {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: async () => ({ type: 'wifi', isConnected: true, details: { ssid: 'Home' } }),
  },
});

Object.assign(globalThis.expo.modules, {
  // jest-expo would replace a nullish value with its own mock, and the libraries would then behave as in Expo Go.
  ExpoGo: false,
  ExponentConstants: { manifest: appJson.expo, executionEnvironment: 'bare' },
  ExpoAlternateAppIcons: {},
  ExpoFetchModule: fakeFetchModule,
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn() },
  ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
  ExpoNotificationsHandlerModule: {},
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key: string) => secureStoreItems.get(key) ?? null,
    setValueWithKeyAsync: async (value: string, key: string) => secureStoreItems.set(key, value),
    deleteValueWithKeyAsync: async (key: string) => secureStoreItems.delete(key),
  },
  ExpoUI: { getMaterialColors: () => ({}) },
  PinnedTls: {},
});
