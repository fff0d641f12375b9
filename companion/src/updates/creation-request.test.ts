import { createContainerInspection, SHORT_CONTAINER_ID } from '@test/companion/inspection-factory';

import { imageInspectionSchema } from '../docker/inspection';
import { buildCreationRequest } from './creation-request';

const IMAGE_DEFAULTS = {
  Env: ['VERSION=1'],
  Labels: { version: '1' },
  Cmd: ['serve'],
  Entrypoint: ['/init'],
  WorkingDir: '/app',
  User: 'app',
  Healthcheck: { Test: ['CMD', 'check'] },
  Volumes: { '/config': {} },
  ExposedPorts: { '80/tcp': {} },
};

function buildRequest(config: object, otherFields: object = {}) {
  const container = createContainerInspection({ Config: { ...IMAGE_DEFAULTS, ...config }, ...otherFields });
  return buildCreationRequest(container, imageInspectionSchema.parse({ Id: 'sha256:0a1b', Config: IMAGE_DEFAULTS }));
}

test("leaves out every value that equals the old image's default", () => {
  expect(buildRequest({})).toEqual({
    Image: 'example/web',
    Env: [],
    Labels: {},
    Volumes: {},
    ExposedPorts: {},
    HostConfig: expect.anything(),
  });
});

test.each([
  { User: '1000' },
  { Cmd: ['migrate'] },
  { Labels: { version: 'mine' } },
  { Hostname: 'media' },
  { StopTimeout: 60 },
])("keeps the owner's %j", (config) => {
  expect(buildRequest(config)).toMatchObject(config);
});

test('keeps the command when the entrypoint is overridden', () => {
  expect(buildRequest({ Entrypoint: ['/debug'] })).toMatchObject({ Entrypoint: ['/debug'], Cmd: ['serve'] });
});

test('keeps a cleared entrypoint cleared', () => {
  expect(buildRequest({ Entrypoint: null }).Entrypoint).toEqual(['']);
});

test("keeps an image's exposed port that has a binding", () => {
  const request = buildRequest({}, { HostConfig: { PortBindings: { '80/tcp': [{ HostPort: '8080' }] } } });

  expect(request.ExposedPorts).toEqual({ '80/tcp': {} });
});

test.each([
  [SHORT_CONTAINER_ID, 'bridge'],
  ['vpn', 'container:vpn'],
])('clears the host name %s in network mode %s', (Hostname, NetworkMode) => {
  expect(buildRequest({ Hostname }, { HostConfig: { NetworkMode } }).Hostname).toBeUndefined();
});

test('copies host settings that it does not know', () => {
  const HostConfig = { Devices: [{ PathOnHost: '/dev/dri' }] };

  expect(buildRequest({}, { HostConfig })).toMatchObject({ HostConfig });
});

test('does not mount a volume twice in a second update', () => {
  const mount = { Type: 'volume', Source: 'generated-name', Target: '/config' };

  const request = buildRequest(
    {},
    { HostConfig: { Mounts: [mount] }, Mounts: [{ Type: 'volume', Name: 'generated-name', Destination: '/config' }] },
  );

  expect(request).toMatchObject({ HostConfig: { Mounts: [mount] } });
});
