import type { Alert } from '@media-control/companion-protocol/alerts';
import type { Href } from 'expo-router';

import { getTitleHref } from '@/features/titles/title-link';

/** The screen on which the user can act on `alert`. Undefined for an alert without a subject. */
export function getSubjectHref(alert: Alert): Href | undefined {
  switch (alert.event) {
    case 'import':
      return alert.media ? getTitleHref(alert.media) : '/library';
    case 'failure':
      return alert.media && alert.cause === 'downloadFailed' ? getTitleHref(alert.media) : '/doctor';
    case 'request':
      return alert.media && !alert.isPending ? getTitleHref(alert.media) : '/requests';
    case 'threshold':
      return { pathname: alert.metric === 'disk' ? '/storage' : '/host-stats', params: { serviceId: alert.serviceId } };
    case 'digest':
      return '/calendar';
    default:
      return undefined;
  }
}
