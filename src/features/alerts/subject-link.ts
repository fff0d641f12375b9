import type { Alert } from '@media-control/companion-protocol/alerts';
import type { TitleIdentity } from '@media-control/services/model/title';
import type { Href } from 'expo-router';

import { getTitleHref } from '@/features/titles/title-link';
import type { MessageId } from '@/i18n/catalog';

interface SubjectLink {
  href: Href;
  labelId: MessageId;
}

function getTitleLink(title: TitleIdentity): SubjectLink {
  return { href: getTitleHref(title), labelId: `downloads.detail.open.${title.mediaType}` };
}

/** The screen on which the user can act on `alert`. Undefined for an alert without a subject. */
export function getSubjectLink(alert: Alert): SubjectLink | undefined {
  switch (alert.event) {
    case 'import':
      return alert.media ? getTitleLink(alert.media) : { href: '/library', labelId: 'alerts.open.library' };
    case 'failure':
      return alert.media && alert.cause === 'downloadFailed'
        ? getTitleLink(alert.media)
        : { href: '/doctor', labelId: 'alerts.open.doctor' };
    case 'request':
      return alert.media && !alert.isPending
        ? getTitleLink(alert.media)
        : { href: '/requests', labelId: 'alerts.open.requests' };
    case 'threshold': {
      const params = { serviceId: alert.serviceId };
      return alert.metric === 'disk'
        ? { href: { pathname: '/storage', params }, labelId: 'alerts.open.storage' }
        : { href: { pathname: '/host-stats', params }, labelId: 'alerts.open.hostStats' };
    }
    case 'digest':
      return { href: '/calendar', labelId: 'alerts.open.calendar' };
    default:
      return undefined;
  }
}
