import type { NetworkDevice } from '@media-control/services/model/network-controller';
import { millisecondsInWeek } from 'date-fns/constants';

import type { AttentionItem } from '@/features/command-centre/overview/attention-source';
import type { I18n } from '@/i18n/create-i18n';

import { describePresence, getDeviceName } from './describe-device';

/** Reports offline equipment, and a VPN key that expires within a week. An offline client is normal. */
export function listAttentionItems(devices: NetworkDevice[], i18n: I18n, nowMs: number): AttentionItem[] {
  const { formatMessage, formatDate } = i18n;

  return devices.flatMap((device): AttentionItem[] => {
    const { id, kind, isOnline, keyExpiresAtMs = Infinity } = device;
    const name = getDeviceName(device);
    const route = { pathname: '/network/device', params: { deviceId: id } };
    if (kind === 'equipment' && !isOnline) {
      const title = formatMessage('network.attention.offline', { name });
      return [{ id, tone: 'warning', title, detail: describePresence(device, i18n, nowMs), route }];
    }
    if (keyExpiresAtMs > nowMs && keyExpiresAtMs <= nowMs + millisecondsInWeek) {
      const title = formatMessage('network.attention.keyExpiry', { name });
      return [{ id, tone: 'warning', title, detail: formatDate(keyExpiresAtMs, 'weekdayDayMonth'), route }];
    }
    return [];
  });
}
