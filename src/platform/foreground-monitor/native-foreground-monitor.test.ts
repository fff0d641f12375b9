import { EventEmitter } from 'node:events';

import { AppState, type AppStateStatus } from 'react-native';

import { nativeForegroundMonitor } from './native-foreground-monitor';

const mockEmitter = new EventEmitter();

jest.mock('react-native', () => ({
  AppState: {
    addEventListener(eventName: string, listener: () => void) {
      mockEmitter.on(eventName, listener);
      return { remove: () => mockEmitter.off(eventName, listener) };
    },
  },
}));

function setAppState(currentState: AppStateStatus): void {
  Object.assign(AppState, { currentState });
  mockEmitter.emit('change');
}

beforeEach(() => {
  setAppState('active');
});

test('reports leaving and entering the foreground once each', () => {
  const listener = jest.fn();
  nativeForegroundMonitor.subscribeToForeground(listener);

  setAppState('inactive');
  setAppState('background');
  setAppState('active');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('stays in the foreground behind a system dialog', () => {
  setAppState('inactive');

  expect(nativeForegroundMonitor.isInForeground()).toBe(true);
});

test('stops reporting after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = nativeForegroundMonitor.subscribeToForeground(listener);

  unsubscribe();
  setAppState('background');

  expect(listener).not.toHaveBeenCalled();
});
