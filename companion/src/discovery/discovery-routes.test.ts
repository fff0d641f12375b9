import { discoverySchema } from '@media-control/companion-protocol/discovery';
import { API_PATHS } from '@media-control/companion-protocol/paths';
import type { Permission } from '@media-control/companion-protocol/permissions';

import { addContainer, type ContainerOptions } from '@dev/fake-services/docker/engine-state';
import { writeContainerFile } from '@dev/fake-services/docker/volumes';
import { RADARR } from '@dev/fake-services/radarr/radarr-product';
import { SEERR_API_KEY } from '@dev/fake-services/seerr/auth-routes';
import { SONARR } from '@dev/fake-services/sonarr/sonarr-product';
import { type CompanionFixture, createCompanionFixture } from '@test/companion/in-process-fixture';

// It also reads as a number in exponent notation.
const API_KEY = '0123456789e12';

let fixture: CompanionFixture;

beforeEach(async () => {
  fixture = await createCompanionFixture({ serviceHost: 'nas.example' });
});

async function listServices(permissions?: Permission[]) {
  const { http } = await fixture.addDevice(permissions);
  return (await http.requestJson(discoverySchema, { path: API_PATHS.services })).services;
}

function replaceContainers(options: Partial<ContainerOptions>) {
  fixture.engineState.containers = [];
  return addContainer(fixture.engineState, { name: 'service', hostConfig: { NetworkMode: 'host' }, ...options });
}

test('lists the recognised containers with their addresses and keys', async () => {
  expect((await listServices()).map(({ type, url, apiKey }) => [type, url, apiKey])).toEqual([
    ['jellyfin', 'http://jellyfin.test', undefined],
    ['qbittorrent', 'http://qbittorrent.test', undefined],
    ['radarr', 'http://radarr.test', RADARR.apiKey],
    ['seerr', 'http://seerr.test', SEERR_API_KEY],
    ['sonarr', 'http://sonarr.test', SONARR.apiKey],
  ]);
});

test('gives no key to a device without the permission apiKeys', async () => {
  const services = await listServices(['discovery']);

  expect(services).toHaveLength(5);
  expect(services.filter((service) => 'apiKey' in service)).toEqual([]);
});

test.each([
  {
    image: 'ghcr.io/hotio/prowlarr:release',
    path: '/config/config.xml',
    text: `<Config><Port>9700</Port><ApiKey>${API_KEY}</ApiKey><UrlBase>prowlarr</UrlBase></Config>`,
    expectedUrl: 'http://nas.example:9700/prowlarr',
  },
  {
    image: 'binhex/arch-lidarr',
    path: '/config/config.xml',
    text: `<?xml version="1.0"?><Config><ApiKey>${API_KEY}</ApiKey><UrlBase /></Config>`,
    expectedUrl: 'http://nas.example:8686',
  },
  {
    image: 'linuxserver/jackett',
    path: '/config/Jackett/ServerConfig.json',
    text: JSON.stringify({ Port: 9117, APIKey: API_KEY, BasePathOverride: null }),
    expectedUrl: 'http://nas.example:9117',
  },
  {
    image: 'linuxserver/bazarr',
    path: '/config/config/config.yaml',
    text: `---\nauth:\n  apikey: ${API_KEY}\ngeneral:\n  base_url: ''\n  port: 6767\nradarr:\n  apikey: other\n`,
    expectedUrl: 'http://nas.example:6767',
  },
  {
    image: 'lscr.io/linuxserver/sabnzbd@sha256:0a1b',
    path: '/config/sabnzbd.ini',
    text: `__version__ = 19\n[misc]\nport = 8080\napi_key = ${API_KEY}\nurl_base = /sabnzbd\n[servers]\n[[news.example]]\nport = 563\n`,
    expectedUrl: 'http://nas.example:8080/sabnzbd',
  },
  {
    image: 'linuxserver/overseerr',
    path: '/config/settings.json',
    text: JSON.stringify({ main: { apiKey: API_KEY } }),
    expectedUrl: 'http://nas.example:5055',
  },
  {
    image: 'tautulli/tautulli',
    path: '/config/config.ini',
    text: `[General]\napi_key = ${API_KEY}\nhttp_port = 8181\nhttp_root = ""\n`,
    expectedUrl: 'http://nas.example:8181',
  },
])('reads the settings of $image', async ({ image, path, text, expectedUrl }) => {
  writeContainerFile(fixture.engineState, replaceContainers({ image }), path, text);

  expect(await listServices()).toMatchObject([{ url: expectedUrl, apiKey: API_KEY }]);
});

test('prefers an environment variable to the settings file', async () => {
  const config = {
    Image: 'linuxserver/sonarr',
    Tty: false,
    Labels: {},
    Env: ['Sonarr__Auth__ApiKey=from-environment'],
  };
  writeContainerFile(
    fixture.engineState,
    replaceContainers({ config }),
    '/config/config.xml',
    '<Config><ApiKey>from-file</ApiKey></Config>',
  );

  expect(await listServices()).toMatchObject([{ apiKey: 'from-environment' }]);
});

test('lists a service whose settings file is damaged', async () => {
  writeContainerFile(
    fixture.engineState,
    replaceContainers({ image: 'seerr/seerr' }),
    '/app/config/settings.json',
    '{"ma',
  );

  expect(await listServices()).toMatchObject([{ type: 'seerr', url: 'http://nas.example:5055' }]);
});

test("ignores an image whose name only contains a service's name", async () => {
  replaceContainers({ image: 'radarr/radarr-exporter' });

  expect(await listServices()).toEqual([]);
});
