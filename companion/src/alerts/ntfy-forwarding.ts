import { getSummaryKey, type RelayAlert } from '@media-control/companion-protocol/alerts';
import { publishAlert } from '@media-control/services/alerts/ntfy';
import type { HttpTransport } from '@media-control/services/http/http-transport';
import { hasErrorKind, toServiceError } from '@media-control/services/http/service-error';
import { eq } from 'drizzle-orm';
import { compact } from 'es-toolkit/array/compact';
import type { Logger } from 'pino';

import type { Database } from '../database/database';
import { alerts } from '../database/schema';
import { getErrorMessage } from '../error-message';
import { findSubscription, saveSubscription } from './subscriptions';

interface ForwardingOptions {
  database: Database;
  logger: Logger;
  transport: HttpTransport;
}

/** Has no words, because the companion has no translations. */
function formatDetail(alert: RelayAlert): string | undefined {
  switch (alert.event) {
    case 'test':
      return undefined;
    case 'request':
      return alert.requestedBy;
    case 'threshold':
      return `${alert.value} ${alert.metric === 'temperature' ? '°C' : '%'}`;
    default: {
      const [first, second] = alert.episodes;
      return first && (second ? `S${first.seasonNumber}` : `S${first.seasonNumber} E${first.episodeNumber}`);
    }
  }
}

function isTemporaryFailure(error: unknown): boolean {
  return (
    hasErrorKind(error, 'unreachable', 'timeout', 'rateLimited') || (toServiceError(error).details.status ?? 0) >= 500
  );
}

/** ntfy blocks an address after repeated refusals, so forwarding stops until the device sends its settings again. */
async function deleteRefusedTarget(database: Database, deviceId: string, refusedToken?: string): Promise<void> {
  const subscription = await findSubscription(database, deviceId);
  if (subscription && subscription.ntfy?.token === refusedToken) {
    await saveSubscription(database, deviceId, { ...subscription, ntfy: undefined });
  }
}

/** Resolves to false when the alert is to be sent again later. */
async function forwardAlert(
  { database, logger, transport }: ForwardingOptions,
  deviceId: string,
  alert: RelayAlert,
): Promise<boolean> {
  const ntfy = (await findSubscription(database, deviceId))?.ntfy;
  if (!ntfy) {
    return true;
  }
  const body = compact([ntfy.summaries[getSummaryKey(alert)], formatDetail(alert)]).join(' · ');
  try {
    await publishAlert(transport, ntfy, { alert, text: { title: alert.title, body } });
    return true;
  } catch (error) {
    logger.warn({ reason: getErrorMessage(error) }, 'Forwarding to ntfy failed');
    if (toServiceError(error).details.status === 401) {
      await deleteRefusedTarget(database, deviceId, ntfy.token);
    }
    return !isTemporaryFailure(error);
  }
}

/** Publishes the pending alerts in order. Those of a device whose ntfy server is down stay pending. */
export async function forwardPendingAlerts(options: ForwardingOptions, signal: AbortSignal): Promise<void> {
  const { database } = options;
  const { cursor, deviceId, alert } = alerts;
  const rows = await database
    .select({ cursor, deviceId, alert })
    .from(alerts)
    .where(eq(alerts.needsForwarding, true))
    .orderBy(cursor);
  const blockedDeviceIds = new Set<string>();

  for (const row of rows) {
    if (signal.aborted || blockedDeviceIds.has(row.deviceId)) {
      continue;
    }
    if (await forwardAlert(options, row.deviceId, row.alert)) {
      await database.update(alerts).set({ needsForwarding: false }).where(eq(cursor, row.cursor));
    } else {
      blockedDeviceIds.add(row.deviceId);
    }
  }
}
