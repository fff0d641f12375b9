import '@shopify/flash-list/jestSetup';
import '@/ui/theme/unistyles';

import { ReadableStream } from 'node:stream/web';

import { configure } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import { PHONE_WINDOW, setWindowSize } from '../window-size';

jest.mock('react-native-worklets', () => jest.requireActual<object>('react-native-worklets/src/mock'));
// expo-router's testing library installs Reanimated's mock, whose shared values lack the listeners that gestures need.
jest.mock('react-native-reanimated/mock', () => jest.requireActual<object>('react-native-reanimated'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);

// Expo's polyfill keeps the first test's fake queueMicrotask, so its streams would stall in every later test.
Object.assign(globalThis, { ReadableStream });

// The first render loads the routes, which takes minutes on a slow machine while Jest's transform cache is empty.
jest.setTimeout(240_000);

// Measured on the fake clock once the app has rendered, so a long wait costs little real time.
configure({ asyncUtilTimeout: 5_000 });

// Reanimated warns about the dependency arrays of sonner-native whenever a toast shows.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

beforeEach(() => setWindowSize(PHONE_WINDOW));
