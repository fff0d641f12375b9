import type { VirtualMachine } from '@media-control/services/model/hypervisor';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useRefresh } from '@/connections/queries/use-refresh';
import type { ServiceResult } from '@/connections/queries/use-service-query';
import { ServiceBanner } from '@/features/service-state/service-banner';
import { WriteBlockNote } from '@/features/service-state/write-block-note';
import { useI18n } from '@/i18n/use-i18n';
import { Grid } from '@/ui/components/layout/grid';
import { SectionHeader } from '@/ui/components/layout/section-header';
import { Footnote } from '@/ui/components/lists/footnote';
import { RecyclingList } from '@/ui/components/lists/recycling-list';
import { useScreenScrollProps } from '@/ui/navigation/use-screen-scroll-props';

import { MachineCard } from './machine-card';
import { countMachines, createListRows, hasUsage, type MachineListRow } from './machine-rules';
import { usePowerTasks } from './use-power-tasks';

interface MachineListProps {
  result: ServiceResult<VirtualMachine[]>;
  columnCount: number;
  switcher: ReactNode;
}

export function MachineList({ result, columnCount, switcher }: MachineListProps): ReactNode {
  const { service, data: machines = [] } = result;
  const { formatMessage } = useI18n();
  const { refreshQueries } = useRefresh();
  const scrollProps = useScreenScrollProps({ width: 'full', onRefresh: refreshQueries });
  const { tasksByMachineId, isBlocked, requestAction } = usePowerTasks(service);

  function renderRow({ item }: { item: MachineListRow }): ReactElement {
    return item.heading === undefined ? (
      <View style={styles.cardRow}>
        <Grid columnCount={columnCount}>
          {item.machines.map((machine) => (
            <MachineCard
              key={machine.id}
              machine={machine}
              serviceName={service.name}
              showsUsage={item.machines.some(hasUsage)}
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
      <ServiceBanner results={[result]} />
      {machines.some(({ canControlPower }) => canControlPower) ? (
        <WriteBlockNote service={service} />
      ) : (
        <Footnote icon={Eye}>{formatMessage('machines.readOnly', { service: service.name })}</Footnote>
      )}
    </View>
  );

  return (
    <RecyclingList
      {...scrollProps}
      data={createListRows(machines, columnCount)}
      keyExtractor={({ key }) => key}
      getItemType={({ heading }) => (heading === undefined ? 'cards' : 'heading')}
      ListHeaderComponent={header}
      renderItem={renderRow}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.spacing.md, paddingBottom: theme.spacing.md },
  heading: { paddingTop: 6, paddingBottom: theme.spacing.sm },
  cardRow: { paddingBottom: theme.spacing.md },
}));
