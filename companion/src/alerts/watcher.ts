import type { WatchedService } from '@media-control/companion-protocol/alert-relay';
import { checkService, INITIAL_WATCH_STATE, type WatchState } from '@media-control/services/alerts/check-service';
import { createHttpClient } from '@media-control/services/http/http-client';
import { createMemorySessionStore } from '@media-control/services/http/session';
import type { Adapter } from '@media-control/services/model/service-definition';
import { getServiceDefinition, isServiceType } from '@media-control/services/registry';
import { invariant } from 'es-toolkit/util/invariant';
import type { Logger } from 'pino';

import packageManifest from '../../package.json';
import type { Database } from '../database/database';
import { getErrorMessage } from '../error-message';
import type { AlertLog } from './alert-log';
import { deleteRefusal, hasRefusal, isRefusal, saveRefusal } from './refusals';
import type { CreateTransports } from './service-transports';
import { listSubscriptions, saveWatchStates, type StoredSubscription } from './subscriptions';

const DEVICE = { id: 'media-control-companion', name: 'Companion', appVersion: packageManifest.version };

interface WatcherOptions {
  database: Database;
  logger: Logger;
  alertLog: AlertLog;
  createTransports: CreateTransports;
}

export interface Watcher {
  /** Signs in with the credentials that a device has just sent, also when earlier ones were refused. */
  testService(deviceId: string, service: WatchedService): Promise<boolean>;
  checkSubscriptions(): Promise<void>;
}

function createAdapter(service: WatchedService, createTransports: CreateTransports): Adapter {
  const { id, type, url, fingerprint, credentials, proxyHeaders } = service;
  invariant(isServiceType(type), `Unknown service type ${type}`);
  return getServiceDefinition(type).createAdapter({
    serviceId: id,
    credentials,
    device: DEVICE,
    sessionStore: createMemorySessionStore(),
    http: createHttpClient({ ...createTransports(fingerprint), baseUrl: url, proxyHeaders }),
    createPublicHttpClient: (baseUrl) => createHttpClient({ ...createTransports(), baseUrl }),
  });
}

function getAdapterKey(deviceId: string, service: WatchedService): string {
  return `${deviceId}:${service.id}`;
}

export function createWatcher({ database, logger, alertLog, createTransports }: WatcherOptions): Watcher {
  // An adapter is kept for its login session.
  const adaptersByKey = new Map<string, Adapter>();

  /** Resolves to undefined when the service fails. */
  async function runWithAdapter<Result>(
    deviceId: string,
    service: WatchedService,
    work: (adapter: Adapter) => Promise<Result>,
  ): Promise<Result | undefined> {
    // Servers ban an address that repeats a refused credential.
    if (await hasRefusal(database, deviceId, service.id)) {
      return undefined;
    }
    const key = getAdapterKey(deviceId, service);
    let adapter = adaptersByKey.get(key);
    try {
      adapter ??= createAdapter(service, createTransports);
      adaptersByKey.set(key, adapter);
      return await work(adapter);
    } catch (error) {
      // The device may have sent a new credential meanwhile, which has its own adapter.
      if (isRefusal(error, service) && adaptersByKey.get(key) === adapter) {
        await saveRefusal(database, deviceId, service.id);
      }
      logger.warn({ deviceId, serviceType: service.type, reason: getErrorMessage(error) }, 'Service check failed');
      return undefined;
    } finally {
      adapter?.closeSockets?.();
    }
  }

  async function checkWatchedService(
    { deviceId, subscription: { events, thresholds }, watchStates }: StoredSubscription,
    service: WatchedService,
  ): Promise<[serviceId: string, state: WatchState]> {
    const state = watchStates[service.id] ?? INITIAL_WATCH_STATE;
    const result = await runWithAdapter(deviceId, service, (adapter) =>
      checkService(adapter, {
        serviceId: service.id,
        events,
        thresholds,
        state,
        observer: 'companion',
        nowMs: Date.now(),
      }),
    );
    for (const alert of result?.alerts ?? []) {
      await alertLog.appendAlert(deviceId, alert);
    }
    return [service.id, result?.state ?? state];
  }

  async function checkSubscription(stored: StoredSubscription): Promise<void> {
    const entries = await Promise.all(
      stored.subscription.services.map((service) => checkWatchedService(stored, service)),
    );
    await saveWatchStates(database, stored.deviceId, Object.fromEntries(entries));
  }

  function deleteUnusedAdapters(subscriptions: StoredSubscription[]): void {
    const usedKeys = subscriptions.flatMap(({ deviceId, subscription }) =>
      subscription.services.map((service) => getAdapterKey(deviceId, service)),
    );
    [...adaptersByKey.keys()].filter((key) => !usedKeys.includes(key)).forEach((key) => adaptersByKey.delete(key));
  }

  return {
    async testService(deviceId, service) {
      adaptersByKey.delete(getAdapterKey(deviceId, service));
      await deleteRefusal(database, deviceId, service.id);
      return (await runWithAdapter(deviceId, service, (adapter) => adapter.testConnection())) !== undefined;
    },
    async checkSubscriptions() {
      const subscriptions = await listSubscriptions(database);
      deleteUnusedAdapters(subscriptions);
      await Promise.all(subscriptions.map(checkSubscription));
    },
  };
}
