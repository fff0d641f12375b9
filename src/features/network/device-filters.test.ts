import { createNetworkDevice } from '@test/factories/network-devices';

import { createDeviceSearch, listFilters } from './device-filters';

const phone = createNetworkDevice({
  name: 'Zoë’s phone',
  kind: 'wireless',
  ipAddresses: ['192.168.1.10', 'fd00::1a'],
  macAddress: '02:ab:cd:11:20:0f',
});
const searchDevices = createDeviceSearch([phone]);

test.each(['', '192', 'zoe 1.10', ' zoe ', 'PHONE zoë', '1.10', 'FD00::1A', '02:AB:CD', '02-ab-cd', '02abcd'])(
  'finds a device by "%s"',
  (query) => {
    expect(searchDevices(query)).toEqual([phone]);
  },
);

test.each(['zoe laptop', '1.120', '681', 'laptop 1.10'])('finds no device by "%s"', (query) => {
  expect(searchDevices(query)).toEqual([]);
});

test('sorts by name, with numbers in numeric order', () => {
  const devices = ['node-10', 'node-9'].map((name) => createNetworkDevice({ name }));

  expect(createDeviceSearch(devices)('')).toMatchObject([{ name: 'node-9' }, { name: 'node-10' }]);
});

test('offers a filter for each kind in a mixed list', () => {
  expect(listFilters([phone, createNetworkDevice({ kind: 'vpn' })], 'all')).toEqual([
    'all',
    'online',
    'offline',
    'wireless',
    'vpn',
  ]);
});

test('offers no filter for the only kind', () => {
  expect(listFilters([phone], 'all')).toEqual(['all', 'online', 'offline']);
});

test('keeps the selected filter after its last device has disconnected', () => {
  expect(listFilters([phone], 'vpn')).toContain('vpn');
});
