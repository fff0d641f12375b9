import type { NetworkDevice } from '@media-control/services/model/network-controller';

import type { I18n } from '@/i18n/create-i18n';

const MIN_GOOD_SIGNAL_DBM = -60;
const MIN_FAIR_SIGNAL_DBM = -75;

export function getDeviceName({ id, name, model, manufacturer, ipAddresses, macAddress }: NetworkDevice): string {
  return name ?? model ?? manufacturer ?? ipAddresses[0] ?? macAddress ?? id;
}

export function getSignalQuality(signalDbm: number): 'good' | 'fair' | 'weak' {
  if (signalDbm >= MIN_GOOD_SIGNAL_DBM) {
    return 'good';
  }
  return signalDbm >= MIN_FAIR_SIGNAL_DBM ? 'fair' : 'weak';
}

/** "Connected for 3 h" or "Last seen 2 hours ago". Undefined when the service reports neither time. */
export function describePresence(
  { connectedAtMs, lastSeenAtMs }: NetworkDevice,
  { formatMessage, formatDuration, formatAge }: I18n,
  nowMs: number,
): string | undefined {
  if (connectedAtMs !== undefined) {
    return formatMessage('network.connectedFor', {
      duration: formatDuration(Math.max(0, nowMs - connectedAtMs) / 1000),
    });
  }
  return lastSeenAtMs === undefined
    ? undefined
    : formatMessage('network.lastSeen', { age: formatAge(lastSeenAtMs, nowMs) });
}
