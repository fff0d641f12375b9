import type { AlertEvent, AlertOf, Thresholds } from '@media-control/companion-protocol/alerts';
import { millisecondsInDay } from 'date-fns/constants';

import { mapConcurrently } from '../http/map-concurrently';
import type { Capabilities, CapabilityName } from '../model/capabilities';
import type { DownloadTracker } from '../model/library-manager';
import type { MediaRequest, RequestManager } from '../model/request-manager';
import { createDownloadAlert, createRequestAlert, listQueueFailures } from '../rules/alerts/media-alerts';
import { evaluateThresholds, listReadings, type Reading } from '../rules/alerts/thresholds';

export const CHECK_INTERVAL_MS = 60_000;

export const WATCHED_CAPABILITIES: CapabilityName[] = [
  'downloadTracker',
  'requestManager',
  'hostMonitor',
  'storageHost',
];

/** Successive checks overlap by this much, because the service's clock can be behind. */
const CLOCK_SKEW_MS = 5 * 60_000;
const INITIAL_REQUEST_LIMIT = 20;
const MAX_CONCURRENT_TITLE_READS = 5;

/** What one check of a service passes to the next. */
export interface WatchState {
  /** Absent before the first check. */
  checkedAtMs?: number;
  seenAlertIds: string[];
  exceededKeys: string[];
}

export const INITIAL_WATCH_STATE: WatchState = { seenAlertIds: [], exceededKeys: [] };

export interface CheckOptions {
  serviceId: string;
  events: AlertEvent[];
  thresholds: Thresholds;
  observer: AlertOf<'threshold'>['observer'];
  state: WatchState;
  nowMs: number;
}

type EventAlert = AlertOf<AlertEvent>;

function getSinceMs({ state, nowMs }: CheckOptions): number {
  return Math.max((state.checkedAtMs ?? nowMs) - CLOCK_SKEW_MS, nowMs - millisecondsInDay);
}

async function listDownloadAlerts(manager: DownloadTracker, options: CheckOptions): Promise<EventAlert[]> {
  const { serviceId, events, nowMs } = options;
  const needsQueue = events.includes('failure');
  const needsHistory = needsQueue || events.includes('import');
  const [outcomes = [], queueItems] = await Promise.all([
    needsHistory ? manager.listDownloadOutcomes?.({ sinceMs: getSinceMs(options) }) : [],
    needsQueue ? manager.listQueueItems() : [],
  ]);
  return [...outcomes, ...listQueueFailures(queueItems, nowMs)]
    .map((outcome) => createDownloadAlert(serviceId, outcome))
    .filter(({ event }) => events.includes(event));
}

/**
 * The list has no time filter, so `limit` doubles until the list reaches an older request or stops growing.
 * A list that is shorter than `limit` may continue, because an adapter drops malformed rows.
 */
async function listRequestsSince(
  manager: RequestManager,
  sinceMs: number,
  limit = INITIAL_REQUEST_LIMIT,
  previousCount = 0,
): Promise<MediaRequest[]> {
  const requests = await manager.listRequests({ limit });
  const newRequests = requests.filter(({ createdAtMs }) => createdAtMs >= sinceMs);
  const isComplete = newRequests.length < requests.length || requests.length <= previousCount;
  return isComplete ? newRequests : listRequestsSince(manager, sinceMs, limit * 2, requests.length);
}

async function listRequestAlerts(manager: RequestManager, options: CheckOptions): Promise<EventAlert[]> {
  async function fetchRequestAlert(request: MediaRequest): Promise<EventAlert> {
    const { name } = await manager.getTitle({ mediaType: request.mediaType, tmdbId: request.tmdbId });
    return createRequestAlert(request, name);
  }

  const requests = options.events.includes('request') ? await listRequestsSince(manager, getSinceMs(options)) : [];
  return mapConcurrently(requests, fetchRequestAlert, MAX_CONCURRENT_TITLE_READS);
}

async function fetchReadings({ hostMonitor, storageHost }: Partial<Capabilities>): Promise<Reading[]> {
  const [hosts = [], pools = []] = await Promise.all([hostMonitor?.listHosts(), storageHost?.listPools()]);
  return listReadings(hosts, pools);
}

/** Returns what happened since the check that produced `options.state`. The first check reports only thresholds. */
export async function checkService(
  adapter: Partial<Capabilities>,
  options: CheckOptions,
): Promise<{ alerts: EventAlert[]; state: WatchState }> {
  const { serviceId, events, thresholds, observer, state, nowMs } = options;
  const [downloadAlerts, requestAlerts, readings] = await Promise.all([
    adapter.downloadTracker ? listDownloadAlerts(adapter.downloadTracker, options) : [],
    adapter.requestManager ? listRequestAlerts(adapter.requestManager, options) : [],
    events.includes('threshold') ? fetchReadings(adapter) : [],
  ]);

  const mediaAlerts = [...downloadAlerts, ...requestAlerts];
  const isFirstCheck = state.checkedAtMs === undefined;
  const newMediaAlerts = isFirstCheck ? [] : mediaAlerts.filter(({ id }) => !state.seenAlertIds.includes(id));
  const { crossedReadings, exceededKeys } = evaluateThresholds(readings, thresholds, state.exceededKeys);
  const thresholdAlerts = crossedReadings.map((reading): EventAlert => ({
    ...reading,
    id: `threshold:${serviceId}:${reading.readingKey}:${nowMs}`,
    event: 'threshold',
    serviceId,
    observer,
    occurredAtMs: nowMs,
  }));

  return {
    alerts: [...newMediaAlerts, ...thresholdAlerts],
    state: { checkedAtMs: nowMs, seenAlertIds: mediaAlerts.map(({ id }) => id), exceededKeys },
  };
}
