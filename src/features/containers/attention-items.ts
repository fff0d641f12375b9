import type { Container, ContainerInventory } from '@media-control/services/model/container-host';
import { secondsInDay } from 'date-fns/constants';

import type { AttentionItem } from '@/features/command-centre/overview/attention-source';
import type { I18n } from '@/i18n/create-i18n';

import { getContainerKey } from './container-entry';
import { describeExitCause, getContainerStatus } from './container-status';

const MAX_SEPARATE_ITEM_COUNT = 3;

/** An older crash is usually a one-off job that nobody removed. */
function needsAttention(container: Container): boolean {
  const status = getContainerStatus(container);
  const isRecentCrash = status === 'crashed' && (container.stateDurationSec ?? 0) < secondsInDay;
  return isRecentCrash || status === 'unhealthy' || status === 'restarting';
}

function listContainerItems(containers: Container[], i18n: I18n): AttentionItem[] {
  if (containers.length > MAX_SEPARATE_ITEM_COUNT) {
    return [
      {
        id: 'containers',
        tone: 'danger',
        title: i18n.formatMessage('containers.attention.count', { count: containers.length }),
      },
    ];
  }
  return containers.map((container) => {
    const status = getContainerStatus(container);
    const containerKey = getContainerKey(container);
    return {
      id: containerKey,
      tone: status === 'crashed' ? 'danger' : 'warning',
      title: i18n.formatMessage('containers.attention.container', { status, name: container.name }),
      detail: describeExitCause(container, i18n),
      route: { pathname: '/containers/details', params: { containerKey } },
    };
  });
}

export function listAttentionItems({ environments, containers }: ContainerInventory, i18n: I18n): AttentionItem[] {
  const environmentItems = environments
    .filter(({ isReachable }) => !isReachable)
    .map(({ id, name = id }): AttentionItem => ({
      id,
      tone: 'warning',
      title: i18n.formatMessage('containers.unreachable.title', { count: 1, name }),
    }));
  return [...environmentItems, ...listContainerItems(containers.filter(needsAttention), i18n)];
}
