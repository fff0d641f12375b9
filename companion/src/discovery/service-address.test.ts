import { findServiceAddress } from './service-address';
import type { NetworkedContainer } from './topology';

function createContainer(overrides: Partial<NetworkedContainer>): NetworkedContainer {
  return {
    id: 'a1',
    names: ['web'],
    image: 'web',
    isRunning: true,
    publishedPorts: [],
    networkMode: 'bridge',
    addressesByNetwork: { bridge: '172.17.0.2' },
    ...overrides,
  };
}

function publishPort(hostAddress: string) {
  return { publishedPorts: [{ hostAddress, hostPort: 18080, containerPort: 8080 }] };
}

const TOPOLOGY = {
  containers: [createContainer({ id: 'b2', names: ['vpn'], ...publishPort('0.0.0.0') })],
  lanNetworkNames: ['lan'],
};

test.each<[string, Partial<NetworkedContainer>, object]>([
  ['a port on every interface', publishPort('0.0.0.0'), { url: 'http://nas.example:18080' }],
  ['a port on one address', publishPort('192.0.2.9'), { url: 'http://192.0.2.9:18080' }],
  ['a port on an IPv6 address', publishPort('2001:db8::9'), { url: 'http://[2001:db8::9]:18080' }],
  ["the host's network", { networkMode: 'host' }, { url: 'http://nas.example:8080' }],
  ["another container's network", { networkMode: 'container:b2' }, { url: 'http://nas.example:18080' }],
  ['a macvlan network', { addressesByNetwork: { lan: '192.0.2.50' } }, { url: 'http://192.0.2.50:8080' }],
  ['a port on loopback', publishPort('127.0.0.1'), { addressProblem: 'loopbackOnly' }],
  ['no published port', {}, { addressProblem: 'noPublishedPort' }],
  ['no running process', { isRunning: false }, { addressProblem: 'stopped' }],
])('resolves the address of a container with %s', (_description, overrides, expectedAddress) => {
  const container = createContainer(overrides);

  expect(
    findServiceAddress({ container, topology: TOPOLOGY, serviceHost: 'nas.example', containerPort: 8080 }),
  ).toEqual(expectedAddress);
});

test('prefers the binding on serviceHost to one on another interface', () => {
  const publishedPorts = ['198.51.100.7', '192.0.2.9'].flatMap((address) => publishPort(address).publishedPorts);
  const container = createContainer({ publishedPorts });

  const { url } = findServiceAddress({ container, topology: TOPOLOGY, serviceHost: '192.0.2.9', containerPort: 8080 });

  expect(url).toBe('http://192.0.2.9:18080');
});
