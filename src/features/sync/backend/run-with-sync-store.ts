import type { SyncStore } from '@media-control/services/model/sync-store';
import { createWebDavStore, type WebDavStore } from '@media-control/services/sync/webdav';
import { invariant } from 'es-toolkit/util/invariant';

import type { Runtime } from '@/connections/runtime';
import { createServiceHttpClient } from '@/connections/service-http-client';
import { runWithTemporaryConnection } from '@/connections/temporary-connection';
import { findService } from '@/database/repositories/service-repository';
import type { Platform } from '@/platform/platform';

import type { SyncBackend, WebDavBackend } from '../engine/sync-configuration';
import { SyncError } from '../sync-error';

type StoreWork<Result> = (store: SyncStore) => Promise<Result>;

export function openWebDavStore(platform: Platform, { address, username, password }: WebDavBackend): WebDavStore {
  return createWebDavStore(createServiceHttpClient({ platform, address, secrets: {} }), { username, password });
}

async function runWithCompanionStore<Result>(
  runtime: Runtime,
  serviceId: string,
  work: StoreWork<Result>,
): Promise<Result> {
  const service = await findService(runtime.database, serviceId);
  if (!service) {
    throw new SyncError('companionMissing', `Service ${serviceId} does not exist`);
  }
  return runWithTemporaryConnection(runtime, service, ({ syncStore }) => {
    invariant(syncStore, `Service ${serviceId} lacks capability syncStore`);
    return work(syncStore);
  });
}

export function runWithSyncStore<Result>(
  runtime: Runtime,
  backend: SyncBackend,
  work: StoreWork<Result>,
): Promise<Result> {
  return backend.type === 'webdav'
    ? work(openWebDavStore(runtime.platform, backend))
    : runWithCompanionStore(runtime, backend.serviceId, work);
}
