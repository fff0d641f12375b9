import type { AlertSubscription } from '@media-control/companion-protocol/alert-relay';
import { getSummaryKey, type RelayAlert } from '@media-control/companion-protocol/alerts';
import { publishAlert } from '@media-control/services/alerts/ntfy';
import type { HttpTransport } from '@media-control/services/http/http-transport';
import { hasErrorKind, toServiceError } from '@media-control/services/http/service-error';
import { eq } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import type { Logger } from 'pino';

import type { Database } from '../database/database';
import { alerts, alertSubscriptions } from '../database/schema';
import { getErrorMessage } from '../error-message';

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

/** Resolves to false when the alert is to be sent again later. */
async function forwardAlert(
  { logger, transport }: ForwardingOptions,
  ntfy: NonNullable<AlertSubscription['ntfy']>,
  alert: RelayAlert,
): Promise<boolean> {
  const body = compact([ntfy.summaries[getSummaryKey(alert)], formatDetail(alert)]).join(' · ');
  try {
    await publishAlert(transport, ntfy, { alert, text: { title: alert.title, body } });
    return true;
  } catch (error) {
    logger.warn({ reason: getErrorMessage(error) }, 'Forwarding to ntfy failed');
    return !isTemporaryFailure(error);
  }
}

/** Publishes the pending alerts in order. Those of a device whose ntfy server is down stay pending. */
export async function forwardPendingAlerts(options: ForwardingOptions, signal: AbortSignal): Promise<void> {
  const { database } = options;
  const { cursor, deviceId, alert } = alerts;
  const rows = await database
    .select({ cursor, deviceId, alert, subscription: alertSubscriptions.subscription })
    .from(alerts)
    .leftJoin(alertSubscriptions, eq(alertSubscriptions.deviceId, deviceId))
    .where(eq(alerts.needsForwarding, true))
    .orderBy(cursor);
  const blockedDeviceIds = new Set<string>();

  for (const row of rows) {
    if (signal.aborted || blockedDeviceIds.has(row.deviceId)) {
      continue;
    }
    const ntfy = row.subscription?.ntfy;
    if (ntfy && !(await forwardAlert(options, ntfy, row.alert))) {
      blockedDeviceIds.add(row.deviceId);
    } else {
      await database.update(alerts).set({ needsForwarding: false }).where(eq(cursor, row.cursor));
    }
  }
}
