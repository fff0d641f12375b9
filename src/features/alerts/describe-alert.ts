import { encodeAlert } from '@media-control/companion-protocol/alert-links';
import { type Alert, type AlertOf, getSummaryKey, type RelayAlert } from '@media-control/companion-protocol/alerts';
import type { NotificationText } from '@media-control/services/alerts/ntfy';

import { formatEpisodes } from '@/features/titles/format-episodes';
import type { I18n } from '@/i18n/create-i18n';
import { joinDetails } from '@/i18n/join-details';
import type { LocalNotification } from '@/platform/notifications/notifications';

const MAX_NAMED_RELEASE_COUNT = 6;

function formatReleaseNames({ releaseNames }: AlertOf<'digest'>, i18n: I18n): string {
  if (releaseNames.length === 0) {
    return i18n.formatMessage('alerts.digest.empty');
  }
  return i18n.formatMessage('alerts.nameList', {
    names: releaseNames.slice(0, MAX_NAMED_RELEASE_COUNT).join(', '),
    otherCount: releaseNames.slice(MAX_NAMED_RELEASE_COUNT).length,
  });
}

function formatDetail(alert: Exclude<RelayAlert, { event: 'test' }>, i18n: I18n): string | undefined {
  switch (alert.event) {
    case 'threshold':
      return alert.metric === 'temperature'
        ? i18n.formatTemperature(alert.value)
        : i18n.formatPercent(alert.value / 100);
    case 'request':
      return alert.requestedBy;
    default:
      return formatEpisodes(alert.episodes, i18n);
  }
}

export function describeTestAlert({ formatMessage }: I18n): NotificationText {
  return { title: formatMessage('alerts.test.title'), body: formatMessage('alerts.summary.test') };
}

export function describeAlert(alert: Alert, i18n: I18n): NotificationText {
  switch (alert.event) {
    case 'test':
      return describeTestAlert(i18n);
    case 'digest':
      return { title: i18n.formatMessage('alerts.digest.title'), body: formatReleaseNames(alert, i18n) };
    case 'message':
      return { title: alert.title, body: alert.body };
    default: {
      const summary = i18n.formatMessage(`alerts.summary.${getSummaryKey(alert)}`);
      return { title: alert.title, body: joinDetails([summary, formatDetail(alert, i18n)]) };
    }
  }
}

export function createNotification(alert: Alert, i18n: I18n): LocalNotification {
  return { ...describeAlert(alert, i18n), id: alert.id, path: `/alerts/open?alert=${encodeAlert(alert)}` };
}
