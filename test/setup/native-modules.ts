// Completes jest-expo's native modules for a launch of the production entry. Import this before any Expo package.
import { randomUUID } from 'node:crypto';

import { NativeModules } from 'react-native';

import type { ExecuteSql } from '@/platform/sqlite/execute-sql';

import appJson from '../../app.json';
import { openMemorySqlite } from '../fakes/memory-sqlite';

function openDatabase() {
  const executeSql = openMemorySqlite();
  return {
    executeSync: (sql: string) => void executeSql(sql, []),
    executeRaw: async (...query: Parameters<ExecuteSql>) => ({ rawRows: await executeSql(...query) }),
  };
}

jest.doMock('@op-engineering/op-sqlite', () => ({ open: openDatabase }));
jest.doMock('expo-crypto', () => ({ randomUUID }));

Object.defineProperty(NativeModules, 'RNCNetInfo', {
  value: {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: async () => ({ type: 'none', isConnected: false, isInternetReachable: false }),
  },
});

Object.assign(globalThis.expo.modules, {
  // jest-expo would replace a nullish value with its own mock, and the libraries would then behave as in Expo Go.
  ExpoGo: false,
  ExponentConstants: { manifest: appJson.expo, executionEnvironment: 'bare' },
  ExpoAlternateAppIcons: {},
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn() },
  ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
  ExpoNotificationsHandlerModule: {},
  ExpoSecureStore: { getValueWithKeyAsync: async () => null, setValueWithKeyAsync: jest.fn() },
  PinnedTls: {},
});
