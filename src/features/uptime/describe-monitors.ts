import type { Monitor, MonitorStatus } from '@media-control/services/model/uptime-monitor';
import { sortBy } from 'es-toolkit/array/sortBy';

import type { AttentionItem } from '@/features/command-centre/overview/attention-source';
import type { TileSummary } from '@/features/command-centre/overview/overview-tile';
import type { I18n } from '@/i18n/create-i18n';
import type { Tone } from '@/ui/theme/themes';

/** An ACME client renews long before this, so a certificate with so little time left is not being renewed. */
const CERTIFICATE_WARNING_DAYS = 7;
const STATUS_ORDER: readonly MonitorStatus[] = ['down', 'pending', 'unknown', 'up', 'maintenance'];

export const STATUS_TONES: Record<MonitorStatus, Tone> = {
  up: 'success',
  down: 'danger',
  pending: 'warning',
  maintenance: 'neutral',
  unknown: 'neutral',
};

/** Failing monitors first, then by name. */
export function sortMonitors(monitors: Monitor[]): Monitor[] {
  return sortBy(monitors, [({ status }) => STATUS_ORDER.indexOf(status), ({ name }) => name.toLowerCase()]);
}

export function listStatusTones(monitors: Monitor[]): Tone[] {
  return sortMonitors(monitors).map(({ status }) => STATUS_TONES[status]);
}

export function summariseMonitors(monitors: Monitor[], { formatMessage, formatNumber }: I18n): TileSummary {
  const downCount = monitors.filter(({ status }) => status === 'down').length;
  return {
    value: formatNumber(monitors.filter(({ status }) => status === 'up').length),
    unit: formatMessage('uptime.ofTotalUp', { count: monitors.length }),
    detail: downCount > 0 ? formatMessage('uptime.downCount', { count: downCount }) : undefined,
    meter: { segments: listStatusTones(monitors) },
  };
}

export function describeCertificateExpiry(
  { certificateDaysRemaining: count }: Monitor,
  { formatMessage }: I18n,
): string | undefined {
  if (count === undefined || count > CERTIFICATE_WARNING_DAYS) {
    return undefined;
  }
  return count < 0 ? formatMessage('uptime.certificateExpired') : formatMessage('uptime.certificateExpiry', { count });
}

export function listAttentionItems(monitors: Monitor[], i18n: I18n): AttentionItem[] {
  return monitors.flatMap((monitor): AttentionItem[] => {
    const { id, name, status, host } = monitor;
    if (status === 'down') {
      return [{ id, tone: 'danger', title: i18n.formatMessage('uptime.monitorDown', { name }), detail: host }];
    }
    const certificateExpiry = describeCertificateExpiry(monitor, i18n);
    return certificateExpiry === undefined ? [] : [{ id, tone: 'warning', title: certificateExpiry, detail: name }];
  });
}
