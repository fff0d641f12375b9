import type { AlertOf } from '@media-control/companion-protocol/alerts';
import { listAlbumEntries, type ScheduledRelease } from '@media-control/services/model/calendar';
import type { DateRange } from '@media-control/services/model/library-manager';
import { addDays } from 'date-fns';

import { readFromService } from '@/connections/call-service';
import type { Runtime } from '@/connections/runtime';
import { hasCapability } from '@/connections/use-services';
import { addAlerts, deleteScheduledDigests, listAlerts } from '@/database/repositories/alert-repository';
import type { Service } from '@/database/schema/services';
import { toCalendarDate } from '@/features/calendar/dates';
import { getEntryDate, getEntryName, mergeCalendarEntries } from '@/features/calendar/entries/merge-entries';

import type { AlertContext } from '../delivery/alert-context';
import { createNotification } from '../describe-alert';
import { ALERT_QUERY_KEYS } from '../query-keys';
import { type DatedRelease, planDigests } from './plan-digests';

/** Digests keep firing for this long when the app does not run. */
const SCHEDULED_DAY_COUNT = 14;

async function fetchCalendar(runtime: Runtime, service: Service, range: DateRange): Promise<ScheduledRelease[]> {
  const serviceId = service.id;
  if (hasCapability(service, 'libraryManager')) {
    return readFromService(runtime, { serviceId, capability: 'libraryManager' }, (manager) =>
      manager.listCalendarEntries(range),
    );
  }
  if (hasCapability(service, 'musicManager')) {
    return readFromService(runtime, { serviceId, capability: 'musicManager' }, async (manager) =>
      listAlbumEntries(await manager.listScheduledAlbums(range)),
    );
  }
  return [];
}

/** When a manager does not answer, the releases of `storedDigests` are kept. */
async function fetchReleases(
  { runtime, services }: AlertContext,
  storedDigests: AlertOf<'digest'>[],
): Promise<DatedRelease[]> {
  const nowMs = Date.now();
  const range = { startDate: toCalendarDate(nowMs), endDate: toCalendarDate(addDays(nowMs, SCHEDULED_DAY_COUNT)) };
  const results = await Promise.allSettled(services.map((service) => fetchCalendar(runtime, service, range)));

  const entries = mergeCalendarEntries(results.map((result) => (result.status === 'fulfilled' ? result.value : [])));
  const keptDigests = results.some(({ status }) => status === 'rejected') ? storedDigests : [];
  return [
    ...entries.map((entry) => ({ date: getEntryDate(entry), name: getEntryName(entry) })),
    ...keptDigests.flatMap(({ occurredAtMs, releaseNames }) =>
      releaseNames.map((name) => ({ date: toCalendarDate(occurredAtMs), name })),
    ),
  ];
}

/** Replaces the scheduled digests. Does nothing once `signal` has aborted, because `context` is then out of date. */
export async function scheduleDigests(context: AlertContext, signal?: AbortSignal): Promise<void> {
  const { database, platform, queryClient } = context.runtime;
  const { profileId, transport, isDigestEnabled, digestTime } = context.preferences;
  const storedDigests = (await listAlerts(database, profileId))
    .map(({ alert }) => alert)
    .filter((alert) => alert.event === 'digest');
  const releases = isDigestEnabled && transport !== 'off' ? await fetchReleases(context, storedDigests) : [];
  const isPermitted = (await platform.notifications.getPermission()) === 'granted';
  if (signal?.aborted) {
    return;
  }

  const nowMs = Date.now();
  const firedIds = storedDigests.filter(({ occurredAtMs }) => occurredAtMs <= nowMs).map(({ id }) => id);
  const digests = planDigests({ releases, digestTime, firedIds, nowMs });
  await database.runTransaction(async (transaction) => {
    await deleteScheduledDigests(transaction, profileId, nowMs);
    await addAlerts(transaction, profileId, digests);
  });
  void queryClient.invalidateQueries({ queryKey: ALERT_QUERY_KEYS.inbox });

  const notifications = digests.map((digest) => ({
    ...createNotification(digest, context.i18n),
    showAtMs: digest.occurredAtMs,
  }));
  await platform.notifications.replaceScheduledNotifications(isPermitted ? notifications : []);
}
