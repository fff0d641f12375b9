import { decode, encodeURL } from 'js-base64';

import { type Alert, alertSchema } from './alerts';

export const INBOX_LINK = 'mediacontrol://alerts';

const ALERT_LINK_PREFIX = `${INBOX_LINK}/open?alert=`;

export function encodeAlert(alert: Alert): string {
  return encodeURL(JSON.stringify(alert));
}

/** Undefined when `encodedAlert` is malformed. */
export function decodeAlert(encodedAlert: string): Alert | undefined {
  try {
    return alertSchema.parse(JSON.parse(decode(encodedAlert)));
  } catch {
    return undefined;
  }
}

/** The link holds the whole alert, so that it opens the subject before the app has received the alert itself. */
export function formatAlertLink(alert: Alert): string {
  return ALERT_LINK_PREFIX + encodeAlert(alert);
}

export function parseAlertLink(link: string): Alert | undefined {
  return link.startsWith(ALERT_LINK_PREFIX) ? decodeAlert(link.slice(ALERT_LINK_PREFIX.length)) : undefined;
}
