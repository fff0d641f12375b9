import { Hono } from 'hono';

import { FREE_SPACE_BYTES } from '../state/library';
import { TORRENT_CATEGORIES } from '../state/torrents';
import { DOWNLOAD_CLIENT_NAME } from './activity-resources';
import type { ServarrProduct } from './servarr-product';

export function createDiagnosticRoutes({ appName, mediaType }: ServarrProduct): Hono {
  const routes = new Hono();

  routes.get('/health', (context) =>
    context.json([
      {
        source: 'UpdateCheck',
        type: 'warning',
        message: 'New update is available',
        wikiUrl: `https://wiki.servarr.com/${appName.toLowerCase()}/system#new-update-is-available`,
      },
    ]),
  );

  routes.get('/diskspace', (context) =>
    context.json([{ path: '/data', label: '', freeSpace: FREE_SPACE_BYTES, totalSpace: 4 * FREE_SPACE_BYTES }]),
  );

  routes.get('/downloadclient', (context) =>
    context.json([
      {
        id: 1,
        name: DOWNLOAD_CLIENT_NAME,
        enable: true,
        protocol: 'torrent',
        priority: 1,
        implementation: 'QBittorrent',
        implementationName: 'qBittorrent',
        configContract: 'QBittorrentSettings',
        tags: [],
        fields: [
          { order: 0, name: 'host', value: 'qbittorrent' },
          { order: 1, name: 'port', value: 8080 },
          { order: 2, name: 'password', value: '********' },
          { order: 3, name: `${mediaType}Category`, value: TORRENT_CATEGORIES[mediaType] },
          { order: 4, name: `${mediaType}ImportedCategory` },
        ],
      },
    ]),
  );

  return routes;
}
