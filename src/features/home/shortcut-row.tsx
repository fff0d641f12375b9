import { sumBy } from 'es-toolkit';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { pendingRequestCountQuery } from '@/connections/queries/request-manager-queries';
import { useServiceQueries } from '@/connections/queries/use-service-query';
import { useRole } from '@/connections/use-role';
import { hasCapability, useServices } from '@/connections/use-services';
import { useActiveFindings } from '@/features/doctor/findings/use-findings';
import { canOpenPath } from '@/features/shell/route-access';
import { useI18n } from '@/i18n/use-i18n';
import { Chip } from '@/ui/components/controls/chip';
import { ChipRow } from '@/ui/components/controls/chip-row';

import { type ShortcutId, SHORTCUTS } from './shortcuts';

export function ShortcutRow(): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const role = useRole();
  const services = useServices();
  const pendingRequestCount = sumBy(useServiceQueries(pendingRequestCountQuery, {}), ({ data }) => data ?? 0);
  const findingCount = useActiveFindings().length;
  const counts: Partial<Record<ShortcutId, number>> = { doctor: findingCount, requests: pendingRequestCount };

  const shortcuts = SHORTCUTS.filter(
    ({ href, capabilities }) =>
      canOpenPath(role, href) &&
      capabilities.some((capability) => services.some((service) => hasCapability(service, capability))),
  );
  if (shortcuts.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      {shortcuts.map(({ id, href, icon, labelId, countTone = 'accent' }) => {
        const count = counts[id] ?? 0;
        return (
          <Chip
            key={id}
            icon={icon}
            iconTone={count > 0 ? countTone : 'neutral'}
            label={formatMessage(labelId, { count })}
            onPress={() => router.push(href)}
          />
        );
      })}
    </ChipRow>
  );
}
