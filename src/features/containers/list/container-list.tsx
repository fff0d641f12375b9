import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useRefresh } from '@/connections/queries/use-refresh';
import { joinDetails } from '@/i18n/join-details';
import { useI18n } from '@/i18n/use-i18n';
import { SectionHeader } from '@/ui/components/layout/section-header';
import { ListGroupCell } from '@/ui/components/lists/list-group-cell';
import { RecyclingList } from '@/ui/components/lists/recycling-list';
import { useScreenScrollProps } from '@/ui/navigation/use-screen-scroll-props';

import { ContainerRow } from './container-row';
import type { ContainerListItem, StackItem } from './list-items';

function StackHeader({
  stack: { stackName, environmentName, runningCount, totalCount },
}: {
  stack: StackItem;
}): ReactNode {
  const { formatMessage } = useI18n();

  return (
    <View style={styles.stackHeader}>
      <SectionHeader
        title={stackName ?? formatMessage('containers.noStack')}
        detail={joinDetails([environmentName, formatMessage('containers.runningCount', { runningCount, totalCount })])}
      />
    </View>
  );
}

interface ContainerListProps {
  serviceId: string;
  header: ReactNode;
  items: ContainerListItem[];
  selectedKey?: string;
}

export function ContainerList({ serviceId, header, items, selectedKey }: ContainerListProps): ReactNode {
  const { refreshQueries } = useRefresh();
  const scrollProps = useScreenScrollProps({ width: 'full', onRefresh: refreshQueries });

  return (
    <RecyclingList
      {...scrollProps}
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      renderItem={({ item }) =>
        item.kind === 'stack' ? (
          <StackHeader stack={item} />
        ) : (
          <ListGroupCell isFirst={item.isFirst} isLast={item.isLast}>
            <ContainerRow serviceId={serviceId} entry={item.entry} isSelected={item.key === selectedKey} />
          </ListGroupCell>
        )
      }
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.spacing.md },
  stackHeader: { paddingTop: 18, paddingBottom: theme.spacing.sm },
}));
