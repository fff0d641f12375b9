import type { ContainerInventory } from '@media-control/services/model/container-host';
import ServerOff from 'lucide-react-native/icons/server-off';
import type { ReactNode } from 'react';

import type { ServiceResult } from '@/connections/queries/use-service-query';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { useI18n } from '@/i18n/use-i18n';
import { Banner } from '@/ui/components/feedback/banner';

/** Reports a failing service, or else the environments that it cannot reach. */
export function InventoryBanner({ result }: { result: ServiceResult<ContainerInventory> }): ReactNode {
  const { formatMessage } = useI18n();
  const environments = result.data?.environments.filter(({ isReachable }) => !isReachable) ?? [];
  const [environment] = environments;

  return (
    <ServiceBanner
      results={[result]}
      fallback={
        environment && (
          <Banner
            icon={ServerOff}
            tone="warning"
            title={formatMessage('containers.unreachable.title', {
              count: environments.length,
              name: environment.name ?? environment.id,
            })}
            message={formatMessage('containers.unreachable.message', { service: result.service.name })}
          />
        )
      }
    />
  );
}
