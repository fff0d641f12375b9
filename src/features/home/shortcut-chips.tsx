import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactNode } from 'react';

import { pendingRequestCountQuery } from '@/connections/queries/request-manager-queries';
import { useServiceQueries } from '@/connections/queries/use-service-query';
import { useActiveFindings } from '@/features/doctor/findings/use-findings';
import { useOpenFromTab } from '@/features/shell/tabs';
import { useI18n } from '@/i18n/use-i18n';
import { Chip } from '@/ui/components/controls/chip';

import { useAvailableShortcuts } from './use-shortcuts';

export function ShortcutChips({ onOpen }: { onOpen?: () => void }): ReactNode {
  const { formatMessage } = useI18n();
  const openFromTab = useOpenFromTab();
  const { visibleShortcuts } = useAvailableShortcuts();
  const pendingRequestCount = sumBy(useServiceQueries(pendingRequestCountQuery, {}), ({ data }) => data ?? 0);
  const findingCount = useActiveFindings().length;
  const counts: Record<string, number> = { doctor: findingCount, requests: pendingRequestCount };

  function openShortcut(href: string): void {
    onOpen?.();
    openFromTab(href);
  }

  return visibleShortcuts.map(({ id, href, icon, labelId, countTone = 'accent' }) => {
    const count = counts[id] ?? 0;
    return (
      <Chip
        key={id}
        icon={icon}
        iconTone={count > 0 ? countTone : 'neutral'}
        label={formatMessage(labelId, { count })}
        onPress={() => openShortcut(href)}
      />
    );
  });
}
