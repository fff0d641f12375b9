import { createContainerInspection, SHORT_CONTAINER_ID } from '@test/companion/inspection-factory';

import { createRestorePoint } from './restore-point';

function listAttachments(NetworkMode: string, Networks: object, apiMinorVersion = 44) {
  const container = createContainerInspection({ HostConfig: { NetworkMode }, NetworkSettings: { Networks } });
  return createRestorePoint(container, apiMinorVersion).attachments;
}

test('puts the network of the network mode first', () => {
  expect(listAttachments('front', { back: {}, front: {} })).toMatchObject([
    { networkName: 'front' },
    { networkName: 'back' },
  ]);
});

test.each(['host', 'none'])('has no attachment in network mode %s', (networkMode) => {
  expect(listAttachments(networkMode, { [networkMode]: {} })).toEqual([]);
});

test('drops the alias that is the old short id', () => {
  const [attachment] = listAttachments('front', { front: { Aliases: ['web', SHORT_CONTAINER_ID] } });

  expect(attachment?.settings.Aliases).toEqual(['web']);
});

test.each([
  ['8a:00:00:00:00:01', 44, '8a:00:00:00:00:01'],
  ['8a:00:00:00:00:01', 43, undefined],
  ['02:42:ac:11:00:02', 44, undefined],
])('copies the MAC address %s on API 1.%i as %s', (MacAddress, apiMinorVersion, expectedAddress) => {
  const [attachment] = listAttachments('lan', { lan: { MacAddress, IPAddress: '172.17.0.2' } }, apiMinorVersion);

  expect(attachment?.settings.MacAddress).toBe(expectedAddress);
});
