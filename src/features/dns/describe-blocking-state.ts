import type { BlockingState } from '@media-control/services/model/dns-blocker';

import type { I18n } from '@/i18n/create-i18n';

const STATUS_TONES = { enabled: 'success', paused: 'warning', disabled: 'danger', unknown: 'warning' } as const;

interface BlockingDescription {
  tone: (typeof STATUS_TONES)[BlockingState['status']];
  title: string;
  detail: string;
}

export function describeBlockingState(state: BlockingState, { formatMessage, formatTime }: I18n): BlockingDescription {
  return {
    tone: STATUS_TONES[state.status],
    title: formatMessage(`dns.status.${state.status}.title`),
    detail:
      state.status === 'paused'
        ? formatMessage('dns.status.paused.detail', { time: formatTime(state.resumesAtMs) })
        : formatMessage(`dns.status.${state.status}.detail`),
  };
}
