import { useLocalSearchParams, useRouter } from 'expo-router';
import ContainerIcon from 'lucide-react-native/icons/container';
import type { ComponentType, ReactNode } from 'react';

import type { ServiceResult } from '@/connections/queries/use-service-query';
import { useService } from '@/connections/use-services';
import type { Service } from '@/database/schema/services';
import { LiveViewGate } from '@/features/companion/live-view-gate';
import { QueryView } from '@/features/service-state/query-view';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import type { ContainerEntry } from './container-entry';
import { useContainerEntries } from './use-container-entries';

export interface ContainerProps {
  service: Service;
  entry: ContainerEntry;
}

export interface ContainerContentProps extends ContainerProps {
  result: ServiceResult<unknown>;
}

interface ContainerRouteProps {
  Content: ComponentType<ContainerContentProps>;
}

/** Shows `Content` for the container that the `serviceId` and `containerKey` parameters name. */
export function ContainerRoute({ Content }: ContainerRouteProps): ReactNode {
  const service = useService(useLocalSearchParams<{ serviceId?: string }>().serviceId);
  return service ? (
    <LiveViewGate service={service}>
      <ServiceContainer service={service} Content={Content} />
    </LiveViewGate>
  ) : (
    <ContainerPlaceholder />
  );
}

function ServiceContainer({ service, Content }: ContainerRouteProps & { service: Service }): ReactNode {
  const { containerKey } = useLocalSearchParams<{ containerKey?: string }>();
  const { result, entries } = useContainerEntries(service);
  const entry = entries.find(({ key }) => key === containerKey);
  return entry ? <Content service={service} entry={entry} result={result} /> : <ContainerPlaceholder result={result} />;
}

function ContainerPlaceholder({ result }: { result?: ServiceResult<unknown> }): ReactNode {
  const router = useRouter();
  const { formatMessage } = useI18n();
  const notFoundMessage = (
    <StateMessage
      icon={ContainerIcon}
      title={formatMessage('containers.notFound.title')}
      message={formatMessage('containers.notFound.message')}
      action={{
        label: formatMessage('containers.showAll'),
        onPress: () => router.dismissTo({ pathname: '/containers', params: { serviceId: result?.service.id } }),
      }}
    />
  );

  return (
    <>
      <ScreenHeader title={formatMessage('command.containers.title')} />
      <ScrollScreen>
        {result ? (
          <QueryView result={result} skeleton={<ListSkeleton leading="tile" />}>
            {() => notFoundMessage}
          </QueryView>
        ) : (
          notFoundMessage
        )}
      </ScrollScreen>
    </>
  );
}
