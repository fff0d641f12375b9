import type { ReactNode } from 'react';

import { useRefresh } from '@/connections/queries/use-refresh';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { joinDetails } from '@/i18n/join-details';
import { useHasDetailPane } from '@/ui/navigation/navigation-metrics';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { type ContainerContentProps, ContainerRoute } from '../container-route';
import { UsageProvider } from '../usage/usage-provider';
import { ContainerDetails } from './container-details';

function ContainerContent({ service, entry, result }: ContainerContentProps): ReactNode {
  const { refreshQueries } = useRefresh();
  const layout = useHasDetailPane() ? 'sideBySide' : 'stacked';
  const { container, environmentName } = entry;

  return (
    <UsageProvider service={service}>
      <ScreenHeader
        title={container.name}
        subtitle={joinDetails([environmentName ?? service.name, container.stackName])}
      />
      <ScrollScreen width="full" onRefresh={refreshQueries}>
        <ServiceBanner results={[result]} />
        <ContainerDetails service={service} entry={entry} layout={layout} />
      </ScrollScreen>
    </UsageProvider>
  );
}

export function ContainerScreen(): ReactNode {
  return <ContainerRoute Content={ContainerContent} />;
}
