import { FlashList } from '@shopify/flash-list';
import Eye from 'lucide-react-native/icons/eye';
import Monitor from 'lucide-react-native/icons/monitor';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useRefresh } from '@/connections/queries/use-refresh';
import { useServiceQuery } from '@/connections/queries/use-service-query';
import { type CapabilityContentProps, CapabilityScreen } from '@/features/command-centre/capability-screen';
import { QueryView } from '@/features/service-state/query-view';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { StateMessage } from '@/ui/components/feedback/state-message';
import { Grid } from '@/ui/components/layout/grid';
import { SectionHeader } from '@/ui/components/layout/section-header';
import { useColumnCount } from '@/ui/components/layout/use-column-count';
import { Footnote } from '@/ui/components/lists/footnote';
import { ListSkeleton } from '@/ui/components/lists/list-skeleton';
import { ScreenHeader } from '@/ui/navigation/screen-header';
import { useScreenScrollProps } from '@/ui/navigation/use-screen-scroll-props';

import { MachineCard } from './machine-card';
import { countMachines, createListRows, type MachineListRow } from './machine-rules';
import { MACHINE_POLL_INTERVAL_MS, virtualMachinesQuery } from './queries';
import { usePowerTasks } from './use-power-tasks';

const MIN_CARD_WIDTH = 340;

export function VirtualMachinesScreen(): ReactNode {
  return <CapabilityScreen capability="hypervisor" Content={VirtualMachinesContent} />;
}

function VirtualMachinesContent({ service, title, switcher }: CapabilityContentProps): ReactNode {
  const { formatMessage } = useI18n();
  const { refreshQueries } = useRefresh();
  const scrollProps = useScreenScrollProps({ width: 'full', onRefresh: refreshQueries });
  const columnCount = useColumnCount(MIN_CARD_WIDTH);
  const { tasksByMachineId, isBlocked, requestAction } = usePowerTasks(service);
  const result = useServiceQuery(
    virtualMachinesQuery,
    { service, parameters: {} },
    { pollIntervalMs: MACHINE_POLL_INTERVAL_MS },
  );
  const machines = result.data ?? [];
  const summary = machines.length > 0 ? formatMessage('machines.runningCount', countMachines(machines)) : undefined;

  function renderRow({ item }: { item: MachineListRow }): ReactElement {
    return item.heading === undefined ? (
      <View style={styles.cardRow}>
        <Grid columnCount={columnCount}>
          {item.machines.map((machine) => (
            <MachineCard
              key={machine.id}
              machine={machine}
              serviceName={service.name}
              task={tasksByMachineId[machine.id]}
              isDisabled={isBlocked}
              onAction={(action) => void requestAction({ machine, action })}
            />
          ))}
        </Grid>
      </View>
    ) : (
      <View style={styles.heading}>
        <SectionHeader
          title={item.heading}
          detail={formatMessage('machines.runningCount', countMachines(item.machines))}
        />
      </View>
    );
  }

  const header = (
    <View style={styles.header}>
      {switcher}
      <QueryView
        result={result}
        skeleton={<ListSkeleton leading="tile" rowCount={5} hasProgressBar />}
        empty={
          <StateMessage
            icon={Monitor}
            title={formatMessage('machines.empty.title')}
            message={formatMessage('machines.empty.message', { service: service.name })}
          />
        }
      >
        {() => (
          <>
            <ServiceBanner results={[result]} />
            {machines.some(({ canControlPower }) => canControlPower) ? (
              <WriteBlockNote service={service} />
            ) : (
              <Footnote icon={Eye}>{formatMessage('machines.readOnly', { service: service.name })}</Footnote>
            )}
          </>
        )}
      </QueryView>
    </View>
  );

  return (
    <>
      <ScreenHeader variant="topLevel" title={title} subtitle={joinDetails([service.name, summary])} />
      <FlashList
        {...scrollProps}
        data={createListRows(machines, columnCount)}
        keyExtractor={({ key }) => key}
        getItemType={({ heading }) => (heading === undefined ? 'cards' : 'heading')}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        renderItem={renderRow}
      />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.spacing.md, paddingBottom: theme.spacing.sm },
  heading: { paddingTop: 6, paddingBottom: theme.spacing.xs },
  cardRow: { paddingTop: theme.spacing.xs, paddingBottom: theme.spacing.sm },
}));
