import { setImmediate as flushPromises } from 'node:timers/promises';

import { createNativeNetworkMonitor } from './create-native-network-monitor';

const mockGetCurrentState = jest.fn<Promise<object>, []>();
const mockRequestPermission = jest.fn<Promise<object>, []>();

// NetInfo's JavaScript runs unchanged, over a mock of its native module.
jest.mock('react-native', () => ({
  Platform: { OS: 'ios' },
  NativeModules: { RNCNetInfo: { configure: jest.fn(), getCurrentState: () => mockGetCurrentState() } },
  NativeEventEmitter: jest.fn(() => ({ addListener: () => ({ remove: jest.fn() }) })),
}));
jest.mock('expo-location', () => ({ requestForegroundPermissionsAsync: () => mockRequestPermission() }));

function setNativeState(type: string, details: object = {}): void {
  mockGetCurrentState.mockResolvedValue({ type, details, isConnected: type !== 'none' });
}

test.each([
  ['wifi', { ssid: 'Home' }, { type: 'lan', name: 'Home' }],
  ['wifi', {}, { type: 'lan', name: null }],
  ['ethernet', {}, { type: 'lan', name: null }],
  ['vpn', {}, { type: 'lan', name: null }],
  ['unknown', {}, { type: 'lan', name: null }],
  ['cellular', {}, { type: 'cellular' }],
  ['none', {}, { type: 'none' }],
])('maps %s with details %j to %j', async (type, details, expected) => {
  setNativeState(type, details);

  expect(await createNativeNetworkMonitor().getNetwork()).toEqual(expected);
});

test('sends no reachability request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response());
  setNativeState('wifi');

  await createNativeNetworkMonitor().getNetwork();

  expect(fetchSpy).not.toHaveBeenCalled();
});

test.each([
  { change: 'the SSID', before: { ssid: 'Home' }, after: { ssid: 'Office' }, expectedCount: 1 },
  { change: 'the address', before: { ipAddress: '192.168.1.5' }, after: { ipAddress: '10.0.0.8' }, expectedCount: 1 },
  { change: 'the access point', before: { bssid: '02:01' }, after: { bssid: '02:02' }, expectedCount: 0 },
])('notifies $expectedCount times when $change changes', async ({ before, after, expectedCount }) => {
  setNativeState('wifi', before);
  const monitor = createNativeNetworkMonitor();
  const listener = jest.fn();
  monitor.subscribeToNetwork(listener);
  await flushPromises();

  setNativeState('wifi', after);
  await monitor.getNetwork();

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  [{ granted: true, android: { accuracy: 'fine' } }, true],
  [{ granted: true, android: { accuracy: 'coarse' } }, false],
  [{ granted: true, ios: { accuracy: 'reduced' } }, false],
  [{ granted: false }, false],
])('reports the location permission %j as %p', async (permission, expected) => {
  setNativeState('wifi');
  mockRequestPermission.mockResolvedValue(permission);

  expect(await createNativeNetworkMonitor().requestNetworkNamePermission()).toBe(expected);
});
