import Monitor from 'lucide-react-native/icons/monitor';
import type { ReactNode } from 'react';

import { useRefresh } from '@/connections/queries/use-refresh';
import { useServiceQuery } from '@/connections/queries/use-service-query';
import { type CapabilityContentProps, CapabilityScreen } from '@/features/command-centre/capability-screen';
import { QueryView } from '@/features/service-state/query-view';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { useColumnCount } from '@/ui/components/layout/use-column-count';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { ScrollScreen } from '@/ui/navigation/scroll-screen';

import { MachineList } from './machine-list';
import { countMachines } from './machine-rules';
import { MachineSkeleton } from './machine-skeleton';
import { virtualMachinesQuery } from './queries';

const POLL_INTERVAL_MS = 3_000;
const MIN_CARD_WIDTH = 340;

export function VirtualMachinesScreen(): ReactNode {
  return <CapabilityScreen capability="hypervisor" Content={VirtualMachinesContent} />;
}

function VirtualMachinesContent({ service, title, switcher }: CapabilityContentProps): ReactNode {
  const { formatMessage } = useI18n();
  const { refreshQueries } = useRefresh();
  const columnCount = useColumnCount(MIN_CARD_WIDTH);
  const result = useServiceQuery(
    virtualMachinesQuery,
    { service, parameters: {} },
    { pollIntervalMs: POLL_INTERVAL_MS },
  );
  const counts = countMachines(result.data ?? []);
  const summary = counts.totalCount > 0 ? formatMessage('machines.runningCount', counts) : undefined;

  return (
    <>
      <ScreenHeader variant="topLevel" title={title} subtitle={joinDetails([service.name, summary])} />
      {counts.totalCount > 0 ? (
        <MachineList result={result} columnCount={columnCount} switcher={switcher} />
      ) : (
        <ScrollScreen width="full" onRefresh={refreshQueries}>
          {switcher}
          <QueryView result={result} skeleton={<MachineSkeleton columnCount={columnCount} />}>
            {() => (
              <>
                <ServiceBanner results={[result]} />
                <StateMessage
                  icon={Monitor}
                  title={formatMessage('machines.empty.title')}
                  message={formatMessage('machines.empty.message', { service: service.name })}
                />
              </>
            )}
          </QueryView>
        </ScrollScreen>
      )}
    </>
  );
}
