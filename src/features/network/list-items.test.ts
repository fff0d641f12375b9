import { createNetworkDevice } from '@test/factories/network-devices';

import { createListItems } from './list-items';

test('lists equipment before clients, each group under a header with its counts', () => {
  const devices = [createNetworkDevice({ kind: 'wired' }), createNetworkDevice({ kind: 'equipment', isOnline: false })];

  expect(createListItems(devices)).toMatchObject([
    { kind: 'equipment', count: 1, onlineCount: 0 },
    { type: 'device' },
    { kind: 'wired', count: 1, onlineCount: 1 },
    { type: 'device' },
  ]);
});

test('counts the devices that a filter hides', () => {
  const offlineDevice = createNetworkDevice({ isOnline: false });

  const [header] = createListItems([createNetworkDevice(), offlineDevice], [offlineDevice]);

  expect(header).toMatchObject({ count: 2, onlineCount: 1 });
});

test('lists online devices first', () => {
  const devices = [createNetworkDevice({ isOnline: false }), createNetworkDevice({ isOnline: true })];

  expect(createListItems(devices).slice(1)).toMatchObject([
    { device: { isOnline: true } },
    { device: { isOnline: false } },
  ]);
});
