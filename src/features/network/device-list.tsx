import type { NetworkDevice } from '@media-control/services/model/network-controller';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useRefresh } from '@/connections/queries/use-refresh';
import { useI18n } from '@/i18n/use-i18n';
import { SectionHeader } from '@/ui/components/layout/section-header';
import { useColumnCount } from '@/ui/components/layout/use-column-count';
import { ListGroupCell } from '@/ui/components/lists/list-group-cell';
import { RecyclingList } from '@/ui/components/lists/recycling-list';
import { useScreenScrollProps } from '@/ui/navigation/use-screen-scroll-props';

import { DeviceRow, type RowLayout } from './device-row';
import { createListItems, type DeviceListItem } from './list-items';

/** A MAC address fits in this width. The icon and the name take two columns, and the details three. */
const MIN_COLUMN_WIDTH = 156;
const TABLE_COLUMN_COUNT = 5;

interface DeviceListProps {
  serviceId: string;
  devices: NetworkDevice[];
  /** Those of `devices` that match the filter and the search. */
  visibleDevices: NetworkDevice[];
  header: ReactNode;
  empty: ReactElement;
}

function getRowLayout(columnCount: number): RowLayout {
  if (columnCount >= TABLE_COLUMN_COUNT) {
    return 'table';
  }
  return columnCount > 1 ? 'standard' : 'narrow';
}

export function DeviceList({ serviceId, devices, visibleDevices, header, empty }: DeviceListProps): ReactNode {
  const { formatMessage } = useI18n();
  const { refreshQueries } = useRefresh();
  const scrollProps = useScreenScrollProps({ width: 'full', onRefresh: refreshQueries });
  const rowLayout = getRowLayout(useColumnCount(MIN_COLUMN_WIDTH));

  function renderItem({ item, index }: { item: DeviceListItem; index: number }): ReactElement {
    if (item.type === 'device') {
      return (
        <ListGroupCell isFirst={item.isFirst} isLast={item.isLast}>
          <DeviceRow serviceId={serviceId} device={item.device} layout={rowLayout} />
        </ListGroupCell>
      );
    }
    const { kind, count, onlineCount } = item;
    return (
      <View style={styles.groupHeader(index === 0)}>
        <SectionHeader
          title={formatMessage(`network.filter.${kind}`)}
          detail={formatMessage('network.onlineCount', { count, onlineCount })}
        />
      </View>
    );
  }

  return (
    <RecyclingList
      {...scrollProps}
      data={createListItems(devices, visibleDevices)}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderItem}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={empty}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.spacing.md, paddingBottom: theme.spacing.md },
  groupHeader: (isFirst: boolean) => ({
    paddingTop: isFirst ? theme.spacing.xs : theme.spacing.xl,
    paddingBottom: theme.spacing.sm,
  }),
}));
