import type { AlertOf } from '@media-control/companion-protocol/alerts';
import { listAlbumEntries, type ScheduledRelease } from '@media-control/services/model/calendar';
import type { DateRange } from '@media-control/services/model/library-manager';
import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';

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
import { planDigests, type ReleaseDay } from './plan-digests';

/** Digests keep firing for this long when the app does not run. */
const SCHEDULED_DAY_COUNT = 14;

function fetchCalendar(runtime: Runtime, service: Service, range: DateRange): Promise<ScheduledRelease[]> {
  const serviceId = service.id;
  return hasCapability(service, 'musicManager')
    ? readFromService(runtime, { serviceId, capability: 'musicManager' }, async (manager) =>
        listAlbumEntries(await manager.listScheduledAlbums(range)),
      )
    : readFromService(runtime, { serviceId, capability: 'libraryManager' }, (manager) =>
        manager.listCalendarEntries(range),
      );
}

/** When a manager does not answer, `storedDigests` are kept, and no other day is reported as having no release. */
async function fetchReleaseDays(
  { runtime, services }: AlertContext,
  storedDigests: AlertOf<'digest'>[],
): Promise<ReleaseDay[]> {
  const managers = services.filter(
    (service) => hasCapability(service, 'libraryManager') || hasCapability(service, 'musicManager'),
  );
  if (managers.length === 0) {
    return [];
  }

  const start = Date.now();
  const end = addDays(start, SCHEDULED_DAY_COUNT);
  const range = { startDate: toCalendarDate(start), endDate: toCalendarDate(end) };
  const results = await Promise.allSettled(managers.map((service) => fetchCalendar(runtime, service, range)));

  const entries = mergeCalendarEntries(results.map((result) => (result.status === 'fulfilled' ? result.value : [])));
  const baseDays = results.some(({ status }) => status === 'rejected')
    ? storedDigests.map(({ occurredAtMs, releaseNames }) => ({ date: toCalendarDate(occurredAtMs), releaseNames }))
    : eachDayOfInterval({ start, end }).map((day) => ({ date: toCalendarDate(day), releaseNames: [] }));
  return [...entries.map((entry) => ({ date: getEntryDate(entry), releaseNames: [getEntryName(entry)] })), ...baseDays];
}

/** Replaces the scheduled digests. Does nothing once `signal` has aborted, because `context` is then out of date. */
export async function scheduleDigests(context: AlertContext, signal?: AbortSignal): Promise<void> {
  const { database, platform, queryClient } = context.runtime;
  const { profileId, transport, isDigestEnabled, digestTime } = context.preferences;
  const storedDigests = (await listAlerts(database, profileId))
    .map(({ alert }) => alert)
    .filter((alert) => alert.event === 'digest');
  const days = isDigestEnabled && transport !== 'off' ? await fetchReleaseDays(context, storedDigests) : [];
  const isPermitted = (await platform.notifications.getPermission()) === 'granted';
  if (signal?.aborted) {
    return;
  }

  const nowMs = Date.now();
  const firedIds = storedDigests.filter(({ occurredAtMs }) => occurredAtMs <= nowMs).map(({ id }) => id);
  const digests = planDigests({ days, digestTime, firedIds, nowMs });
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
