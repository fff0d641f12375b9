import type { LiveEvent } from '@media-control/companion-protocol/events';
import { reconnectWithBackoff } from '@media-control/services/http/reconnect-with-backoff';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { Logger } from 'pino';

import { coalesceCalls } from '../coalesce-calls';
import { fetchInventory } from '../containers/inventory';
import { listVolumes } from '../containers/volumes';
import type { Database } from '../database/database';
import type { Engine } from '../docker/engine';
import type { UpdateChecker } from '../updates/update-checker';
import { listRecentJobs } from '../updates/update-jobs';
import { streamEngineChanges, type Topic } from './engine-events';

// Uptimes and registries change without an event.
const REFRESH_INTERVAL_MS = 60_000;

type Listener = (event: LiveEvent) => void;

interface LiveFeedDependencies {
  database: Database;
  engine: Engine;
  logger: Logger;
  updateChecker: UpdateChecker;
}

export interface LiveFeed {
  /** Delivers the current value of each topic and then every change, until `signal` aborts. */
  addListener(listener: Listener, signal: AbortSignal): void;
  refreshTopic(topic: Topic): void;
}

/** Reads each change once for all listeners. Without a listener it has no connection to the Engine and no timer. */
export function createLiveFeed({ database, engine, logger, updateChecker }: LiveFeedDependencies): LiveFeed {
  const listeners = new Set<Listener>();
  const latestEvents = new Map<Topic, LiveEvent>();
  let stopWatching: (() => void) | undefined;

  function publishEvent(event: LiveEvent): void {
    if (listeners.size > 0 && !isEqual(event, latestEvents.get(event.type))) {
      latestEvents.set(event.type, event);
      listeners.forEach((listener) => listener(event));
    }
  }

  function createRefresher(loadEvent: () => Promise<LiveEvent>): () => Promise<void> {
    return coalesceCalls(() =>
      loadEvent()
        .then(publishEvent)
        .catch((error: unknown) => logger.warn({ err: error }, 'Live view refresh failed')),
    );
  }

  const refreshers: Record<Topic, () => Promise<void>> = {
    inventory: createRefresher(async () => ({ type: 'inventory', inventory: await fetchInventory(engine) })),
    volumes: createRefresher(async () => ({ type: 'volumes', volumes: await listVolumes(engine.api) })),
    updates: createRefresher(async () => ({ type: 'updates', updates: await updateChecker.listUpdates() })),
    updateJobs: createRefresher(async () => ({ type: 'updateJobs', jobs: await listRecentJobs(database) })),
  };

  function refreshTopic(topic: Topic): void {
    if (listeners.size > 0) {
      void refreshers[topic]();
    }
  }

  function refreshAllTopics(): void {
    Object.values(refreshers).forEach((refresh) => void refresh());
  }

  function startWatching(): () => void {
    const abortController = new AbortController();
    const { signal } = abortController;
    const refreshTimer = setInterval(refreshAllTopics, REFRESH_INTERVAL_MS);
    void reconnectWithBackoff(
      // Reading everything after each connection covers the events that were missed before it.
      () => streamEngineChanges(engine.api, { signal, onOpen: refreshAllTopics, onChange: refreshTopic }),
      signal,
      (error) => {
        logger.warn({ err: error }, 'Engine event stream failed');
        refreshTopic('inventory');
      },
    );
    return () => {
      abortController.abort();
      clearInterval(refreshTimer);
      latestEvents.clear();
    };
  }

  return {
    addListener(listener, signal) {
      listeners.add(listener);
      latestEvents.forEach((event) => listener(event));
      stopWatching ??= startWatching();
      signal.addEventListener('abort', () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          stopWatching?.();
          stopWatching = undefined;
        }
      });
    },
    refreshTopic,
  };
}
