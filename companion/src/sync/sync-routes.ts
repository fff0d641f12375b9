import { API_PATHS } from '@media-control/companion-protocol/paths';
import { MAX_BLOB_SIZE_BYTES } from '@media-control/services/model/sync-store';
import { Hono } from 'hono';

import type { Database } from '../database/database';
import { ApiError } from '../http/api-error';
import type { DeviceEnv } from '../http/app-env';
import { requirePermission } from '../http/authorisation';
import { limitBodySize } from '../http/request-input';
import { readSyncBlob, writeSyncBlob } from './sync-blob';

/** The companion has no key, so it treats the blob as opaque text. */
export function createSyncRoutes({ database }: { database: Database }): Hono<DeviceEnv> {
  const routes = new Hono<DeviceEnv>();

  routes.get(API_PATHS.syncBlob, requirePermission('sync'), async (context) => {
    const blob = await readSyncBlob(database);
    if (!blob) {
      throw new ApiError('notFound', 'No blob has been stored');
    }
    return context.text(blob.text, 200, { etag: blob.etag });
  });

  routes.put(API_PATHS.syncBlob, requirePermission('sync'), limitBodySize(MAX_BLOB_SIZE_BYTES), async (context) => {
    const expectedEtag = context.req.header('if-match');
    if (expectedEtag === undefined && context.req.header('if-none-match') !== '*') {
      throw new ApiError('invalidRequest', 'The request needs the header If-Match or "If-None-Match: *"');
    }
    if (!(await writeSyncBlob(database, await context.req.text(), expectedEtag))) {
      throw new ApiError('preconditionFailed', 'Another device has written the blob');
    }
    return context.body(null, 204);
  });

  return routes;
}
