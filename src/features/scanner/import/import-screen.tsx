import { Redirect, useRouter } from 'expo-router';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactNode } from 'react';

import { useRefresh } from '@/connections/queries/use-refresh';
import { useServiceQuery } from '@/connections/queries/use-service-query';
import type { Service } from '@/database/schema/services';
import { useRouteCompanion } from '@/features/companion/use-route-companion';
import { QueryView } from '@/features/service-state/query-view';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { discoveryQuery } from './discovery-query';
import { ImportList } from './import-list';

export function ImportScreen(): ReactNode {
  const { formatMessage } = useI18n();
  const service = useRouteCompanion();

  if (!service) {
    return <Redirect href="/scanner" />;
  }
  return (
    <>
      <ScreenHeader title={formatMessage('discovery.title')} subtitle={service.name} />
      <Discovery service={service} />
    </>
  );
}

function Discovery({ service }: { service: Service }): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const { isRefreshing, startRefresh } = useRefresh();
  const result = useServiceQuery(discoveryQuery, { service, parameters: {} });

  if (result.data && result.data.length > 0) {
    return <ImportList serviceId={service.id} candidates={result.data} />;
  }
  return (
    <ScrollScreen>
      <QueryView result={result} skeleton={<ListSkeleton leading="tile" rowCount={5} />}>
        {() => (
          <StateMessage
            icon={Radar}
            title={formatMessage('discovery.empty.title')}
            message={formatMessage('discovery.empty.message')}
            action={{ label: formatMessage('discovery.searchAgain'), isLoading: isRefreshing, onPress: startRefresh }}
            secondaryAction={{
              label: formatMessage('serviceState.addService'),
              onPress: () => router.replace('/services'),
            }}
          />
        )}
      </QueryView>
    </ScrollScreen>
  );
}
